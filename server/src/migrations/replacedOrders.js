export async function up(knex) {
  await knex.raw('alter table imports add column replaced json');
}
