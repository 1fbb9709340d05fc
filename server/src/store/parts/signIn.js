import { firstRecord, toColumns } from './records.js';

export const createCodes = knex => ({
  async save(code) {
    await knex('sign_in_codes')
      .insert(toColumns(code))
      .onConflict('email')
      .merge();
  },

  /** The e-mail's code with this attempt counted, or null. */
  countAttempt: email =>
    firstRecord(
      knex('sign_in_codes')
        .where({ email })
        .increment('attempts')
        .returning('*'),
    ),

  /** Removes the code if this is its hash. Only one caller gets true. */
  async take(email, codeHash) {
    const count = await knex('sign_in_codes')
      .where({ email, code_hash: codeHash })
      .delete();
    return count === 1;
  },
});

export const createSessions = knex => ({
  async add(session) {
    await knex('sessions').insert(toColumns(session));
  },

  async extend(tokenHash, expiresAt) {
    await knex('sessions')
      .where({ token_hash: tokenHash })
      .update({ expires_at: expiresAt });
  },

  async removeWhere(fields) {
    await knex('sessions').where(toColumns(fields)).delete();
  },

  async removeOthers(email, tokenHash) {
    await knex('sessions')
      .where({ email })
      .whereNot({ token_hash: tokenHash })
      .delete();
  },
});

/** Which user of which business an e-mail signs in as. */
export const createAccounts = knex => ({
  find: email => firstRecord(knex('accounts').where({ email })),

  anyIn: async businessId =>
    Boolean(await knex('accounts').where({ business_id: businessId }).first()),

  /** False if the e-mail, or the user, has an account already. */
  async addOnce(account) {
    const { rowCount } = await knex('accounts')
      .insert(toColumns(account))
      .onConflict()
      .ignore();
    return rowCount === 1;
  },

  async remove(email) {
    await knex('accounts').where({ email }).delete();
  },
});

/** The ids of deleted businesses, whose phones may have yet to hear of it. */
export const createDeletions = knex => ({
  async add(id) {
    await knex('deleted_businesses').insert({ id }).onConflict().ignore();
  },

  has: async id =>
    Boolean(await knex('deleted_businesses').where({ id }).first()),
});
