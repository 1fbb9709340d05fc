import { Problem } from '@dalguji/core/Problem.js';
import { openBusiness } from './business.js';
import { createParts } from './parts.js';
import { queryOn, withConnection } from './query.js';
import { createRowStore } from './rowStore.js';
import { tables } from './tables.js';
import { inTransaction, SNAPSHOT, WRITE } from './transaction.js';

const HEAD = 'select id, epoch, version from businesses where id = ?';

const SESSION = `
  select token_hash as "tokenHash", email, business_id as "businessId",
    expires_at as "expiresAt", (
      select to_json(found) from (
        select ${tables.users.selection} from users
        where business_id = sessions.business_id and id = sessions.user_id
      ) as found
    ) as user
  from sessions where token_hash = ?`;

async function findBusiness(query, sql, id) {
  const [head] = await query(sql, [id]);
  if (!head) {
    throw new Problem('common.notFound');
  }
  return openBusiness(query, head);
}

async function writeLocked({ query, trx }, id, work) {
  const business = await findBusiness(query, `${HEAD} for no key update`, id);
  const result = await work(business, createParts(trx));
  await query('update businesses set epoch = ?, version = ? where id = ?', [
    business.epoch,
    business.version,
    id,
  ]);
  return result;
}

async function deleteAllOf({ trx }, id) {
  await trx('businesses').where({ id }).delete();
  const synced = Object.values(tables).map(({ name }) => name);
  for (const name of [...synced, 'outcomes']) {
    await trx(name).where({ business_id: id }).delete();
  }
}

/**
 * Everything that the server keeps. Each `work` is called with the business and
 * the other parts of the store, all inside one transaction.
 */
export function createPostgresStore(knex) {
  const queryAlone = (sql, values) =>
    withConnection(knex, connection => queryOn(connection)(sql, values));

  return {
    ...createParts(knex),

    createBusiness: (id, work) =>
      inTransaction(knex, WRITE, async transaction => {
        await transaction.trx('businesses').insert({ id });
        return writeLocked(transaction, id, work);
      }),

    /** Writers of one business take turns, so versions are committed in order. */
    writeBusiness: (id, work) =>
      inTransaction(knex, WRITE, transaction =>
        writeLocked(transaction, id, work),
      ),

    /** All that `work` reads is of one moment. */
    readBusiness: (id, work) =>
      inTransaction(knex, SNAPSHOT, async ({ query, trx }) =>
        work(await findBusiness(query, HEAD, id), createParts(trx)),
      ),

    deleteBusiness: id =>
      inTransaction(knex, WRITE, transaction => deleteAllOf(transaction, id)),

    businessIds: () => knex('businesses').orderBy('id').pluck('id'),

    /** A business's {id, epoch, version}: enough to tell that nothing is new. */
    async headOf(id) {
      const [head = null] = await queryAlone(HEAD, [id]);
      return head;
    },

    /** A session with its `user` as they are now. Every request asks this, so it is one statement. */
    async findSession(tokenHash) {
      const [session = null] = await queryAlone(SESSION, [tokenHash]);
      return session;
    },

    findUser: (businessId, userId) =>
      createRowStore(queryAlone, businessId).get('users', userId),
  };
}
