// eslint-disable-next-line no-control-regex
const UNSAFE = /[\u0000-\u001f/\\:*?"<>|#%]/g;

// Hangul takes three bytes a syllable, and a file system allows 255.
const MAX_LENGTH = 70;

/** A name, perhaps made from a client's, that is safe in a path and a file URL. */
export const fileName = name =>
  [...name.replace(UNSAFE, '_')].slice(-MAX_LENGTH).join('');
