import { formatNumber, formatQty } from '../amounts.js';
import { nameWithSize } from '../nameWithSize.js';
import { formatRegNo } from '../regNo.js';
import {
  centered,
  centeredLines,
  line,
  pair,
  signature,
  slipOf,
  table,
} from './slip.js';

const heading = ({ business, ...paper }) => [
  centered(business.name, 'large'),
  ...centeredLines(paper.header),
  centered(`${paper.title} ${paper.number}`),
  paper.formerNumber && centered(`임시번호 ${paper.formerNumber}`),
  ...paper.marks.map(mark => centered(`[${mark}]`, 'bold')),
];

const addressee = ({ client, date, clock }) => [
  pair(`${client.name} 귀하`, clock ? `${date} ${clock}` : date),
];

const items = ({ lines }) =>
  table([
    ['품목', '수량', '단가', '금액'],
    ...lines.map(item => [
      (item.taxType === 'exempt' ? '*' : '') + nameWithSize(item),
      formatQty(item.qty),
      formatNumber(item.unitPrice),
      formatNumber(item.supply),
    ]),
  ]);

const totals = paper => [
  pair('과세 공급가액', formatNumber(paper.taxable)),
  pair('면세(*)', formatNumber(paper.exempt)),
  pair('부가세', formatNumber(paper.vat)),
  pair('합계', `${formatNumber(paper.total)}원`, 'tall'),
];

const balances = ({ balance }) =>
  balance.map(([label, won], index) =>
    pair(
      label,
      formatNumber(won),
      index === balance.length - 1 ? 'bold' : 'plain',
    ),
  );

const remarks = paper => [
  paper.note && line(`비고 ${paper.note}`),
  paper.signature && line('인수자 서명'),
  paper.signature && signature(paper.signature),
];

const closing = ({ business, bankAccount, footer }) => [
  business.regNo &&
    line(
      `사업자 ${formatRegNo(business.regNo)} ${business.representative ?? ''}`,
    ),
  business.address && line(business.address),
  business.phone && line(`전화 ${business.phone}`),
  bankAccount && line(`계좌 ${bankAccount}`, 'bold'),
  ...centeredLines(footer),
];

/** The slip of a sale, purchase or return, from describeDocument. */
export const documentSlip = paper =>
  slipOf(
    heading(paper),
    addressee(paper),
    items(paper),
    totals(paper),
    balances(paper),
    remarks(paper),
    closing(paper),
  );

/** The slip of a payment, from describePayment. */
export const paymentSlip = paper =>
  slipOf(
    heading(paper),
    addressee(paper),
    [pair(paper.totalLabel, `${formatNumber(paper.total)}원`, 'tall')],
    balances(paper),
    remarks(paper),
    closing(paper),
  );
