// A photo on a weak signal takes longer than any other call may.
const UPLOAD_MS = 90_000;

async function upload({ db, api, device }, { id, name, type, docId }) {
  const path = device.files.pathOf(name);
  const bytes = await device.files.read(path);
  await api.post('/files', new Uint8Array(bytes).buffer, {
    params: { id, docId },
    headers: { 'Content-Type': type },
    timeout: UPLOAD_MS,
  });
  await db.run('DELETE FROM uploads WHERE id = ?', [id]);
  await device.files.remove(path);
}

/**
 * Sends the files that are waiting. One that fails stays on the phone for the
 * next time, and holds up no other unless the server is out of reach.
 */
export async function uploadFiles(phone) {
  const failures = [];
  for (const file of await phone.db.all('SELECT * FROM uploads ORDER BY id')) {
    await upload(phone, file).catch(error => failures.push(error));
    if (failures.some(error => error.code === 'common.offline')) {
      break;
    }
  }
  if (failures.length > 0) {
    throw failures[0];
  }
}
