import Share from 'react-native-share';
import { moveToCache } from './cache.js';
import { toFileUrl } from './fileUrls.js';

export const share = {
  /** Takes the file away: on Android, other apps may read only from the cache. */
  async file({ path, type }) {
    const url = toFileUrl(await moveToCache(path));
    await Share.open({ url, type, failOnCancel: false });
  },

  async text(message) {
    await Share.open({ message, failOnCancel: false });
  },
};
