export async function up(knex) {
  await knex.raw(`
    create table delivery_lists (
      business_id uuid not null,
      id plain_text not null,
      version bigint not null,
      date date not null,
      driver_id plain_text not null,
      state plain_text not null,
      start_lat double precision,
      start_lng double precision,
      depart_at timestamptz,
      return_to_start boolean not null,
      approximate boolean not null,
      seconds integer,
      meters integer,
      shape plain_text,
      closed_at timestamptz,
      deleted boolean not null,
      primary key (business_id, id),
      check (state in ('planned', 'inProgress', 'closed'))
    );
    create index on delivery_lists (business_id, version);
    create index on delivery_lists (business_id, driver_id, date);
    create index on delivery_lists (business_id, driver_id, state);

    create table stops (
      business_id uuid not null,
      id plain_text not null,
      version bigint not null,
      list_id plain_text not null,
      driver_id plain_text not null,
      order_id plain_text not null,
      client_id plain_text not null,
      date date,
      seq integer,
      eta timestamptz,
      warning plain_text,
      loaded_lines json,
      result plain_text not null,
      arrived_at timestamptz,
      fail_reason plain_text,
      sale_doc_id plain_text,
      primary key (business_id, id),
      foreign key (business_id, list_id) references delivery_lists
        deferrable initially deferred,
      foreign key (business_id, order_id) references orders
        deferrable initially deferred,
      check (result in ('pending', 'done', 'failed', 'removed'))
    );
    create index on stops (business_id, version);
    create index on stops (business_id, list_id);
    create index on stops (business_id, order_id);
    create index on stops (business_id, driver_id, client_id);
  `);
}
