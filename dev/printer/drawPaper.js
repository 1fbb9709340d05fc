/* eslint-disable no-bitwise */
import { widthOf } from '@dalguji/core/paper/columns.js';
import { DOTS_PER_COLUMN } from '@dalguji/core/paper/encodeSlip.js';
import { readEscPos } from './readEscPos.js';

const MARGIN = 28;
const FONT_DOTS = 24;
const LINE_DOTS = 30;

function drawText(pen, mark, dots) {
  const width = mark.columns * DOTS_PER_COLUMN * mark.wide;
  pen.translate(mark.centered ? (dots - width) / 2 : 0, 0);
  pen.scale(mark.wide, mark.tall);
  pen.font = `${mark.bold ? 700 : 400} ${FONT_DOTS}px "Noto Sans Mono CJK KR", monospace`;
  pen.textBaseline = 'top';
  let x = 0;
  for (const character of mark.text) {
    const cell = widthOf(character) * DOTS_PER_COLUMN;
    pen.fillText(character, x, 2, cell);
    x += cell;
  }
}

function drawImage(pen, { bits, rowBytes }) {
  bits.forEach((byte, at) => {
    for (let bit = 0; bit < 8; bit += 1) {
      if (byte & (0x80 >> bit)) {
        pen.fillRect(
          (at % rowBytes) * 8 + bit,
          Math.floor(at / rowBytes),
          1,
          1,
        );
      }
    }
  });
}

function drawCut(pen, _, dots) {
  pen.clearRect(-MARGIN, 0, dots + MARGIN * 2, 6);
}

const MARKS = {
  text: {
    draw: drawText,
    width: mark => mark.columns * DOTS_PER_COLUMN * mark.wide,
    height: mark => LINE_DOTS + FONT_DOTS * (mark.tall - 1),
  },
  image: {
    draw: drawImage,
    width: mark => mark.rowBytes * 8,
    height: mark => mark.rows,
  },
  feed: { draw() {}, width: () => 0, height: mark => mark.lines * LINE_DOTS },
  cut: { draw: drawCut, width: () => 0, height: () => MARGIN },
};

/** Draws a job's paper on the canvas, dot for dot, from its bytes alone. */
export function drawPaper(canvas, bytes) {
  const marks = readEscPos(bytes);
  const heights = marks.map(mark => MARKS[mark.type].height(mark));
  const dots = Math.max(0, ...marks.map(mark => MARKS[mark.type].width(mark)));
  canvas.width = dots + MARGIN * 2;
  canvas.height = heights.reduce((sum, height) => sum + height, MARGIN);

  const pen = canvas.getContext('2d');
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.fillStyle = 'black';
  pen.translate(MARGIN, MARGIN);
  marks.forEach((mark, index) => {
    pen.save();
    MARKS[mark.type].draw(pen, mark, dots);
    pen.restore();
    pen.translate(0, heights[index]);
  });
}
