import { dateOrderOf } from '../sheets/dates.js';
import { hasFixedDecimals, wonUnitIn } from '../sheets/numbers.js';

// A checklist prints every product, and the client fills in the few that it wants.
// Fewer empty quantities than this may have been forgotten.
const MIN_UNFILLED = 5;

const titlesOf = ({ rows }, { headerRow }) =>
  rows
    .filter(row => row.number < headerRow)
    .flatMap(row => row.cells.flatMap(cell => cell?.text ?? []));

/** The unit of a report's amounts, if it says '(단위: 천원)' above its table. */
export const statedWonUnit = (grid, layout) =>
  wonUnitIn(/단 ?위.*/.exec(titlesOf(grid, layout).join(' '))?.[0]);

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
