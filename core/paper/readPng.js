import upng from 'upng-js';

/** A PNG file's pixels, as {width, height, rgba}. */
export function readPng(bytes) {
  const image = upng.decode(bytes);
  const [frame] = upng.toRGBA8(image);
  return {
    width: image.width,
    height: image.height,
    rgba: new Uint8Array(frame),
  };
}
