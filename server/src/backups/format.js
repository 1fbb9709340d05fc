// A backup file is one JSON object:
//
//   {format, formatVersion, business: {id, name}, exportedAt, counters,
//    records: {clients: [row, …], …}, rowCounts: {clients: 400, …}}
//
// No backup is ever whole in memory. It moves as its header, which is all that
// comes before `records`, and as pages of `{collection, count, text}`, where the
// text is `count` rows of JSON with commas between them.
import { z } from 'zod';
import * as field from '@dalguji/core/fields.js';

export const FORMAT = 'dalguji-backup';
export const FORMAT_VERSION = 1;
export const PAGE_ROWS = 1000;

export const headerFields = z.object({
  format: z.literal(FORMAT),
  formatVersion: z.literal(FORMAT_VERSION),
  business: z.object({ id: field.id.toLowerCase(), name: field.text(100) }),
  exportedAt: field.time,
  counters: z.array(
    z.object({
      series: field.rowId,
      day: field.day,
      count: field.wholeNumber(1_000_000_000),
    }),
  ),
});

export const pageOf = (collection, rows) => ({
  collection,
  count: rows.length,
  text: rows.map(row => JSON.stringify(row)).join(',\n'),
});

export const rowsOf = page => JSON.parse(`[${page.text}]`);

/** The file's text in pieces, a row to a line. A collection's pages come together. */
export async function* fileText(header, pages) {
  const headerLines = Object.entries(header).map(
    ([name, value]) => `"${name}":${JSON.stringify(value)},\n`,
  );
  yield `{${headerLines.join('')}"records":{`;

  const rowCounts = {};
  let closing = '';
  for await (const { collection, count, text } of pages) {
    const isFirstPage = !(collection in rowCounts);
    yield isFirstPage ? `${closing}\n"${collection}":[\n` : ',\n';
    yield text;
    rowCounts[collection] = (rowCounts[collection] ?? 0) + count;
    closing = '\n],';
  }
  yield `\n]},\n"rowCounts":${JSON.stringify(rowCounts)}}\n`;
}
