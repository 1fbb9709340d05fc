import { isDeepStrictEqual } from 'node:util';
import { Problem } from '@dalguji/core/Problem.js';
import { fileValues } from './fileValues.js';
import {
  FORMAT,
  FORMAT_VERSION,
  headerFields,
  PAGE_ROWS,
  pageOf,
} from './format.js';
import { rowFields } from './rowFields.js';

const PAGE_BYTES = 2 * 1024 * 1024;

const damaged = () => new Problem('backup.damaged');

function checked(schema, value) {
  const result = schema?.safeParse(value);
  if (!result?.success) {
    throw damaged();
  }
  return result.data;
}

function checkedHeader(header) {
  if (header.format !== FORMAT) {
    throw new Problem('backup.notABackup');
  }
  if (
    Number.isInteger(header.formatVersion) &&
    header.formatVersion > FORMAT_VERSION
  ) {
    throw new Problem('backup.newerFormat');
  }
  return checked(headerFields, header);
}

/** The rows that follow the header, held at the end against the file's own counts. */
async function* checkedRows(first, values) {
  const counts = new Map();
  let statedCounts = null;
  let current = null;

  for (let item = first; item; item = (await values.next()).value) {
    const { name, collection, value, offset } = item;
    if (name === 'rowCounts') {
      statedCounts = new Map(Object.entries(value ?? {}));
    } else if (collection !== current && counts.has(collection)) {
      throw damaged();
    } else {
      const row = checked(rowFields.get(collection), value);
      counts.set(collection, (counts.get(collection) ?? 0) + 1);
      current = collection;
      yield { collection, row, offset };
    }
  }
  if (
    counts.get('business') !== 1 ||
    !isDeepStrictEqual(counts, statedCounts)
  ) {
    throw damaged();
  }
}

async function* inPages(items) {
  let page = null;
  for await (const { collection, row, offset } of items) {
    const fits =
      page?.collection === collection &&
      page.rows.length < PAGE_ROWS &&
      offset - page.offset < PAGE_BYTES;
    if (page && !fits) {
      yield pageOf(page.collection, page.rows);
    }
    page = fits ? page : { collection, offset, rows: [] };
    page.rows.push(row);
  }
  yield pageOf(page.collection, page.rows);
}

/**
 * Reads a file's header at once and its pages as they are asked for. A fault
 * anywhere throws a Problem, at the latest in place of the last page.
 */
export async function readBackupFile(chunks) {
  const values = fileValues(chunks);
  const header = {};
  let item = (await values.next()).value;
  while (item && item.name !== 'records') {
    header[item.name] = item.value;
    item = (await values.next()).value;
  }
  return {
    header: checkedHeader(header),
    pages: inPages(checkedRows(item, values)),
  };
}
