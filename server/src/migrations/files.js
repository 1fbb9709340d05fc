export const up = knex =>
  knex.raw(`
    create table files (
      business_id uuid not null references businesses on delete cascade,
      id uuid not null,
      doc_id text,
      user_id text not null,
      type text not null,
      bytes bytea not null,
      created_at timestamptz not null,
      primary key (business_id, id)
    );

    create table backups (
      business_id uuid not null references businesses on delete cascade,
      id text not null,
      kind text not null check (kind in ('manual', 'daily', 'beforeRestore', 'uploaded')),
      created_at timestamptz not null,
      by_user_id text,
      header json not null,
      size_bytes bigint, -- null until the last page is written
      page_count integer,
      expires_at timestamptz,
      primary key (business_id, id)
    );

    create table backup_pages (
      business_id uuid not null,
      backup_id text not null,
      number integer not null,
      collection text not null,
      count integer not null,
      gzipped bytea not null,
      primary key (business_id, backup_id, number),
      foreign key (business_id, backup_id) references backups on delete cascade
    );

    -- Both are compressed already.
    alter table files alter bytes set storage external;
    alter table backup_pages alter gzipped set storage external;
  `);
