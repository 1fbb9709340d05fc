export async function up(knex) {
  await knex.raw(`
    create table business (
      business_id uuid not null,
      id plain_text not null,
      version bigint not null,
      name plain_text not null,
      reg_no plain_text,
      representative plain_text,
      address plain_text,
      phone plain_text,
      email plain_text,
      business_type plain_text,
      business_item plain_text,
      bank_account plain_text,
      lat double precision,
      lng double precision,
      receipt_header plain_text,
      receipt_footer plain_text,
      created_at timestamptz,
      primary key (business_id, id)
    );
    create index on business (business_id, version);

    create table users (
      business_id uuid not null,
      id plain_text not null,
      version bigint not null,
      display_name plain_text not null,
      email plain_text,
      role plain_text not null,
      active boolean not null,
      primary key (business_id, id),
      check (role in ('owner', 'office', 'driver'))
    );
    create index on users (business_id, version);

    create table work_logs (
      business_id uuid not null,
      id plain_text not null,
      version bigint not null,
      user_id plain_text not null,
      date date not null,
      start_time plain_text,
      end_time plain_text,
      text plain_text,
      delivery_list_id plain_text,
      deleted boolean not null,
      primary key (business_id, id)
    );
    create index on work_logs (business_id, version);
    create index on work_logs (business_id, user_id, date);
  `);
}
