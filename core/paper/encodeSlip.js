import { widthOf } from './columns.js';
import * as command from './commands.js';
import { encodeText, isInPrinterFont } from './printerFont.js';
import { rasterPieces } from './raster.js';
import { textRows } from './textRows.js';

/** The paper widths that can be chosen, in columns. */
export const PAPER_COLUMNS = [32, 42, 48];

export const DOTS_PER_COLUMN = 12;

// Keeps a picture far below the largest bitmap that a phone will capture.
const MAX_BLOCKS_IN_PICTURE = 12;

const isText = block =>
  block.type === 'rule' ||
  (block.type === 'line' &&
    isInPrinterFont(block.text + block.figures.join('')));

/** Neighbouring blocks that go out the same way, as text or as one picture. */
function runsOf(slip, asPictures) {
  const runs = [];
  for (const block of slip) {
    const isPicture = asPictures || !isText(block);
    const run = runs[runs.length - 1];
    if (
      run?.isPicture === isPicture &&
      run.blocks.length < MAX_BLOCKS_IN_PICTURE
    ) {
      run.blocks.push(block);
    } else {
      runs.push({ isPicture, blocks: [block] });
    }
  }
  return runs;
}

const rowPieces = rows =>
  rows.flatMap(row => [encodeText(row), command.LINE_FEED]);

// Eight double-width syllables fill a narrow roll, so a longer heading is only tall.
const styleOf = ({ style, text }, columns) =>
  style === 'large' && widthOf(text) > columns / 2 ? 'tall' : style;

function textPieces(block, columns) {
  if (block.type === 'rule') {
    return rowPieces(['-'.repeat(columns)]);
  }
  const style = styleOf(block, columns);
  const width = style === 'large' ? columns / 2 : columns;
  const rows = rowPieces(textRows(block, width));
  const styled =
    style === 'plain'
      ? rows
      : [command.STYLES[style], ...rows, command.STYLES.plain];
  return block.centered
    ? [command.ALIGN_CENTER, ...styled, command.ALIGN_LEFT]
    : styled;
}

function joinPieces(pieces) {
  const size = pieces.reduce((sum, piece) => sum + piece.length, 0);
  const bytes = new Uint8Array(size);
  let at = 0;
  for (const piece of pieces) {
    bytes.set(piece, at);
    at += piece.length;
  }
  return bytes;
}

/**
 * A slip as ESC/POS bytes. What the printer's font lacks, or everything with
 * `asPictures`, goes to `draw(blocks, dots)`, which gives {width, height, rgba}.
 */
export async function encodeSlip(slip, options, draw) {
  const { columns, copies = 1, cut = true, asPictures = false } = options;
  const dots = columns * DOTS_PER_COLUMN;

  const pieces = [command.START_KOREAN];
  for (const { isPicture, blocks } of runsOf(slip, asPictures)) {
    if (isPicture) {
      pieces.push(...rasterPieces(await draw(blocks, dots), dots));
    } else {
      pieces.push(...blocks.flatMap(block => textPieces(block, columns)));
    }
  }
  pieces.push(command.FEED_OUT);
  if (cut) {
    pieces.push(command.CUT);
  }
  return joinPieces(Array(copies).fill(joinPieces(pieces)));
}
