import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { strToU8 } from 'fflate';
import { read } from 'xlsx';
import { Problem } from '../Problem.js';
import { prepareText } from './textSheets.js';
import { packUncompressed, unpack } from './zip.js';

// Borders drawn down to Excel's last row make a million empty rows to parse.
const ROW_BOUND = 10_000;

const OPTIONS = {
  dense: true,
  raw: true,
  cellNF: true,
  cellHTML: false,
  cellFormula: false,
};

// SheetJS reports hidden rows only together with the styles.
const BOUNDED = { sheetRows: ROW_BOUND, cellStyles: true };

const STYLES = 'xl/styles.xml';

const ZIP = [0x50, 0x4b, 0x03, 0x04];
const COMPOUND_FILE = [0xd0, 0xcf, 0x11, 0xe0];

const startsWith = (bytes, signature) =>
  signature.every((byte, index) => bytes[index] === byte);

function readBook(data, options) {
  const type = typeof data === 'string' ? 'string' : 'array';
  try {
    return read(data, { ...OPTIONS, type, ...options });
  } catch (error) {
    const isLocked = /password|ECMA-376 Encrypted/.test(error.message);
    throw new Problem(isLocked ? 'imports.protected' : 'imports.damaged');
  }
}

/** The sheet that Excel shows first, which is not one that is hidden. */
function readFirstSheet(data, options) {
  const first = readBook(data, { ...options, sheets: 0 });
  const tabs = first.Workbook?.Sheets ?? [];
  const index = Math.max(
    tabs.findIndex(tab => !tab.Hidden),
    0,
  );
  const book = index ? readBook(data, { ...options, sheets: index }) : first;
  const name = book.SheetNames[index];
  if (!book.Sheets[name]) {
    throw new Problem('imports.damaged');
  }
  return { book, name, sheet: book.Sheets[name] };
}

function lastRowWithValue(worksheetXml) {
  const end = Math.max(
    worksheetXml.lastIndexOf('v>'),
    worksheetXml.lastIndexOf('is>'),
  );
  const row = worksheetXml.slice(worksheetXml.lastIndexOf('row ', end), end);
  return end < 0 ? 0 : Number(/\br="(\d+)"/.exec(row)?.[1] ?? Infinity);
}

/**
 * Hancell writes some styles twice, as its own choice and as a fallback for other programs.
 * SheetJS counts both, so that cells get each other's formats and amounts turn into dates.
 */
function withPlainStyles(parts) {
  if (!parts[STYLES]) {
    return parts;
  }
  const styles = legacyHookDecode(parts[STYLES])
    .split('</mc:Choice>')
    .map(piece => piece.split('<mc:Choice')[0])
    .join('');
  return { ...parts, [STYLES]: strToU8(styles) };
}

function prepareZip(bytes) {
  const parts = unpack(bytes);
  const lastRows = Object.keys(parts)
    .filter(path => /worksheets.[^/]+\.xml$/.test(path))
    .map(path => lastRowWithValue(legacyHookDecode(parts[path])));
  return {
    data: packUncompressed(withPlainStyles(parts)),
    rowCount: lastRows.length > 0 ? Math.max(...lastRows) : null,
  };
}

/** The `data` to hand to SheetJS and, where it can be told beforehand, its `rowCount`. */
function prepare(bytes) {
  if (startsWith(bytes, ZIP)) {
    return prepareZip(bytes);
  }
  return startsWith(bytes, COMPOUND_FILE)
    ? { data: bytes, rowCount: null }
    : prepareText(bytes);
}

/**
 * The top of a file's first sheet as SheetJS reads it, whatever the file is
 * called. If anything may be written further down, `readAll` gives all of it.
 */
export function openSheet(bytes) {
  const {
    data,
    rowCount,
    isDelimited = false,
    unescape = text => text,
  } = prepare(bytes);
  const top = readFirstSheet(data, BOUNDED);
  const isCut =
    rowCount === null ? '!fullref' in top.sheet : rowCount > ROW_BOUND;

  return {
    sheet: top.sheet,
    readAll: isCut ? () => readFirstSheet(data, {}).sheet : null,
    sheetName: top.name,
    sheetCount: top.book.SheetNames.length,
    date1904: Boolean(top.book.Workbook?.WBProps?.date1904),
    isDelimited,
    unescape,
  };
}
