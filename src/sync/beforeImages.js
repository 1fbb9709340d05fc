// What a phone works out for itself is provisional: the server may pick other
// lots, or refuse. Keeping each touched row as the server last sent it lets a
// pull undo all of that at once, with no rollback written for any action.
import { createSqliteStore } from '../db/sqliteStore.js';
import { deleteRows, upsertRows } from '../db/tables.js';

/** A store that keeps the first before-image of every row written through it. */
export function createUndoableStore(execute) {
  const store = createSqliteStore(execute);

  const keep = (collection, images) =>
    execute(
      `INSERT OR IGNORE INTO beforeImages (collection, id, image)
       SELECT ?, value ->> '$.id', value -> '$.image' FROM json_each(?)`,
      [collection, JSON.stringify(images)],
    );

  return {
    ...store,

    async insert(collection, rows) {
      if (rows.length > 0) {
        await store.insert(collection, rows);
        await keep(
          collection,
          rows.map(({ id }) => ({ id })),
        );
      }
    },

    async update(collection, patches) {
      if (patches.length > 0) {
        const ids = patches.map(patch => patch.id);
        const before = await store.find(collection, { id: ids });
        await keep(
          collection,
          before.map(image => ({ id: image.id, image })),
        );
        await store.update(collection, patches);
      }
    },
  };
}

/** Puts the tables back to what the server last sent. True if any differed. */
export async function restoreBeforeImages(execute) {
  const touched = await execute('SELECT DISTINCT collection FROM beforeImages');
  for (const { collection } of touched) {
    const rows = await execute(
      'SELECT id, image FROM beforeImages WHERE collection = ?',
      [collection],
    );
    const madeHere = rows.filter(row => row.image === null);
    const changedHere = rows.filter(row => row.image !== null);
    await deleteRows(
      execute,
      collection,
      madeHere.map(row => row.id),
    );
    await upsertRows(
      execute,
      collection,
      changedHere.map(row => JSON.parse(row.image)),
    );
  }
  await execute('DELETE FROM beforeImages');
  return touched.length > 0;
}
