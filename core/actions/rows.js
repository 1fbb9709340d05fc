import { Problem } from '../Problem.js';

/** A row that a request needs, refusing the request if it is gone. */
export async function requireRow(store, collection, id) {
  const row = await store.get(collection, id);
  if (!row || row.deleted) {
    throw new Problem('common.notFound');
  }
  return row;
}

/**
 * The rows that a fact names, as a Map by id. A fact is never refused for stale
 * state, so one that names a deleted client or product brings it back.
 */
export async function reviveRows(store, collection, ids) {
  const rows = await store.getMany(collection, [...new Set(ids)]);
  if (ids.some(id => !rows.has(id))) {
    throw new Problem('common.notFound');
  }
  const deleted = [...rows.values()].filter(row => row.deleted);
  await store.update(
    collection,
    deleted.map(({ id }) => ({ id, deleted: false })),
  );
  return rows;
}

/** Inserts the rows that are new and updates the others. The last of one id wins. */
export async function saveRows(store, collection, rows) {
  const latest = [...new Map(rows.map(row => [row.id, row])).values()];
  const known = await store.getMany(
    collection,
    latest.map(row => row.id),
  );
  await store.update(
    collection,
    latest.filter(row => known.has(row.id)),
  );
  await store.insert(
    collection,
    latest.filter(row => !known.has(row.id)),
  );
}
