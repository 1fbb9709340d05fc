// The columns of Hometax's bulk-issue sheet, each as [heading, text].
import { fromQty } from '../amounts.js';
import { cutTo } from '../paper/columns.js';
import { MAX_ITEMS } from './invoiceLines.js';
import { itemName, remarkOf } from './wording.js';

const MAX_EMAIL_BYTES = 40;

// Hometax's limits are in bytes, with Hangul counting two.
const within = (bytes, text) => cutTo((text ?? '').replace(/\s+/g, ' '), bytes);

// Half an address would send the invoice to a stranger.
const wholeEmail = email => (email?.length <= MAX_EMAIL_BYTES ? email : '');

const digits = number => String(number ?? '');

// An electronic invoice's quantity has two decimals at most. It is optional, so a
// weight to the gram is left out rather than rounded to one that is untrue.
const quantity = qty => (qty && qty % 10 === 0 ? digits(fromQty(qty)) : '');

const partyColumns = (role, party) => [
  [`${role} 등록번호`, party.regNo],
  [`${role} 종사업장번호`, ''],
  [`${role} 상호`, within(70, party.name)],
  [`${role} 성명`, within(30, party.representative)],
  [`${role} 사업장주소`, within(150, party.address)],
  [`${role} 업태`, within(40, party.businessType)],
  [`${role} 종목`, within(60, party.businessItem)],
];

const itemColumns = (item, number, { date, ifTaxable }) => [
  [`일자${number}`, item ? date.slice(8) : ''],
  [`품목${number}`, item ? within(100, itemName(item)) : ''],
  [`규격${number}`, within(60, item?.spec)],
  [`수량${number}`, quantity(item?.qty)],
  [`단가${number}`, digits(item?.unitPrice)],
  [`공급가액${number}`, digits(item?.supply)],
  ...ifTaxable([`세액${number}`, digits(item?.vat)]),
  [`품목비고${number}`, ''],
];

/** One part of an invoice: 59 columns for a 세금계산서, 54 for a 계산서. */
export function hometaxColumns(invoice, part) {
  const { date, parties } = invoice;
  const isTaxable = part.taxType === 'taxable';
  const ifTaxable = column => (isTaxable ? [column] : []);
  const items = Array.from({ length: MAX_ITEMS }, (_, index) =>
    itemColumns(part.items[index], index + 1, { date, ifTaxable }),
  );
  return [
    ['전자(세금)계산서 종류', isTaxable ? '01' : '05'],
    ['작성일자', date.replace(/-/g, '')],
    ...partyColumns('공급자', parties.business),
    ['공급자 이메일', wholeEmail(parties.business.email)],
    ...partyColumns('공급받는자', parties.client),
    ['공급받는자 이메일1', wholeEmail(parties.client.email)],
    ['공급받는자 이메일2', ''],
    ['공급가액 합계', digits(part.supply)],
    ...ifTaxable(['세액 합계', digits(part.vat)]),
    ['비고', within(150, remarkOf(invoice))],
    ...items.flat(),
    ['현금', ''],
    ['수표', ''],
    ['어음', ''],
    ['외상미수금', ''],
    ['영수(01), 청구(02)', invoice.paid ? '01' : '02'],
  ];
}
