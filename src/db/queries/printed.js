// What this phone has printed, which is how it knows a reprint.
export async function wasPrinted(db, key) {
  return Boolean(await db.first('SELECT id FROM printed WHERE id = ?', [key]));
}

export const markPrinted = (db, key) =>
  db.run('INSERT OR IGNORE INTO printed (id) VALUES (?)', [key]);
