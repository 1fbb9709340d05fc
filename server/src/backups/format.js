// A backup file is one JSON object:
//
//   {format, formatVersion, business: {id, name, createdAt}, exportedAt,
//    counters, records: {clients: [row, …], …}, checksum}
//
// No backup is ever whole in memory. It moves as its header, which is all that
// comes before `records`, and as pages of `{collection, count, text}`, where the
// text is `count` rows of JSON with commas between them.
import { createHash } from 'node:crypto';
import { z } from 'zod';
import * as field from '@dalguji/core/fields.js';

export const FORMAT = 'dalguji-backup';
export const FORMAT_VERSION = 1;
export const PAGE_ROWS = 1000;

const BETWEEN_ROWS = ',\n';

export const headerFields = z.object({
  format: z.literal(FORMAT),
  formatVersion: z.literal(FORMAT_VERSION),
  business: z.object({
    id: field.id.toLowerCase(),
    name: field.text(100),
    createdAt: field.time,
  }),
  exportedAt: field.time,
  counters: z
    .array(
      z.object({
        series: field.rowId,
        day: field.day,
        count: field.wholeNumber(1_000_000_000),
      }),
    )
    .max(100_000),
});

export const pageOf = (collection, rows) => ({
  collection,
  count: rows.length,
  text: rows.map(row => JSON.stringify(row)).join(BETWEEN_ROWS),
});

export const rowsOf = page => JSON.parse(`[${page.text}]`);

/** SHA-256 of the rows, which comes out the same however they are paged or indented. */
export function createChecksum() {
  const hash = createHash('sha256');
  let collection = null;
  return {
    add(page) {
      hash.update(
        page.collection === collection ? BETWEEN_ROWS : page.collection,
      );
      hash.update(page.text);
      collection = page.collection;
    },
    result: () => hash.digest('hex'),
  };
}

/** The file's text in pieces, a row to a line. A collection's pages come together. */
export async function* fileText(header, pages) {
  const headerLines = Object.entries(header).map(
    ([name, value]) => `"${name}":${JSON.stringify(value)},\n`,
  );
  yield `{${headerLines.join('')}"records":{`;

  const checksum = createChecksum();
  let collection = null;
  for await (const page of pages) {
    const opening = `${collection ? '\n],' : ''}\n"${page.collection}":[\n`;
    yield page.collection === collection ? BETWEEN_ROWS : opening;
    yield page.text;
    checksum.add(page);
    collection = page.collection;
  }
  yield `\n]},\n"checksum":"${checksum.result()}"}\n`;
}
