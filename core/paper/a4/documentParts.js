import { formatNumber, formatQty } from '../../amounts.js';
import { html } from '../html.js';
import { SIGNATURE_VIEW_BOX } from '../signature.js';
import { blankRows, formHeading, markTags, partiesTable } from './formParts.js';
import { columnWidths, linesIn } from './page.js';

export const partiesOf = ({ isSelling, business, client }) =>
  isSelling
    ? { supplier: business, buyer: client }
    : { supplier: client, buyer: business };

export const headingAndParties = (paper, { title, copy }) => [
  formHeading({
    title,
    copy,
    left: html`${markTags(paper.marks)}거래일자 ${paper.date} ${paper.clock}`,
    right: [
      paper.formerNumber &&
        html`<div class="small">임시번호 ${paper.formerNumber}</div>`,
      paper.number && `No. ${paper.number}`,
    ],
  }),
  partiesTable(partiesOf(paper)),
];

const quantityOf = item => `${formatQty(item.qty)} ${item.unit ?? ''}`;

export const linesOfItem = item =>
  Math.max(
    linesIn(item.name, 32),
    linesIn(item.spec, 10),
    linesIn(quantityOf(item), 10),
  );

const itemRow = item =>
  html`<tr>
    <td class="center small" style="padding: 0">${item.lineNo}</td>
    <td>${item.name}</td>
    <td class="center">${item.spec}</td>
    <td class="right">${quantityOf(item)}</td>
    <td class="right">${formatNumber(item.unitPrice)}</td>
    <td class="right">${formatNumber(item.supply)}</td>
    <td class="right">
      ${item.taxType === 'exempt' ? '면세' : formatNumber(item.vat)}
    </td>
  </tr>`;

const sumRow = paper =>
  html`<tr class="strong">
    <th colspan="5">
      합계 (과세 ${formatNumber(paper.taxable)} · 면세
      ${formatNumber(paper.exempt)})
    </th>
    <td class="right">${formatNumber(paper.supply)}</td>
    <td class="right">${formatNumber(paper.vat)}</td>
  </tr>`;

const CONTINUED = html`<tr>
  <th colspan="7">다음 장에 계속</th>
</tr>`;

const ITEM_HEADINGS = [
  'No',
  '품목',
  '규격',
  '수량',
  '단가',
  '공급가액',
  '세액',
];

export const itemsTable = (paper, { items, blanks, isLast }) =>
  html`<table class="gap">
    ${columnWidths(4.5, 31, 11.5, 11.5, 13, 15, 13.5)}
    <tr>
      ${ITEM_HEADINGS.map(heading => html`<th>${heading}</th>`)}
    </tr>
    ${items.map(itemRow)} ${blankRows(blanks, ITEM_HEADINGS.length)}
    ${isLast ? sumRow(paper) : CONTINUED}
  </table>`;

const balanceTable = ({ balance }) =>
  balance.length > 0 &&
  html`<table class="gap">
    <tr>
      ${balance.map(
        ([label, won]) =>
          html`<th style="width: 11.5%; padding: 0">${label}</th>
            <td class="right strong">${formatNumber(won)}</td>`,
      )}
    </tr>
  </table>`;

const signatureOf = ({ signature }) =>
  signature
    ? html`<svg
        viewBox="${SIGNATURE_VIEW_BOX}"
        style="display: block; width: 100%; height: 10mm"
      >
        <path
          d="${signature}"
          fill="none"
          stroke="#242424"
          stroke-width="4"
          stroke-linecap="round"
          stroke-linejoin="round"
        />
      </svg>`
    : '(서명 또는 인)';

/** The lines that a long note or footer adds to the end of the form. */
export const closingOverflow = paper =>
  linesIn(paper.bankAccount, 66) +
  linesIn(paper.note, 66) +
  linesIn(paper.footer, 100) -
  3;

const lastLine = ({ footer, business }) =>
  [footer, business.phone && `전화 ${business.phone}`]
    .filter(Boolean)
    .join(' · ');

export const closing = (paper, signerLabel) =>
  html`${balanceTable(paper)}
    <table class="gap">
      ${columnWidths(11.5, 60.5, 8, 20)}
      <tr>
        <th>입금계좌</th>
        <td>${paper.bankAccount}</td>
        <th rowspan="2">${signerLabel}</th>
        <td rowspan="2" class="small right">${signatureOf(paper)}</td>
      </tr>
      <tr>
        <th>비고</th>
        <td>${paper.note}</td>
      </tr>
    </table>
    <div class="small center gap">${lastLine(paper)}</div>`;
