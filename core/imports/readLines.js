import { readTable } from '../sheets/table.js';
import { withBareTotals } from '../sheets/totals.js';
import { fillDittos, fillDown } from './fillDown.js';
import { readBlocks } from './headings.js';

/** The lines of a sheet's table, with whatever the sheet says only once filled in. */
export function readLines(grid, layout, kind, catalog) {
  const isName = (cell, cells) => kind.isName(cell, cells, catalog);
  const entries = withBareTotals(readTable(grid, layout, kind, isName), kind);
  return kind.stated.length > 0
    ? fillDown(readBlocks(entries, catalog))
    : fillDittos(entries.filter(entry => entry.type === 'line'));
}
