import { padLeft, padRight, widthOf, wrap } from './columns.js';

// Names often end in a number, which must not run into the quantity.
const TEXT_GAP = 2;

/** The columns between two figures. */
export const gapFor = columns => (columns >= 42 ? 2 : 1);

function figuresText({ figures, widths }, columns) {
  const gap = ' '.repeat(gapFor(columns));
  return figures
    .map((figure, i) => padLeft(figure, widths[i]))
    .join(gap)
    .trimStart();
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
  if (widthOf(last) + TEXT_GAP <= room) {
    return [...rows.slice(0, -1), padRight(last, room) + figures];
  }
  const below =
    room >= 0
      ? [figures]
      : line.figures.flatMap(figure => wrap(figure, columns));
  return [...rows, ...below.map(row => padLeft(row, columns))];
}
