import { launchCamera } from 'react-native-image-picker';
import { overSheets } from '../components/sheets/overSheets.js';
import { toPath } from './fileUrls.js';

// Enough to read a label on a box, and small enough for a weak signal.
const PHOTO = {
  mediaType: 'photo',
  maxWidth: 1600,
  maxHeight: 1600,
  quality: 0.7,
};

export const camera = {
  async takePhoto() {
    const { didCancel, errorCode, assets } = await overSheets(() =>
      launchCamera(PHOTO),
    );
    if (errorCode) {
      throw new Error(`The camera failed: ${errorCode}`);
    }
    // iOS calls the type image/jpg, which is not a real one.
    return didCancel
      ? null
      : { path: toPath(assets[0].uri), type: 'image/jpeg' };
  },
};
