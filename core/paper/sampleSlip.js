import { ONE } from '../amounts.js';
import { priceLines } from '../books/lines.js';
import { describeDocument } from './describe.js';
import { documentSlip } from './receiptSlips.js';

const LINES = [
  { name: '식용유 18L', qty: 2 * ONE, unitPrice: 42_000, taxType: 'taxable' },
  { name: '양파 15kg', qty: ONE, unitPrice: 23_000, taxType: 'exempt' },
];

/** A made-up sale on the business's own receipt, to preview its settings. */
export function sampleSlip(business, today) {
  const sale = {
    ...priceLines(LINES),
    kind: 'sale',
    number: '(보기)',
    date: today,
    parties: { business, client: { name: '거래처' } },
    previousBalance: 50_000,
    paidAmount: 100_000,
    paidMethod: 'cash',
  };
  return documentSlip(describeDocument(sale, business));
}
