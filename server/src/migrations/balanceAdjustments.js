export async function up(knex) {
  await knex.raw(
    'alter table ledger add reason plain_text, add adjusted_by plain_text',
  );
}
