import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';

let encoder;

/** The text in EUC-KR. The encoder builds a large table, so it waits until needed. */
export function encodeText(text) {
  encoder ??= createMultibyteEncoder('euc-kr');
  return encoder(text);
}

// Korean mode prints a backslash as ₩, and most fonts are older than € and ®.
const MISPRINTED = /[\\€®]/;

/**
 * Whether a Korean printer can print the text. Its font holds ASCII and KS X 1001,
 * where both bytes are A1–FE, and not the rarer syllables (똠) that Windows added.
 */
export function isInPrinterFont(text) {
  let bytes;
  try {
    bytes = encodeText(text);
  } catch {
    return false;
  }
  const wideCount = bytes.length - text.length;
  const highBytes = bytes.filter(byte => byte >= 0xa1);
  return highBytes.length === wideCount * 2 && !MISPRINTED.test(text);
}
