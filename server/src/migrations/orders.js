export async function up(knex) {
  await knex.raw(`
    create table orders (
      business_id uuid not null,
      id plain_text not null,
      version bigint not null,
      client_id plain_text not null,
      delivery_date date not null,
      lines json not null,
      source plain_text,
      state plain_text not null,
      sale_doc_id plain_text,
      import_id plain_text,
      note plain_text,
      created_at timestamptz,
      created_by plain_text,
      deleted boolean not null,
      primary key (business_id, id),
      foreign key (business_id, client_id) references clients
        deferrable initially deferred,
      check (state in ('new', 'confirmed', 'assigned', 'delivered', 'cancelled'))
    );
    create index on orders (business_id, version);
    create index on orders (business_id, client_id, delivery_date);
    create index on orders (business_id, state);
    create index on orders (business_id, import_id)
      where import_id is not null;

    create table order_events (
      business_id uuid not null,
      id plain_text not null,
      version bigint not null,
      order_id plain_text not null,
      kind plain_text not null,
      detail plain_text,
      at timestamptz not null,
      user_id plain_text,
      primary key (business_id, id),
      foreign key (business_id, order_id) references orders
        deferrable initially deferred
    );
    create index on order_events (business_id, version);
    create index on order_events (business_id, order_id);

    create table imports (
      business_id uuid not null,
      id plain_text not null,
      version bigint not null,
      file_name plain_text,
      order_count integer,
      at timestamptz,
      user_id plain_text,
      undone boolean not null,
      primary key (business_id, id)
    );
    create index on imports (business_id, version);

    create table sheet_layouts (
      business_id uuid not null,
      id plain_text not null,
      version bigint not null,
      kind plain_text,
      header plain_text,
      columns json,
      primary key (business_id, id)
    );
    create index on sheet_layouts (business_id, version);

    create table product_aliases (
      business_id uuid not null,
      id plain_text not null,
      version bigint not null,
      client_id plain_text,
      alias plain_text,
      product_id plain_text,
      primary key (business_id, id)
    );
    create index on product_aliases (business_id, version);
  `);
}
