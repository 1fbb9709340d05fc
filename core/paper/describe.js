// What a document says, worked out once for the screen, the printer and the PDF.
// Paper is for Korean clients, so it is in Korean whatever the phone's language.
import { sumOf } from '../amounts.js';
import { clockOf, dayOf } from '../days.js';

export const METHOD_NAMES = { cash: '현금', transfer: '이체', card: '카드' };

const KINDS = {
  sale: { title: '영수증', formTitle: '거래명세서', isSelling: true },
  saleReturn: {
    title: '반품 영수증',
    formTitle: '반품명세서',
    isSelling: true,
  },
  purchase: { title: '매입전표', formTitle: '매입전표', isSelling: false },
  purchaseReturn: {
    title: '매입반품전표',
    formTitle: '매입반품전표',
    isSelling: false,
  },
};

const numberOf = document =>
  document.number ?? document.provisionalNumber ?? '';

/** The time of day, unless the record was entered on another day than its own. */
const clockFor = ({ at, date }) =>
  at && dayOf(at) === date ? clockOf(at) : null;

/** [label, won] rows from the balance before to the balance after. */
function balanceRows({ previous, added, paid, method, isSelling }) {
  const verb = isSelling ? '입금' : '지급';
  const label = paid ? `${verb}(${METHOD_NAMES[method]})` : `${verb}액`;
  if (previous === null) {
    return paid ? [[label, paid]] : [];
  }
  const advance = isSelling ? '선수금' : '선급금';
  const balance = (name, won) => [won < 0 ? `${name}(${advance})` : name, won];
  return [
    balance('전잔액', previous),
    [label, paid],
    balance('현잔액', previous + added - paid),
  ];
}

// The greeting and the account to pay into are for customers, and are today's.
const wordsToCustomer = business => ({
  header: business.receiptHeader,
  footer: business.receiptFooter,
  bankAccount: business.bankAccount,
});

/**
 * Every figure comes from the stored document, so a reprint matches the first.
 * `replaces` is the voided document that it is a corrected copy of.
 */
export function describeDocument(
  document,
  business,
  { reprint = false, replaces } = {},
) {
  const kind = KINDS[document.kind];
  const supplyOf = taxType =>
    sumOf(
      document.lines.filter(line => line.taxType === taxType),
      'supply',
    );
  return {
    ...kind,
    ...(kind.isSelling && wordsToCustomer(business)),
    marks: [
      document.status === 'voided' && '취소된 전표',
      document.status === 'draft' && '작성 중',
      replaces && `${numberOf(replaces)} 정정`,
      reprint && '재발행',
    ].filter(Boolean),
    number: numberOf(document),
    formerNumber: document.number ? document.provisionalNumber : null,
    date: document.date,
    clock: clockFor(document),
    business: document.parties.business,
    client: document.parties.client,
    lines: document.lines,
    taxable: supplyOf('taxable'),
    exempt: supplyOf('exempt'),
    supply: document.supplyTotal,
    vat: document.vatTotal,
    total: document.total,
    balance: balanceRows({
      previous: document.previousBalance ?? null,
      added: document.total,
      paid: document.paidAmount ?? 0,
      method: document.paidMethod,
      isSelling: kind.isSelling,
    }),
    note: document.note,
    signature: document.signature,
  };
}

export function describePayment(
  payment,
  { business, client },
  { reprint = false, reversed = false } = {},
) {
  const isSelling = payment.direction === 'receivable';
  return {
    title: isSelling ? '입금표' : '지급확인서',
    isSelling,
    ...(isSelling && wordsToCustomer(business)),
    marks: [
      (reversed || payment.reversesId) && '취소',
      reprint && '재발행',
    ].filter(Boolean),
    number: '',
    date: payment.date,
    clock: clockFor(payment),
    business,
    client,
    totalLabel: isSelling ? '받은 금액' : '지급 금액',
    total: payment.amount,
    balance: balanceRows({
      previous: payment.previousBalance ?? null,
      added: 0,
      paid: payment.amount,
      method: payment.method,
      isSelling,
    }),
    note: payment.note,
  };
}
