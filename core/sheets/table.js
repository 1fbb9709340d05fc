import { isErrorCell, keyOf } from './cells.js';
import { layoutAt, unmetNeeds } from './header.js';
import { labelsIn } from './labels.js';
import { saysTotal } from './totals.js';
import { isUnit } from './units.js';

const REMARK =
  /^[※*`]|^[^\d:：]+[:：]|이 ?하 ?여 ?백|^(발 ?주|주 ?문) ?서$|^[-=_~. ]+$|^[-=< ]*(끝|이상)[-=>. ]*$/;

export const isRemark = cell => REMARK.test(cell.text);

/** What stands in a form's unused rows, in a row of units, or under a tall row. */
const isFiller = cell =>
  cell.isMerged ||
  /^[0-]$/.test(cell.text) ||
  isErrorCell(cell) ||
  isUnit(cell.text);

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

function sortRow(row, table, { meaningOf, subject, stated }, isName) {
  const cells = cellsByField(row, table.columns);
  const values = Object.values(cells);
  const filled = row.cells.filter(Boolean);
  const subjects = subject.map(field => cells[field]).filter(Boolean);
  const hasKnownSubject = () => subjects.some(cell => isName(cell, cells));

  const captions = subjects.length > 0 ? [filled[0], ...values] : filled;
  const isTotal = cell =>
    cell !== cells.note && saysTotal(cell) && !isName(cell, cells);
  if (captions.some(isTotal)) {
    return { type: 'total', row, labels: [] };
  }

  const labels = labelsIn(row, meaningOf);
  const looksAside =
    values.every(isFiller) ||
    labels.some(label => stated.includes(label.field)) ||
    (values.length === 1 && (values[0].span > 2 || isRemark(values[0])));
  const isAside =
    looksAside && (values.every(cell => cell.isMerged) || !hasKnownSubject());
  return isAside
    ? { type: 'aside', row, labels }
    : { type: 'line', row, cells, table, labels: [] };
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
    const started =
      row.number === headerRow ? table : tableAt(rows, index, table, kind);
    if (started) {
      table = started;
      return { type: 'header', row, labels: [] };
    }
    return sortRow(row, table, kind, isName);
  });
}
