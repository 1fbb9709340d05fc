import Share from 'react-native-share';
import { overSheets } from '../components/sheets/overSheets.js';
import { moveToCache } from './cache.js';
import { toFileUrl } from './fileUrls.js';

const openShareSheet = content =>
  overSheets(() => Share.open({ ...content, failOnCancel: false }));

export const share = {
  /** Takes the file away: on Android, other apps may read only from the cache. */
  async file({ path, type }) {
    const url = toFileUrl(await moveToCache(path));
    await openShareSheet({ url, type });
  },

  async text(message) {
    await openShareSheet({ message });
  },
};
