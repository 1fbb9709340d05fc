export async function up(knex) {
  await knex.raw(`
    create table lots (
      business_id uuid not null,
      id plain_text not null,
      version bigint not null,
      product_id plain_text not null,
      received_at timestamptz not null,
      qty_in bigint not null,
      qty_left bigint not null,
      unit_cost bigint not null,
      value_left bigint not null,
      purchase_id plain_text,
      negative boolean not null,
      primary key (business_id, id),
      foreign key (business_id, product_id) references products
        deferrable initially deferred,
      check (negative or qty_left >= 0)
    );
    create index on lots (business_id, version);
    create index on lots (business_id, product_id, received_at nulls first, id);
    create index on lots (business_id, product_id, qty_left);

    create table moves (
      business_id uuid not null,
      id plain_text not null,
      version bigint not null,
      product_id plain_text not null,
      lot_id plain_text not null,
      qty bigint not null,
      value bigint not null,
      kind plain_text not null,
      ref_id plain_text,
      line_no integer,
      date date not null,
      at timestamptz not null,
      cause plain_text,
      reason plain_text,
      primary key (business_id, id),
      foreign key (business_id, lot_id) references lots
        deferrable initially deferred
    );
    create index on moves (business_id, version);
    create index on moves (business_id, ref_id);
    create index on moves (business_id, lot_id);
    create index on moves (business_id, product_id) where cause = 'count';

    create table documents (
      business_id uuid not null,
      id plain_text not null,
      version bigint not null,
      kind plain_text not null,
      status plain_text not null,
      client_id plain_text not null,
      number plain_text,
      provisional_number plain_text,
      date date not null,
      at timestamptz,
      parties json,
      lines json not null,
      supply_total bigint,
      vat_total bigint,
      total bigint,
      previous_balance bigint,
      paid_amount bigint,
      paid_method plain_text,
      original_id plain_text,
      order_id plain_text,
      list_id plain_text,
      signature plain_text,
      photo_file_id plain_text,
      tax_invoice_id plain_text,
      note plain_text,
      created_by plain_text,
      voided_at timestamptz,
      correction_id plain_text,
      deleted boolean not null,
      primary key (business_id, id),
      foreign key (business_id, client_id) references clients
        deferrable initially deferred,
      check (kind in ('sale', 'purchase', 'saleReturn', 'purchaseReturn')),
      check (status in ('draft', 'posted', 'voided')),
      unique (business_id, kind, number),
      check (total = supply_total + vat_total)
    );
    create index on documents (business_id, version);
    create index on documents (business_id, client_id, date);
    create index on documents (business_id, created_by, date);
    create index on documents (business_id, original_id)
      where original_id is not null;
    create index on documents (business_id, list_id)
      where list_id is not null;
    create index on documents (business_id, status);

    create table ledger (
      business_id uuid not null,
      id plain_text not null,
      version bigint not null,
      kind plain_text,
      client_id plain_text not null,
      doc_id plain_text,
      direction plain_text not null,
      date date not null,
      at timestamptz,
      amount bigint not null,
      paid bigint not null,
      due_date date,
      state plain_text not null,
      primary key (business_id, id),
      foreign key (business_id, client_id) references clients
        deferrable initially deferred,
      check (direction in ('receivable', 'payable')),
      check (state in ('open', 'partial', 'settled', 'cancelled'))
    );
    create index on ledger (business_id, version);
    create index on ledger (business_id, client_id, direction, state);

    create table payments (
      business_id uuid not null,
      id plain_text not null,
      version bigint not null,
      client_id plain_text not null,
      direction plain_text not null,
      amount bigint not null,
      method plain_text not null,
      date date not null,
      at timestamptz,
      previous_balance bigint,
      doc_id plain_text,
      list_id plain_text,
      reverses_id plain_text,
      note plain_text,
      user_id plain_text,
      primary key (business_id, id),
      foreign key (business_id, client_id) references clients
        deferrable initially deferred,
      check (direction in ('receivable', 'payable')),
      check (method in ('cash', 'transfer', 'card'))
    );
    create index on payments (business_id, version);
    create index on payments (business_id, client_id);
    create index on payments (business_id, user_id, date);
    create index on payments (business_id, list_id)
      where list_id is not null;

    create table allocations (
      business_id uuid not null,
      id plain_text not null,
      version bigint not null,
      payment_id plain_text not null,
      ledger_id plain_text not null,
      amount bigint not null,
      primary key (business_id, id),
      foreign key (business_id, payment_id) references ledger
        deferrable initially deferred,
      foreign key (business_id, ledger_id) references ledger
        deferrable initially deferred
    );
    create index on allocations (business_id, version);
    create index on allocations (business_id, payment_id);
    create index on allocations (business_id, ledger_id);
  `);
}
