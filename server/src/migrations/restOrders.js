export async function up(knex) {
  await knex.raw('alter table orders add rest_order_id plain_text');
}
