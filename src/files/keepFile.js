import { newId } from '../db/newId.js';

/**
 * Copies a file, given by `path` or `bytes`, to where the system will not clear
 * it, and queues it for upload. Resolves to the id it will have on the server.
 */
export async function keepFile({ db, device }, { path, bytes, type, docId }) {
  const id = newId();
  const name = `upload-${id}`;
  await device.files.write(name, bytes ?? (await device.files.read(path)));
  // The name and not the path, which changes whenever iOS updates the app.
  await db.run(
    'INSERT INTO uploads (id, name, type, docId) VALUES (?, ?, ?, ?)',
    [id, name, type, docId ?? null],
  );
  return id;
}
