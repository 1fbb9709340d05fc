import { isUnit } from '../sheets/units.js';
import { readTable } from '../sheets/table.js';
import { fillDown } from './fillDown.js';
import { readBlocks } from './headings.js';

const figureIn = cell => Number(cell?.text.replace(/,/g, ''));

/** A last row of nothing but sums needs no 합계 to be a total. */
function withoutBareTotal(entries) {
  const lines = entries.filter(entry => entry.type === 'line');
  const last = lines.pop();
  const isSum = ([field, cell]) => {
    const sum = lines.reduce(
      (total, line) => total + (figureIn(line.cells[field]) || 0),
      0,
    );
    return isUnit(cell.text) || Math.abs(sum - figureIn(cell)) < 1e-6;
  };
  const isTotal = lines.length > 1 && Object.entries(last.cells).every(isSum);
  return isTotal ? entries.filter(entry => entry !== last) : entries;
}

/** The lines of a sheet's table, with whatever the sheet says only once filled in. */
export function readLines(grid, layout, kind, sheet) {
  const isName = (cell, cells) => kind.isName(cell, cells, sheet);
  const entries = withoutBareTotal(readTable(grid, layout, kind, isName));
  return kind.stated.length > 0
    ? fillDown(readBlocks(entries, sheet))
    : entries.filter(entry => entry.type === 'line');
}
