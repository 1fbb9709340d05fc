export async function up(knex) {
  await knex.raw(`
    -- Sorts as SQLite does, so ties break the same way here and on a phone.
    create domain plain_text as text collate "C";

    -- The row that every writer of a business locks. Its name and address are
    -- in the synced table "business".
    create table businesses (
      id uuid primary key,
      epoch integer not null default 1,
      version bigint not null default 0
    );

    -- The answer given to each outbox row, for when it is sent again.
    create table outcomes (
      business_id uuid not null,
      id uuid not null,
      user_id plain_text not null,
      op plain_text not null,
      status plain_text not null check (status in ('accepted', 'refused')),
      number plain_text,
      reason plain_text,
      received_at timestamptz not null default now(),
      primary key (business_id, id)
    );

    create table counters (
      business_id uuid not null references businesses on delete cascade,
      series plain_text not null,
      day date not null,
      count integer not null,
      primary key (business_id, series, day)
    );
  `);
}
