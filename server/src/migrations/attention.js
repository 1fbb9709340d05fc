export async function up(knex) {
  await knex.raw(`
    create table attention (
      business_id uuid not null,
      id plain_text not null,
      version bigint not null,
      kind plain_text not null,
      code plain_text not null,
      details json,
      op plain_text,
      payload json,
      ref_collection plain_text,
      ref_id plain_text,
      user_id plain_text not null,
      at timestamptz not null,
      state plain_text not null,
      resolved_by plain_text,
      primary key (business_id, id),
      check (kind in ('refused', 'flagged')),
      check (state in ('open', 'applied', 'dismissed'))
    );
    create index on attention (business_id, version);
    create index on attention (business_id, user_id, kind, state);
  `);
}
