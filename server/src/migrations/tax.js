export async function up(knex) {
  await knex.raw(`
    create table tax_invoices (
      business_id uuid not null,
      id plain_text not null,
      version bigint not null,
      client_id plain_text not null,
      number plain_text,
      state plain_text not null,
      date date,
      supply_date date,
      issued_at timestamptz,
      doc_ids json,
      parties json,
      lines json,
      supply_total bigint,
      vat_total bigint,
      paid boolean not null,
      amends_id plain_text,
      amend_reason plain_text,
      filed_at timestamptz,
      cancelled_at timestamptz,
      primary key (business_id, id),
      foreign key (business_id, client_id) references clients
        deferrable initially deferred,
      check (state in ('issued', 'cancelled')),
      unique (business_id, number)
    );
    create index on tax_invoices (business_id, version);
    create index on tax_invoices (business_id, client_id);
    create index on tax_invoices (business_id, amends_id)
      where amends_id is not null;
  `);
}
