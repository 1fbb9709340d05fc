// For a document's payments, later revisions of an import, and a record's open flags.
export async function up(knex) {
  await knex.raw(`
    create index on payments (business_id, doc_id) where doc_id is not null;
    create index on imports (business_id, at) where replaced is not null;
    create index on attention (business_id, ref_id) where state = 'open';
  `);
}
