import { Problem } from '@dalguji/core/Problem.js';
import { openBusiness } from './business.js';
import { createParts } from './parts.js';
import { explained, queryOn } from './query.js';
import { createRowStore } from './rowStore.js';
import { tables } from './tables.js';

const HEAD = 'select id, epoch, version from businesses where id = ?';
const SNAPSHOT = { isolationLevel: 'repeatable read', readOnly: true };

/** Runs `work(trx)`. A failure to begin or commit is explained like a query's. */
async function inTransaction(knex, work, options) {
  let workError;
  const watchedWork = trx =>
    work(trx).catch(error => {
      workError = error;
      throw error;
    });
  try {
    return await knex.transaction(watchedWork, options);
  } catch (error) {
    throw workError ?? explained(error);
  }
}

async function findBusiness(trx, sql, id) {
  const query = queryOn(trx);
  const [head] = await query(sql, [id]);
  if (!head) {
    throw new Problem('common.notFound');
  }
  return openBusiness(query, head);
}

async function writeLocked(trx, id, work) {
  const business = await findBusiness(trx, `${HEAD} for no key update`, id);
  const result = await work(business, createParts(trx));
  await queryOn(trx)(
    'update businesses set epoch = ?, version = ? where id = ?',
    [business.epoch, business.version, id],
  );
  return result;
}

/**
 * Everything that the server keeps. Each `work` is called with the business and
 * the other parts of the store, all inside one transaction.
 */
export const createPostgresStore = knex => ({
  ...createParts(knex),

  createBusiness: (id, work) =>
    inTransaction(knex, async trx => {
      await queryOn(trx)('insert into businesses (id) values (?)', [id]);
      return writeLocked(trx, id, work);
    }),

  /** Writers of one business take turns, so versions are committed in order. */
  writeBusiness: (id, work) =>
    inTransaction(knex, trx => writeLocked(trx, id, work)),

  /** All that `work` reads is of one moment. */
  readBusiness: (id, work) =>
    inTransaction(
      knex,
      async trx => work(await findBusiness(trx, HEAD, id), createParts(trx)),
      SNAPSHOT,
    ),

  deleteBusiness: id =>
    inTransaction(knex, async trx => {
      await trx('businesses').where({ id }).delete();
      const names = Object.values(tables).map(table => table.name);
      for (const name of [...names, 'outcomes']) {
        await trx(name).where({ business_id: id }).delete();
      }
    }),

  businessIds: () => knex('businesses').orderBy('id').pluck('id'),

  /** A business's {id, epoch, version}: enough to tell that nothing is new. */
  async headOf(id) {
    const [head = null] = await queryOn(knex)(HEAD, [id]);
    return head;
  },

  findUser: (businessId, userId) =>
    createRowStore(queryOn(knex), businessId).get('users', userId),
});
