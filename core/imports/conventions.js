import { dateOrderOf } from '../sheets/dates.js';
import { hasFixedDecimals, wonUnitIn } from '../sheets/numbers.js';

// A checklist prints every product, and the client fills in the few that it wants.
// Fewer empty quantities than this may have been forgotten.
const MIN_UNFILLED = 5;

const textsIn = rows =>
  rows.flatMap(row => row.cells.flatMap(cell => cell?.text ?? []));

const WITH_VAT =
  /(vat|부가(가치)?세)[가를는]?[ :]*포함|incl\w*[ .]*vat|vat[ -]incl/i;
const DENIAL = /포함 ?(여부|안|[되하]지|되어 ?있지)|\bnot\b/i;

export const saysWithVat = text => WITH_VAT.test(text) && !DENIAL.test(text);

/** What the titles and remarks around a table say about its amounts. */
export function statementsOf({ rows }, { headerRow }, entries) {
  const title = textsIn(rows.filter(row => row.number < headerRow)).join(' ');
  const lineNumbers = new Set(entries.map(entry => entry.row.number));
  const headerTexts = entries[0].table.header.map(cell => cell?.text);
  const remarks = textsIn(
    rows.filter(row => !lineNumbers.has(row.number)),
  ).filter(text => !headerTexts.includes(text));
  return {
    title,
    wonUnit: wonUnitIn(/단 ?위.*/.exec(title)?.[0]),
    isWithVat: remarks.some(saysWithVat),
  };
}

/** What the lines as a whole say about how to read each of them. */
export function conventionsOf(entries) {
  const quantities = entries
    .map(({ cells }) => cells.qty)
    .filter(cell => cell && cell.text !== '-');
  const unfilledCount = entries.length - quantities.length;
  const fullRows = entries.filter(({ cells }) => Object.keys(cells).length > 2);
  const days = entries
    .map(({ cells }) => cells.date ?? cells.since)
    .filter(Boolean);
  return {
    dateOrder: dateOrderOf(days),
    fixedDecimals: hasFixedDecimals(quantities),
    hasFullRows: fullRows.length > entries.length / 2,
    isChecklist:
      quantities.length > 0 &&
      unfilledCount >= Math.max(MIN_UNFILLED, entries.length / 3),
  };
}
