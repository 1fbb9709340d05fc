/** Inserts the rows that the store lacks, and gives them. */
export async function insertMissing(store, collection, rows) {
  const known = await store.getMany(
    collection,
    rows.map(row => row.id),
  );
  const missing = rows.filter(row => !known.has(row.id));
  await store.insert(collection, missing);
  return missing;
}
