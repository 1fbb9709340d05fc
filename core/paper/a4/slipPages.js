import { html } from '../html.js';
import { linesIn, pageNumber, paginate } from './page.js';

const LINES_ON_PAGE = 36;
const TEXT_WIDTH = 56;

function blockRow(block) {
  if (block.type === 'rule') {
    return html`<hr class="tear" style="margin: 3mm 0" />`;
  }
  if (block.style === 'large') {
    return html`<h1 class="center">${block.text}</h1>`;
  }
  return html`<div
    class="${block.style !== 'plain' && 'strong'} ${block.centered && 'center'}"
  >
    <span style="float: right">${block.figures.join(' ')}</span>${block.text}
  </div>`;
}

/** A slip for the business's own use, such as a loading sheet, set on A4. */
export function slipPages(slip) {
  const pages = paginate(slip, {
    room: LINES_ON_PAGE,
    linesOf: block => linesIn(block.text, TEXT_WIDTH),
  });
  return pages.map(
    (blocks, index) =>
      html`<div
        class="navy"
        style="padding: 0 18mm; font-size: 11pt; line-height: 7mm"
      >
        ${blocks.map(blockRow)} ${pageNumber(index, pages.length)}
      </div>`,
  );
}
