export async function up(knex) {
  await knex.raw(`
    alter table delivery_lists add timed_at timestamptz;
    alter table stops add drive_seconds integer;
  `);
}
