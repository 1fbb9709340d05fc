import { isErrorCell, keyOf } from './cells.js';
import { layoutAt, unmetNeeds } from './header.js';
import { labelsIn } from './labels.js';
import { isZero } from './numbers.js';
import { isCaption, isRemark } from './remarks.js';
import { saysTotal } from './totals.js';
import { isUnit } from './units.js';

/** What stands in a form's unused rows, in a row of units, or under a tall row. */
const isFiller = cell =>
  cell.isMerged || isZero(cell) || isErrorCell(cell) || isUnit(cell.text);

function cellsByField({ cells }, columns) {
  const byField = {};
  for (const field in columns) {
    if (cells[columns[field]]) {
      byField[field] = cells[columns[field]];
    }
  }
  return byField;
}

const repeats = (table, { cells }) =>
  table.header.length > 0 &&
  Object.values(table.columns).every(
    column =>
      keyOf(cells[column]?.text ?? '') ===
      keyOf(table.header[column]?.text ?? ''),
  );

/** The table that starts at this row: the same one again, or one pasted under it. */
function tableAt(rows, index, table, { meaningOf, needs, subject }) {
  const row = rows[index];
  if (repeats(table, row)) {
    return table;
  }
  const namesSubject = cell =>
    cell && subject.includes(meaningOf(cell.text)?.field);
  if (!row.cells.some(namesSubject)) {
    return null;
  }
  const { columns } = layoutAt(rows, index, meaningOf);
  const named = Object.keys(columns).length;
  const isHeader =
    unmetNeeds(needs, columns).length === 0 &&
    named > Math.max(1, Object.keys(table.columns).length / 2);
  return isHeader ? { columns, header: row.cells } : null;
}

// Longer than the '12곳' that a total might put in such a column.
const hasContactDetails = ({ address, phone, mobile, regNo }) =>
  [address, phone, mobile, regNo].some(
    cell => cell?.text.length >= 7 && !saysTotal(cell),
  );

function isTotal({ row, cells }, { subject }, isName) {
  const captions = subject.some(field => cells[field])
    ? [row.cells.find(Boolean), ...Object.values(cells)]
    : row.cells.filter(Boolean);
  return captions.some(
    cell => cell !== cells.note && saysTotal(cell) && !isName(cell, cells),
  );
}

function isAside({ row, cells }, labels, { stated, addsNames }) {
  const values = Object.values(cells);
  return (
    values.every(isFiller) ||
    labels.some(label => stated.includes(label.field)) ||
    (values.length === 1 && (values[0].span > 2 || isRemark(values[0]))) ||
    (!addsNames && isCaption(row.cells.find(Boolean)))
  );
}

/**
 * Sorts a sheet's filled rows into a table's lines and what stands around them.
 * Each comes back as {type, row, labels}:
 *
 *   line    a row of the table, with its `cells` by field and its `table`
 *   header  the header, the first time or again
 *   total   a total or a subtotal
 *   aside   a title or a remark, whose labels may state a client or a date
 *
 * `isName(cell, cells)` tells a product that happens to be called Total from a total.
 */
export function readTable({ rows }, { headerRow, columns }, kind, isName) {
  const header = rows.find(row => row.number === headerRow)?.cells ?? [];
  let table = { columns, header };

  return rows.map((row, index) => {
    if (row.number < headerRow) {
      return { type: 'aside', row, labels: labelsIn(row, kind.meaningOf) };
    }
    if (row.number === headerRow) {
      return { type: 'header', row, labels: [] };
    }

    const cells = cellsByField(row, table.columns);
    const line = { type: 'line', row, cells, table, labels: [] };
    const hasKnownSubject = kind.subject.some(
      field => cells[field] && isName(cells[field], cells),
    );
    const started = !hasKnownSubject && tableAt(rows, index, table, kind);
    if (started) {
      table = started;
      return { type: 'header', row, labels: [] };
    }
    // A client may be called 월계, but no total has a day of its own or an address.
    const isDated = hasKnownSubject && cells.date && !cells.date.isMerged;
    if (!isDated && !hasContactDetails(cells) && isTotal(line, kind, isName)) {
      return { type: 'total', row, labels: [] };
    }
    if (hasKnownSubject && Object.values(cells).some(cell => !cell.isMerged)) {
      return line;
    }
    const labels = labelsIn(row, kind.meaningOf);
    return isAside(line, labels, kind) ? { type: 'aside', row, labels } : line;
  });
}
