export const up = knex =>
  knex.raw(`
    create table sign_in_codes (
      email text primary key,
      code_hash text not null,
      attempts integer not null,
      expires_at timestamptz not null
    );

    create table accounts (
      email text primary key,
      business_id uuid not null references businesses on delete cascade,
      user_id text collate "C" not null,
      unique (business_id, user_id)
    );

    create table sessions (
      token_hash text primary key,
      email text not null,
      business_id uuid references businesses on delete cascade,
      user_id text collate "C",
      expires_at timestamptz not null,
      check ((business_id is null) = (user_id is null))
    );
    create index on sessions (email);
    create index on sessions (business_id);

    create table deleted_businesses (id uuid primary key);

    create table invites (
      business_id uuid not null references businesses on delete cascade,
      id uuid not null,
      code text not null unique,
      role text not null check (role in ('owner', 'office', 'driver')),
      note text,
      user_id text,
      created_by text not null,
      expires_at timestamptz not null,
      primary key (business_id, id)
    );

    -- The columns that rate-limiter-flexible expects, in its order.
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `);
