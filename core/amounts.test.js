import { amountOf, formatNumber, formatQty, toQty, vatOn } from './amounts.js';

test('half a won rounds up, where floating point would round it down', () => {
  expect(amountOf(toQty(1.15), 1290)).toBe(1484);
});

test('a return rounds to the same size as its sale', () => {
  expect(amountOf(toQty(-1.15), 1290)).toBe(-1484);
});

test('a very large line is still right to the won', () => {
  expect(amountOf(999_999_999, 999_999_501)).toBe(999_999_500_000_000);
});

test('an amount too small to count is zero, not minus zero', () => {
  expect(vatOn(-4, 'taxable')).toBe(0);
});

test('VAT is a tenth of the supply, rounded', () => {
  expect(vatOn(115, 'taxable')).toBe(12);
});

test('exempt goods carry no VAT', () => {
  expect(vatOn(9030, 'exempt')).toBe(0);
});

test.each([
  [999, '999'],
  [-1000, '-1,000'],
  [18240900, '18,240,900'],
])('%d is written %s', (number, text) => {
  expect(formatNumber(number)).toBe(text);
});

test('a quantity shows only the decimals it has', () => {
  expect(formatQty(1_200_500)).toBe('1,200.5');
});
