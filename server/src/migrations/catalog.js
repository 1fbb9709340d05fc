export async function up(knex) {
  await knex.raw(`
    create table products (
      business_id uuid not null,
      id plain_text not null,
      version bigint not null,
      code plain_text not null,
      name plain_text not null,
      barcode plain_text,
      spec plain_text,
      unit plain_text not null,
      buy_price bigint not null check (buy_price >= 0),
      sell_price bigint not null check (sell_price >= 0),
      tax_type plain_text not null,
      reorder_level bigint,
      search_key plain_text,
      archived boolean not null,
      deleted boolean not null,
      primary key (business_id, id),
      check (tax_type in ('taxable', 'exempt'))
    );
    create index on products (business_id, version);
    create index on products (business_id, code);

    create table clients (
      business_id uuid not null,
      id plain_text not null,
      version bigint not null,
      code plain_text,
      name plain_text not null,
      type plain_text not null,
      reg_no plain_text,
      representative plain_text,
      business_type plain_text,
      business_item plain_text,
      contact plain_text,
      phone plain_text,
      email plain_text,
      address plain_text,
      lat double precision,
      lng double precision,
      located plain_text,
      note plain_text,
      credit_limit bigint,
      terms_days integer,
      receive_from plain_text,
      receive_until plain_text,
      usual_driver_id plain_text,
      search_key plain_text,
      archived boolean not null,
      deleted boolean not null,
      primary key (business_id, id),
      check (type in ('customer', 'supplier', 'both'))
    );
    create index on clients (business_id, version);
    create index on clients (business_id, code);

    create table client_prices (
      business_id uuid not null,
      id plain_text not null,
      version bigint not null,
      client_id plain_text not null,
      product_id plain_text not null,
      final_unit_price bigint check (final_unit_price >= 0),
      selling_unit_price bigint check (selling_unit_price >= 0),
      updated_at timestamptz,
      primary key (business_id, id),
      foreign key (business_id, client_id) references clients
        deferrable initially deferred
    );
    create index on client_prices (business_id, version);
    create index on client_prices (business_id, client_id);
  `);
}
