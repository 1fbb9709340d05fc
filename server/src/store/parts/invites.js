import { firstRecord, toColumns, toRecord } from './records.js';

export const createInvites = knex => ({
  async add(invite) {
    await knex('invites').insert(toColumns(invite));
  },

  findByCode: code => firstRecord(knex('invites').where({ code })),

  async list(businessId) {
    const rows = await knex('invites')
      .where({ business_id: businessId })
      .orderBy('expires_at', 'desc');
    return rows.map(toRecord);
  },

  /** False if there was none. */
  async remove(businessId, id) {
    const count = await knex('invites')
      .where({ business_id: businessId, id })
      .delete();
    return count === 1;
  },
});
