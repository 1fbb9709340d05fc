import { collections } from '@dalguji/core/schema/index.js';
import { upsertRows } from '../db/tables.js';

// A newer server may send collections that this version of the app lacks.
const knownIn = rowsByCollection =>
  Object.keys(collections).filter(name => name in rowsByCollection);

async function replaceRows(execute, collection, rows) {
  await execute(
    `DELETE FROM ${collection} WHERE id NOT IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(rows.map(row => row.id))],
  );
  await upsertRows(execute, collection, rows);
}

/**
 * Writes a pulled page to the tables: `changes` are rows to add or overwrite,
 * `views` are whole collections. True if the page held any.
 */
export async function applyPage(execute, { changes, views }) {
  for (const collection of knownIn(changes)) {
    await upsertRows(execute, collection, changes[collection]);
  }
  for (const collection of knownIn(views)) {
    await replaceRows(execute, collection, views[collection]);
  }
  return knownIn({ ...changes, ...views }).length > 0;
}

/** Forgets all that came from the server, before loading it afresh. */
export async function clearSyncedData(execute) {
  for (const table of [...Object.keys(collections), 'beforeImages']) {
    await execute(`DELETE FROM ${table}`);
  }
}
