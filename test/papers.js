import { toQty } from '@dalguji/core/amounts.js';
import { priceLines } from '@dalguji/core/books/lines.js';
import { describeDocument } from '@dalguji/core/paper/describe.js';
import { html } from '@dalguji/core/paper/html.js';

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

export const BUYER = {
  name: '달빛분식',
  regNo: '9998100015',
  representative: '문달빛',
};

export const anInvoice = ({ lines = [aLine()], client, ...fields } = {}) => ({
  state: 'issued',
  date: '2027-01-08',
  supplyDate: '2027-01-08',
  parties: { business: SELLER, client: { ...BUYER, ...client } },
  ...priceLines(lines),
  ...fields,
});

/** What can be read on each A4 page, without its markup. */
export const wordsOnPages = pages =>
  pages.map(page =>
    String(html`${page}`)
      .replace(/(<[^>]*>|\s)+/g, ' ')
      .trim(),
  );
