export const MAX_FILE_MB = 5;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;

/** Filled rows in one file, not counting titles, headers and totals. */
export const MAX_ROWS = 2000;

/** Rows in all the files of one go, which travel to the server as one action. */
export const MAX_ROWS_AT_ONCE = 10_000;
