import { formatRegNo } from '../../regNo.js';
import { widthOf } from '../columns.js';
import { html } from '../html.js';
import {
  a4Document,
  columnWidths,
  linesIn,
  pageNumber,
  paginate,
} from './page.js';

const LINES_ON_PAGE = 40;
const CHARACTERS_ACROSS = 110;
const DIGITS_ACROSS = 106;
const CELL_PADDING = 2;
const WIDEST_COLUMN = 40;
const FACTS_IN_ROW = 2;

/** Each column's share of the page, in proportion to its longest cell. */
function sharesOf(rows) {
  const widths = rows[0].map((_, column) => {
    const longest = rows.reduce(
      (max, row) => Math.max(max, widthOf(String(row[column] ?? ''))),
      0,
    );
    return Math.min(longest, WIDEST_COLUMN) + CELL_PADDING;
  });
  let total = widths.reduce((sum, width) => sum + width);
  // On a full page the widest column gives way, so dates and amounts stay on one line.
  while (total > DIGITS_ACROSS) {
    widths[widths.indexOf(Math.max(...widths))] -= 1;
    total -= 1;
  }
  return widths.map(width => width / total);
}

const heading = ({ title, subtitle, business }) =>
  html`<table class="plain" style="margin-bottom: 3mm">
    <tr>
      <td>
        <h1>${title}</h1>
        ${subtitle}
      </td>
      <td class="right">
        <b>${business.name}</b>
        <div class="small">
          ${formatRegNo(business.regNo)} ${business.representative}
        </div>
        <div class="small">${business.phone}</div>
      </td>
    </tr>
  </table>`;

const factsTable = factRows =>
  html`<table style="margin-bottom: 3mm">
    ${columnWidths(16, 34, 16, 34)}
    ${factRows.map(
      facts =>
        html`<tr>
          ${facts.map(
            ([label, value]) =>
              html`<th>${label}</th>
                <td class="strong">${value}</td>`,
          )}
        </tr>`,
    )}
  </table>`;

/** A table of any length as an A4 document, its heading repeated on every page. */
export function reportPage({ facts = [], columns, rows, totalRow, ...report }) {
  const labels = columns.map(column => column.label);
  const shares = sharesOf([labels, totalRow ?? [], ...rows]);
  const roomIn = column =>
    Math.max(Math.floor(shares[column] * CHARACTERS_ACROSS) - CELL_PADDING, 4);
  const linesOf = row =>
    Math.max(...row.map((cell, column) => linesIn(cell, roomIn(column))));

  const factRows = paginate(facts, { room: FACTS_IN_ROW, linesOf: () => 1 });
  const pages = paginate(rows, {
    room: LINES_ON_PAGE - factRows.length,
    linesOf,
  });
  const cells = row =>
    row.map(
      (cell, column) => html`<td class="${columns[column].align}">${cell}</td>`,
    );

  return a4Document(
    report.title,
    pages.map(
      (pageRows, index) =>
        html`<div class="navy">
          ${heading(report)} ${facts.length > 0 && factsTable(factRows)}
          <table>
            ${columnWidths(...shares.map(share => (share * 100).toFixed(1)))}
            <tr>
              ${labels.map(label => html`<th>${label}</th>`)}
            </tr>
            ${pageRows.map(
              row =>
                html`<tr>
                  ${cells(row)}
                </tr>`,
            )}
            ${
              index === pages.length - 1 &&
              totalRow &&
              html`<tr class="strong" style="background: var(--tint)">
                ${cells(totalRow)}
              </tr>`
            }
          </table>
          ${pageNumber(index, pages.length)}
        </div>`,
    ),
  );
}
