import {
  errorCodes,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { stat } from '@dr.pogodin/react-native-fs';
import { overSheets } from '../components/sheets/overSheets.js';
import { toPath } from './fileUrls.js';

/** The picker lends a file, perhaps from a cloud drive. This makes it ours. */
async function copyOf({ uri, name }) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(copy.copyError);
  }
  const path = toPath(copy.localUri);
  const { size } = await stat(path);
  return { name: name ?? '', size, path };
}

function noneIfCancelled(error) {
  if (error.code !== errorCodes.OPERATION_CANCELED) {
    throw error;
  }
  return [];
}

export const picker = {
  // Any type may be picked: messengers save sheets under a generic one, and a filter
  // would grey those out. Whoever reads the file says so if it is the wrong kind.
  async pickFiles({ multiple = false }) {
    const picked = await overSheets(() =>
      pick({ allowMultiSelection: multiple }),
    ).catch(noneIfCancelled);
    return Promise.all(picked.map(copyOf));
  },
};
