import { padLeft, padRight, widthOf, wrap } from './columns.js';

const ROOMY_COLUMNS = 42;

function figuresText({ figures, widths }, columns) {
  const gap = columns >= ROOMY_COLUMNS ? '  ' : ' ';
  return figures.map((figure, i) => padLeft(figure, widths[i])).join(gap);
}

/**
 * A slip's line as rows of at most `columns`. The text wraps; figures never do.
 * They end the text's last row if they fit there, and go below it otherwise.
 */
export function textRows(line, columns) {
  const rows = wrap(line.text, columns);
  if (line.figures.length === 0) {
    return rows;
  }
  const figures = figuresText(line, columns);
  const room = columns - widthOf(figures);
  const last = rows[rows.length - 1];
  if (widthOf(last) < room) {
    return [...rows.slice(0, -1), padRight(last, room) + figures];
  }
  const below =
    room >= 0
      ? [figures]
      : line.figures.flatMap(figure => wrap(figure, columns));
  return [...rows, ...below.map(row => padLeft(row, columns))];
}
