// A4 pages are broken here and not by the phone's print engine: iOS neither repeats
// a table's header nor obeys page margins. Each page is as wide as the paper, which
// makes iOS scale it as Android does, and leaves slack at its foot.
import { widthOf, wrap } from '../columns.js';
import { css, html } from '../html.js';

const STYLES = css`
  @page {
    size: A4;
    margin: 0;
  }
  * {
    box-sizing: border-box;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    margin: 0;
    color: #242424;
    font:
      9pt/4.2mm 'Apple SD Gothic Neo',
      'Noto Sans CJK KR',
      sans-serif;
    -webkit-text-size-adjust: none;
    word-break: keep-all;
  }
  .page {
    width: 210mm;
    padding: 11mm 13mm 0;
  }
  .page + .page {
    page-break-before: always;
  }
  h1 {
    margin: 0;
    color: var(--ink);
    font-size: 18pt;
    line-height: 9mm;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  th,
  td {
    padding: 0.5mm 1.5mm;
    border: 0.2mm solid var(--line);
    overflow-wrap: break-word;
  }
  th {
    background: var(--tint);
    color: var(--ink);
    font-size: 8pt;
  }
  tr {
    height: 5.5mm;
  }
  .plain td {
    padding: 0;
    border: 0;
    vertical-align: bottom;
  }
  .left {
    text-align: left;
  }
  .center {
    text-align: center;
  }
  .right {
    text-align: right;
    overflow-wrap: normal;
  }
  .strong {
    font-weight: 700;
  }
  .small {
    color: #595a5c;
    font-size: 8pt;
  }
  .gap {
    margin-top: 1.5mm;
  }
  .navy {
    --ink: #233e55;
    --line: #c5ced8;
    --tint: #ecf1f7;
  }
  .blue {
    --ink: #145da0;
    --line: #6f9fcb;
    --tint: #ebf2ff;
  }
  .red {
    --ink: #c21a23;
    --line: #dc8589;
    --tint: #fdecec;
  }
  .tear {
    margin: 6mm 0;
    border: 0;
    border-top: 0.2mm dashed #9a9da1;
  }
`;

/** A whole HTML document with each of `pages` on a sheet of its own. */
export const a4Document = (title, pages) =>
  String(
    html`<!doctype html>
      <html lang="ko">
        <head>
          <meta charset="utf-8" />
          <title>${title}</title>
          <style>
            ${STYLES}
          </style>
        </head>
        <body>
          ${pages.map(page => html`<section class="page">${page}</section>`)}
        </body>
      </html>`,
  );

// A capital letter is this much wider than the other narrow characters.
const CAPITAL_EXTRA = 0.2;

/** How many lines the value takes in a cell that holds `width` narrow characters. */
export function linesIn(value, width) {
  const text = String(value ?? '');
  const capitals = text.replace(/[^A-Z]/g, '').length;
  const shareOfCapitals = capitals / Math.max(widthOf(text), 1);
  const room = Math.round(width / (1 + shareOfCapitals * CAPITAL_EXTRA));
  return wrap(text, room).length;
}

/** The rows in pages of at most `room` lines. No rows make one empty page. */
export function paginate(rows, { room, linesOf }) {
  const pages = [[]];
  let used = 0;
  for (const row of rows) {
    const lines = linesOf(row);
    if (used > 0 && used + lines > room) {
      pages.push([]);
      used = 0;
    }
    pages[pages.length - 1].push(row);
    used += lines;
  }
  return pages;
}

export const columnWidths = (...percentages) =>
  html`<colgroup>
    ${percentages.map(width => html`<col style="width: ${width}%" />`)}
  </colgroup>`;

export const pageNumber = (index, count) =>
  count > 1 &&
  html`<div class="small center gap">${index + 1} / ${count}</div>`;
