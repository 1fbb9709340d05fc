import { keepFile } from '../files/keepFile.js';
import { useDb } from './useDb.js';
import { useDevice } from './useDevice.js';

/** Returns `keep({path | bytes, type, docId})`, which resolves to the file's id. */
export function useKeepFile() {
  const db = useDb();
  const device = useDevice();
  return file => keepFile({ db, device }, file);
}
