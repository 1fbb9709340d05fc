export async function up(knex) {
  await knex.raw(`
    alter table products add counted_at timestamptz;
    create index on moves (business_id, product_id, at);
  `);
}
