import { formatNumber, formatQty } from '../../amounts.js';
import { MAX_ITEMS, partsOf } from '../../tax/invoiceLines.js';
import { formTitle, itemName, remarkOf } from '../../tax/wording.js';
import { html } from '../html.js';
import {
  blankRows,
  BUYER_COPY,
  formHeading,
  markTags,
  partiesOverflow,
  partiesTable,
  SUPPLIER_COPY,
  TEAR_LINE,
} from './formParts.js';
import { columnWidths, linesIn } from './page.js';

const SPARE_LINES_ON_HALF_PAGE = 5;

const NOT_ELECTRONIC =
  '전자(세금)계산서는 홈택스에서 발급을 마쳐야 효력이 생기며, 이 문서는 그 내용을 적은 것입니다.';

const isTaxable = part => part.taxType === 'taxable';

const headings = labels =>
  html`<tr>
    ${labels.filter(Boolean).map(label => html`<th>${label}</th>`)}
  </tr>`;

const figure = won =>
  html`<td class="right">${won !== undefined && formatNumber(won)}</td>`;

const amountsTable = (invoice, part) =>
  html`<table class="gap">
    ${isTaxable(part) ? columnWidths(13, 13, 17, 15, 42) : columnWidths(13, 13, 32, 42)}
    ${headings(['작성일자', '공급일자', '공급가액', isTaxable(part) && '세액', '비고'])}
    <tr class="strong" style="height: 8mm">
      <td class="center">${invoice.date}</td>
      <td class="center">${invoice.supplyDate}</td>
      ${figure(part.supply)} ${isTaxable(part) && figure(part.vat)}
      <td class="small">${remarkOf(invoice)}</td>
    </tr>
  </table>`;

function itemsTable({ date }, part) {
  const labels = ['월', '일', '품목', '규격', '수량', '단가', '공급가액'];
  const widths = isTaxable(part)
    ? [4.5, 4.5, 29, 10, 11, 12, 15.5, 13.5]
    : [4.5, 4.5, 38, 12, 11, 13, 17];
  const itemRow = item =>
    html`<tr>
      <td class="center">${date.slice(5, 7)}</td>
      <td class="center">${date.slice(8)}</td>
      <td>${itemName(item)}</td>
      <td class="center">${item.spec}</td>
      <td class="right">${!item.others && formatQty(item.qty)}</td>
      ${figure(item.unitPrice)} ${figure(item.supply)}
      ${isTaxable(part) && figure(item.vat)}
    </tr>`;
  return html`<table class="gap">
    ${columnWidths(...widths)}
    ${headings([...labels, isTaxable(part) && '세액'])}
    ${part.items.map(itemRow)}
    ${blankRows(MAX_ITEMS - part.items.length, widths.length)}
  </table>`;
}

const settlementTable = (invoice, part) =>
  html`<table class="gap">
    ${columnWidths(22, 13, 13, 13, 13, 26)}
    <tr>
      ${['합계금액', '현금', '수표', '어음', '외상미수금'].map(label => html`<th>${label}</th>`)}
      <td rowspan="2" class="center">
        이 금액을 <b>${invoice.paid ? '영수' : '청구'}</b>함
      </td>
    </tr>
    <tr class="strong" style="height: 8mm; font-size: 11pt">
      ${figure(part.supply + part.vat)} ${Array(4).fill(html`<td></td>`)}
    </tr>
  </table>`;

function form(invoice, part, { copy, parties }) {
  const heading = formHeading({
    title: formTitle(invoice, part),
    copy,
    left: invoice.state === 'cancelled' && markTags(['취소됨']),
    right: invoice.number && `일련번호 ${invoice.number}`,
  });
  return html`<div class="${copy.ink}">
    ${heading} ${partiesTable(parties)} ${amountsTable(invoice, part)}
    ${itemsTable(invoice, part)} ${settlementTable(invoice, part)}
    <div class="small center gap">${NOT_ELECTRONIC}</div>
  </div>`;
}

const itemsOverflow = ({ items }) =>
  items.reduce(
    (sum, item) =>
      sum + Math.max(linesIn(itemName(item), 30), linesIn(item.spec, 9)) - 1,
    0,
  );

/** Both copies of the 세금계산서 and of the 계산서, whichever the invoice has. */
export function taxInvoicePages(invoice) {
  const parties = {
    supplier: invoice.parties.business,
    buyer: invoice.parties.client,
  };
  return partsOf(invoice).flatMap(part => {
    const [top, bottom] = [BUYER_COPY, SUPPLIER_COPY].map(copy =>
      form(invoice, part, { copy, parties }),
    );
    const overflow = partiesOverflow(parties) + itemsOverflow(part);
    return overflow > SPARE_LINES_ON_HALF_PAGE
      ? [top, bottom]
      : [[top, TEAR_LINE, bottom]];
  });
}
