import { toQty } from '../amounts.js';
import { priceLines } from './lines.js';

const line = (qty, unitPrice, taxType) => ({
  qty: toQty(qty),
  unitPrice,
  taxType,
});

test('1.15 kg at 1,290 comes to 1,484, where floating point gives 1,483', () => {
  expect(priceLines([line(1.15, 1290, 'exempt')]).total).toBe(1484);
});

test('supply and VAT are rounded line by line, and exempt lines have no VAT', () => {
  const { lines, total } = priceLines([
    line(1, 9030, 'exempt'),
    line(0.45, 254, 'taxable'),
    line(0.28, 687, 'taxable'),
  ]);

  expect(lines.map(({ supply, vat }) => [supply, vat])).toEqual([
    [9030, 0],
    [114, 11],
    [192, 19],
  ]);
  expect(total).toBe(9366);
});
