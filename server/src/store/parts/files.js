import { firstRecord, toColumns } from './records.js';

export const createFiles = knex => ({
  /** A file is never replaced, so nobody can swap the photo of a delivery. */
  async addOnce(file) {
    await knex('files').insert(toColumns(file)).onConflict().ignore();
  },

  find: (businessId, id) =>
    firstRecord(knex('files').where({ business_id: businessId, id })),
});
