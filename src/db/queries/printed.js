// What this phone has printed, which is how it knows a reprint.
export async function wasPrinted(db, key) {
  return Boolean(await db.first('SELECT id FROM printed WHERE id = ?', [key]));
}

export const markPrinted = (db, key) =>
  db.run('INSERT OR IGNORE INTO printed (id) VALUES (?)', [key]);

/** The first slip of a delivery is the one that its driver left at the door. */
export async function isReprint(db, { id, userId }) {
  const deliveredByAnother = await db.first(
    'SELECT id FROM documents WHERE id = ? AND listId IS NOT NULL AND createdBy != ?',
    [id, userId],
  );
  return Boolean(deliveredByAnother) || wasPrinted(db, id);
}
