import { Problem } from '@dalguji/core/Problem.js';
import { fileValues } from './fileValues.js';
import {
  createChecksum,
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

/** The rows that follow the header, in pages, held at the end against the checksum. */
async function* checkedPages(first, values) {
  const checksum = createChecksum();
  const collectionsSeen = new Set();
  let item = first;

  while (item?.name === 'records') {
    const { collection, offset } = item;
    const rows = [];
    while (
      item?.collection === collection &&
      item.offset - offset < PAGE_BYTES &&
      rows.length < PAGE_ROWS
    ) {
      checked(rowFields.get(collection), item.value);
      rows.push(item.value);
      item = (await values.next()).value;
    }
    const page = pageOf(collection, rows);
    checksum.add(page);
    collectionsSeen.add(collection);
    yield page;
  }

  const { done } = await values.next();
  if (
    !done ||
    item?.value !== checksum.result() ||
    !collectionsSeen.has('business')
  ) {
    throw damaged();
  }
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
    pages: checkedPages(item, values),
  };
}
