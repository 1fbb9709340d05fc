// The ids in a payload or a row that lead to a name, the most telling first.
const REFERENCES = {
  clientId: 'clients',
  productId: 'products',
  stopId: 'stops',
  docId: 'documents',
  driverId: 'users',
  listId: 'deliveryLists',
};

const ownNameOf = record =>
  record?.name ?? record?.displayName ?? record?.fileName ?? null;

/** Where to look next for a record's name, as {collection, id}, or null. */
function referenceIn(record) {
  if (!record || ownNameOf(record)) {
    return null;
  }
  const field = Object.keys(REFERENCES).find(name => record[name]);
  if (field) {
    return { collection: REFERENCES[field], id: record[field] };
  }
  // A flag has no payload, only the record that it points to.
  const { refCollection, refId } = record;
  return refId ? { collection: refCollection, id: refId } : null;
}

/** The row of each reference, with one read for each collection. */
async function rowsAt(store, references) {
  const given = references.filter(Boolean);
  const found = {};
  for (const { collection } of given) {
    found[collection] ??= await store.getMany(
      collection,
      given
        .filter(other => other.collection === collection)
        .map(({ id }) => id),
    );
  }
  return references.map(at => at && found[at.collection].get(at.id));
}

/** The name of whoever or whatever each payload or row is about, or null. */
export async function namesOf(store, records) {
  const references = records.map(referenceIn);
  const further = references.some(Boolean)
    ? await namesOf(store, await rowsAt(store, references))
    : [];
  return records.map(
    (record, index) => ownNameOf(record) ?? further[index] ?? null,
  );
}
