import { useState } from 'react';
import { useSelector } from 'react-redux';
import { downloadBackup, uploadBackup } from '../../api/backups.js';
import { useApi } from '../../hooks/useApi.js';
import { useDevice } from '../../hooks/useDevice.js';

/** Moves backup files off and onto the server. `transfer` is the one under way. */
export function useBackupFiles() {
  const { files, picker, share } = useDevice();
  const token = useSelector(state => state.session.token);
  const phone = { api: useApi(), token, files };
  const [transfer, setTransfer] = useState(null);

  async function withProgress(direction, move) {
    const onProgress = fraction => setTransfer({ direction, fraction });
    onProgress(0);
    return move(onProgress).finally(() => setTransfer(null));
  }

  async function shareFile(backup) {
    const path = await withProgress('downloading', onProgress =>
      downloadBackup(phone, backup, onProgress),
    );
    await share.file({ path, type: 'application/json' });
  }

  /** The chosen file as a backup that can be restored, or null if none is chosen. */
  async function pickFile() {
    const [file] = await picker.pickFiles({ kind: 'backup' });
    if (!file) {
      return null;
    }
    // The picker hands over a copy, which would otherwise sit in the cache.
    return withProgress('uploading', onProgress =>
      uploadBackup(phone, file.path, onProgress),
    ).finally(() => files.remove(file.path));
  }

  return { transfer, shareFile, pickFile };
}
