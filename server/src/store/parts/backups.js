import { firstRecord, toColumns, toRecord } from './records.js';

export function createBackups(knex) {
  const of = businessId => knex('backups').where({ business_id: businessId });
  const finished = businessId => of(businessId).whereNotNull('size_bytes');

  return {
    /** False if the business has a backup with this id, finished or not. */
    async begin(backup) {
      const { rowCount } = await knex('backups')
        .insert(toColumns(backup))
        .onConflict()
        .ignore();
      return rowCount === 1;
    },

    async addPage(page) {
      await knex('backup_pages').insert(toColumns(page));
    },

    async finish(businessId, id, ending) {
      await of(businessId).where({ id }).update(toColumns(ending));
    },

    has: async (businessId, id) =>
      Boolean(await of(businessId).where({ id }).first('id')),

    async list(businessId) {
      const rows = await finished(businessId)
        .select('id', 'kind', 'created_at', 'by_user_id', 'size_bytes')
        .orderBy('created_at', 'desc');
      return rows.map(toRecord);
    },

    find: (businessId, id) => firstRecord(finished(businessId).where({ id })),

    findPage: (businessId, backupId, number) =>
      firstRecord(
        knex('backup_pages').where(toColumns({ businessId, backupId, number })),
      ),

    async remove(businessId, id) {
      await of(businessId).where({ id }).delete();
    },
  };
}
