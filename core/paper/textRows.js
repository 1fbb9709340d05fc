import { padLeft, padRight, widthOf, wrap } from './columns.js';

/** The columns between two parts of a row. With one, "2 42,000" reads as 242,000. */
export const GAP_COLUMNS = 2;

const GAP = ' '.repeat(GAP_COLUMNS);

/** The figures in their table's columns, unless those are wider than the paper. */
function figuresText({ figures, widths }, columns) {
  const aligned = figures
    .map((figure, i) => padLeft(figure, widths[i]))
    .join(GAP);
  return widthOf(aligned) <= columns ? aligned.trimStart() : figures.join(GAP);
}

/**
 * A slip's line as rows of at most `columns`. The text wraps, and the figures
 * end its last row if they fit there, or go below it.
 */
export function textRows(line, columns) {
  const rows = wrap(line.text, columns);
  if (line.figures.length === 0) {
    return rows;
  }
  const figures = figuresText(line, columns);
  const room = columns - widthOf(figures);
  const last = rows[rows.length - 1];
  if (widthOf(last) + GAP_COLUMNS <= room) {
    return [...rows.slice(0, -1), padRight(last, room) + figures];
  }
  return [...rows, ...wrap(figures, columns).map(row => padLeft(row, columns))];
}
