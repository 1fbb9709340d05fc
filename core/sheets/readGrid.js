import { SSF } from 'xlsx';
import { Problem } from '../Problem.js';
import { tidy } from './cells.js';
import { dayOfSerial } from './dates.js';
import {
  assertFileSize,
  MAX_COLUMNS,
  MAX_ROWS,
  tooManyRows,
} from './limits.js';
import { openSheet } from './openSheet.js';

// Room for a heading, a header and a subtotal around every line.
const MAX_FILLED_ROWS = 4 * MAX_ROWS;

// Longer than any field allows, so nothing that could be imported is cut.
const MAX_CELL_LENGTH = 600;

// Korean Excel's built-in date formats come with no format string.
const looksLikeDate = ({ z, w }) =>
  z === undefined ? /^\d+\/\d+\/\d+$/.test(w) : SSF.is_date(z);

// '00000' and '000-00-00000' show the zeros that the number itself has lost.
const isZeroPadded = ({ z }) => /^0[0-]+$/.test(z);

// People and exports write ="00123" or '00123 to stop Excel from dropping the zeros.
const withoutTextGuard = text => text.replace(/^="(.*)"$|^'(\d.*)$/, '$1$2');

function numberCell(source, date1904) {
  const number = source.v;
  const isDate = looksLikeDate(source);
  const day = isDate && dayOfSerial(number, date1904);
  if (day) {
    return { text: day, number, day };
  }
  if (isDate && number >= 0 && (number < 1 || source.w?.includes(':'))) {
    return { text: SSF.format('[h]:mm:ss', number) };
  }
  if (isZeroPadded(source) || source.w?.endsWith('%')) {
    return { text: source.w };
  }
  return { text: String(Number(number.toPrecision(15))), number };
}

function cellOf(source, rowNumber, { date1904, unescape }) {
  if (source?.v === undefined || source.t === 'z') {
    return undefined;
  }
  if (source.t === 'n') {
    return numberCell(source, date1904);
  }
  if (source.t === 'e') {
    return { text: source.w ?? '#N/A' };
  }
  const text = withoutTextGuard(tidy(unescape(String(source.v), rowNumber)));
  return text ? { text: text.slice(0, MAX_CELL_LENGTH) } : undefined;
}

function filledRows(sheet, opened) {
  const rows = [];
  (sheet['!data'] ?? []).forEach((sources, index) => {
    const number = index + 1;
    const cells = [...sources.slice(0, MAX_COLUMNS)].map(source =>
      cellOf(source, number, opened),
    );
    if (cells.some(Boolean)) {
      const isHidden = Boolean(opened.sheet['!rows']?.[index]?.hidden);
      rows.push({ number, cells, isHidden });
    }
  });
  if (rows.length > MAX_FILLED_ROWS) {
    throw tooManyRows();
  }
  return rows;
}

/** A merged value is stored in its first cell only: each row under it gets a copy. */
function spreadMerges(rows, merges = []) {
  const cellsAt = new Map(rows.map(row => [row.number - 1, row.cells]));
  const lastIndex = rows[rows.length - 1].number - 1;
  for (const { s: start, e: end } of merges) {
    const cell = cellsAt.get(start.r)?.[start.c];
    if (cell) {
      cell.span = end.c - start.c + 1;
      for (let r = start.r + 1; r <= Math.min(end.r, lastIndex); r += 1) {
        if (cellsAt.has(r)) {
          cellsAt.get(r)[start.c] = { ...cell, isMerged: true };
        }
      }
    }
  }
}

/**
 * The filled rows of a file's first sheet, each {number, cells, isHidden} and
 * numbered as in Excel. This loads SheetJS, so the app imports it on first use.
 */
export function readGrid(bytes) {
  assertFileSize(bytes.length);
  const opened = openSheet(bytes);
  const { sheetName, sheetCount, date1904, isDelimited } = opened;

  let { sheet } = opened;
  let rows = filledRows(sheet, opened);
  if (opened.readAll) {
    sheet = opened.readAll();
    rows = filledRows(sheet, opened);
  }
  if (rows.length === 0) {
    const code = sheetCount > 1 ? 'imports.firstSheetEmpty' : 'imports.empty';
    throw new Problem(code, { sheetName });
  }
  spreadMerges(rows, sheet['!merges']);
  return { rows, sheetName, sheetCount, date1904, isDelimited };
}
