// What Korean business forms have in common.
import { numberToHangul } from 'es-hangul';
import { formatNumber } from '../../amounts.js';
import { formatRegNo } from '../../regNo.js';
import { html } from '../html.js';
import { columnWidths, linesIn } from './page.js';

/** By custom the buyer's copy is blue and the supplier's red. */
export const BUYER_COPY = { label: '공급받는자 보관용', ink: 'blue' };
export const SUPPLIER_COPY = { label: '공급자 보관용', ink: 'red' };

export const TEAR_LINE = html`<hr class="tear" />`;

export const formHeading = ({ title, copy, left, right }) =>
  html`<table class="plain">
    ${columnWidths(29, 42, 29)}
    <tr>
      <td>${left}</td>
      <td class="center">
        <h1 style="letter-spacing: 1.5mm">${title}</h1>
        <div class="small">(${copy.label})</div>
      </td>
      <td class="right">${right}</td>
    </tr>
  </table>`;

export const markTags = marks =>
  marks.map(mark => html`<div class="strong">[${mark}]</div>`);

const downwards = word => [...word].map(letter => html`<div>${letter}</div>`);

const wide = (label, value) =>
  html`<th>${label}</th>
    <td colspan="3">${value}</td>`;

const narrow = (label, value) =>
  html`<th>${label}</th>
    <td>${value}</td>`;

const partyRows = (role, party) => [
  html`<th rowspan="4">${downwards(role)}</th>
    ${wide('등록번호', html`<b>${formatRegNo(party.regNo)}</b>`)}`,
  [narrow('상호', party.name), narrow('대표자', party.representative)],
  wide('주소', party.address),
  [narrow('업태', party.businessType), narrow('종목', party.businessItem)],
];

/** The supplier and the buyer, side by side. */
export function partiesTable({ supplier, buyer }) {
  const buyerRows = partyRows('공급받는자', buyer);
  const half = [3.5, 8, 18, 7, 13.5];
  return html`<table class="gap">
    ${columnWidths(...half, ...half)}
    ${partyRows('공급자', supplier).map(
      (cells, row) =>
        html`<tr>
          ${cells}${buyerRows[row]}
        </tr>`,
    )}
  </table>`;
}

/** The lines that long names and addresses add to the parties' four rows. */
export function partiesOverflow({ supplier, buyer }) {
  const lines = (field, width) =>
    Math.max(linesIn(supplier[field], width), linesIn(buyer[field], width));
  return (
    Math.max(lines('name', 18), lines('representative', 12)) +
    lines('address', 42) +
    Math.max(lines('businessType', 18), lines('businessItem', 12)) -
    4
  );
}

// Speech drops the 일 before 십, 백 and 천. Forms keep it, so that no digit can be added.
const DIGIT_AND_UNIT = /([일이삼사오육칠팔구]?)([십백천])/g;

/** 184,600 as '일금 일십팔만사천육백원정'. */
export function amountInWords(won) {
  const sign = won < 0 ? '마이너스 ' : '';
  const words = numberToHangul(Math.abs(won)).replace(
    DIGIT_AND_UNIT,
    (_, digit, unit) => (digit || '일') + unit,
  );
  return `일금 ${sign}${words}원정`;
}

export const totalInWords = (label, won) =>
  html`<table class="gap">
    ${columnWidths(11.5, 62.5, 26)}
    <tr style="height: 8mm">
      <th>${label}</th>
      <td class="strong" style="border-right: 0">${amountInWords(won)}</td>
      <td class="strong right" style="border-left: 0; font-size: 12pt">
        ${formatNumber(won)}원
      </td>
    </tr>
  </table>`;

export const blankRows = (count, columns) =>
  Array(Math.max(count, 0)).fill(
    html`<tr>
      ${Array(columns).fill(html`<td></td>`)}
    </tr>`,
  );
