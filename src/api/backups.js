import { Problem } from '@dalguji/core/Problem.js';
import { backupFileName } from '@dalguji/core/team/backupFileName.js';

// A business with years of records takes minutes, not the usual seconds.
const PATIENTLY = { timeout: 30 * 60 * 1000 };

export async function listBackups(api) {
  const { data } = await api.get('/backups');
  return data.backups;
}

export async function makeBackup(api) {
  await api.post('/backups', {}, PATIENTLY);
}

export async function deleteBackup(api, backup) {
  await api.delete(backup.fileRef);
}

/** How many records of each kind a restore would undo. */
export async function fetchLosses(api, backup) {
  const { data } = await api.get(`${backup.fileRef}/losses`, PATIENTLY);
  return data;
}

export async function restoreBackup(api, backup, confirmation) {
  await api.post(`${backup.fileRef}/restore`, { confirmation }, PATIENTLY);
}

// A backup can outgrow a phone's memory, so the device moves the file between
// disk and network itself, and these two calls do not go through axios.
const requestTo = ({ api, token }, path) => ({
  url: api.getUri({ url: path }),
  headers: { Authorization: `Bearer ${token}` },
});

function unreachable() {
  throw new Problem('common.offline');
}

/** Gives the path of the file on this phone. `onProgress` gets a fraction. */
export async function downloadBackup(phone, backup, onProgress) {
  const { status, path } = await phone.files
    .download({
      ...requestTo(phone, backup.fileRef),
      name: backupFileName(backup.createdAt),
      onProgress: bytes => onProgress(bytes / backup.sizeBytes),
    })
    .catch(unreachable);
  if (status !== 200) {
    throw new Problem(
      status === 404 ? 'common.notFound' : 'common.serverError',
    );
  }
  return path;
}

function replyIn({ status, body }) {
  try {
    return JSON.parse(body);
  } catch {
    // A proxy answered in the server's place.
    throw new Problem(
      status === 413 ? 'common.requestTooLarge' : 'common.serverError',
    );
  }
}

/** Has the server check a saved file, and gives it as a backup that can be restored. */
export async function uploadBackup(phone, path, onProgress) {
  const reply = await phone.files
    .upload({ ...requestTo(phone, '/backups'), path, onProgress })
    .catch(unreachable);
  const { error, ...backup } = replyIn(reply);
  if (error) {
    throw new Problem(error.code, error.details);
  }
  return { ...backup, createdAt: backup.exportedAt };
}
