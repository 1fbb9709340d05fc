import { html } from '../html.js';
import { linesIn, pageNumber, paginate } from './page.js';

const LINES_ON_PAGE = 36;
const LINES_KEPT_TOGETHER = 12;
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

const linesOfBlock = block => linesIn(block.text, TEXT_WIDTH);

/** The blocks from each rule to the next, so that a stop stays with its goods. */
function sectionsOf(slip) {
  const sections = [[]];
  for (const block of slip) {
    if (block.type === 'rule') {
      sections.push([]);
    }
    sections[sections.length - 1].push(block);
  }
  return sections.flatMap(blocks =>
    paginate(blocks, { room: LINES_KEPT_TOGETHER, linesOf: linesOfBlock }),
  );
}

/** A slip for the business's own use, such as a loading sheet, set on A4. */
export function slipPages(slip) {
  const pages = paginate(sectionsOf(slip), {
    room: LINES_ON_PAGE,
    linesOf: blocks =>
      blocks.reduce((sum, block) => sum + linesOfBlock(block), 0),
  }).map(sections => sections.flat());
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
