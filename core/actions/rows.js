import { withFreeCodes } from '../catalog/codes.js';
import { Problem } from '../Problem.js';
import { searchKeyOf } from '../searchKey.js';

/** A row that a request needs, refusing the request if it is gone. */
export async function requireRow(store, collection, id) {
  const row = await store.get(collection, id);
  if (!row || row.deleted) {
    throw new Problem('common.notFound');
  }
  return row;
}

// Its code may have gone to another record while it was deleted.
async function bringBack(context, collection, deleted) {
  const rows = await withFreeCodes(context, collection, deleted);
  await context.store.update(
    collection,
    rows.map(({ id, name, code, barcode, phone }) => ({
      id,
      code,
      searchKey: searchKeyOf(name, code, barcode, phone),
      deleted: false,
    })),
  );
}

/**
 * The rows that a fact names, as a Map by id. A fact is never refused for stale
 * state, so one that names a deleted client or product brings it back.
 */
export async function reviveRows(context, collection, ids) {
  const rows = await context.store.getMany(collection, [...new Set(ids)]);
  if (ids.some(id => !rows.has(id))) {
    throw new Problem('common.notFound');
  }
  const deleted = [...rows.values()].filter(row => row.deleted);
  if (deleted.length > 0) {
    await bringBack(context, collection, deleted);
  }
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
