import { toQty } from '@dalguji/core/amounts.js';
import { priceLines } from '@dalguji/core/books/lines.js';
import { describeDocument } from '@dalguji/core/paper/describe.js';

export const SELLER = {
  name: '한빛식자재',
  regNo: '1168200276',
  representative: '한대표',
  address: '가람시 중구 시장로 12',
};

export const aLine = ({ qty = 1, ...fields } = {}) => ({
  name: '쌀 20kg',
  unit: '포',
  qty: toQty(qty),
  unitPrice: 1000,
  taxType: 'taxable',
  ...fields,
});

export const manyLines = count =>
  Array.from({ length: count }, (_, index) =>
    aLine({ name: `냉동만두 ${index + 1}호`, qty: 12, unitPrice: 23_500 }),
  );

/** The description of a posted sale, or of whatever `fields` make of it. */
export function aPaper({
  lines = [aLine()],
  business,
  reprint,
  ...fields
} = {}) {
  const seller = { ...SELLER, ...business };
  const document = {
    kind: 'sale',
    status: 'posted',
    number: '20270108-002',
    date: '2027-01-08',
    parties: { business: seller, client: { name: '달빛분식' } },
    previousBalance: 0,
    ...priceLines(lines),
    ...fields,
  };
  return describeDocument(document, seller, { reprint });
}
