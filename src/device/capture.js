import { fromBase64 } from '@exodus/bytes/base64.js';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export const capture = {
  /** A PNG of the view, `width` pixels wide. */
  async png(viewRef, { width: pixels }) {
    // The library takes the size in pixels on Android, but in points on iOS.
    const width = Platform.OS === 'ios' ? pixels / PixelRatio.get() : pixels;
    const view = viewRef.current.getBoundingClientRect();
    const height = (view.height * width) / view.width;
    const options = { width, height, format: 'png', result: 'base64' };
    return fromBase64(await captureRef(viewRef, options));
  },
};
