import { formatNumber } from '../amounts.js';
import { Problem } from '../Problem.js';

export const MAX_FILE_MB = 5;
export const MAX_UNPACKED_MB = 100;

/** Filled rows in one file, not counting titles, headers and totals. */
export const MAX_ROWS = 2000;

/** Rows in all the files of one go, which travel to the server as one action. */
export const MAX_ROWS_AT_ONCE = 10_000;

export const MAX_COLUMNS = 256;

/** How much of a header a remembered layout is known by. */
export const MAX_SIGNATURE_LENGTH = 600;

export const tooManyRows = () =>
  new Problem('imports.tooManyRows', { max: formatNumber(MAX_ROWS) });

export function assertFileSize(bytes) {
  if (bytes > MAX_FILE_MB * 1024 * 1024) {
    throw new Problem('imports.tooLarge', { max: MAX_FILE_MB });
  }
}
