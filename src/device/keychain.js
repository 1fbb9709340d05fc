import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

export const keychain = {
  async get(key) {
    const entry = await getGenericPassword({ service: key });
    return entry ? entry.password : null;
  },

  // Asks for no fingerprint, and is not carried to another phone by a backup.
  set: (key, value) =>
    setGenericPassword(key, value, {
      service: key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    }),

  remove: key => resetGenericPassword({ service: key }),
};
