import { readNumber, readWon } from './numbers.js';

test.each([
  ['1,200', 1200, ''],
  ['２４', 24, ''],
  ['1.5', 1.5, ''],
  ['1.125', 1.125, ''],
  ['12.0', 12, ''],
  ['1.2E+03', 1200, ''],
  ['3개', 3, '개'],
  ['3 EA', 3, 'ea'],
  ['3 B/X', 3, 'b/x'],
  ['x3', 3, ''],
  ['2(박스)', 2, '박스'],
  ['1.5㎏', 1.5, 'kg'],
])('%s is read as %d %s', (text, number, unit) => {
  expect(readNumber({ text })).toEqual({ number, unit });
});

test.each([
  '많이',
  '1,5',
  '0,500',
  '2~3',
  '10+1',
  '약 5',
  '1/2',
  '1 200',
  '10²',
  'NaN',
  '1.2.3',
])('%s is not a number', text => {
  expect(() => readNumber({ text })).toThrow('imports.notANumber');
});

test('1.200 typed by hand could be 1,200', () => {
  expect(() => readNumber({ text: '1.200' })).toThrow(
    'imports.numberAmbiguous',
  );
});

test('1.200 in a column of three decimals is 1.2', () => {
  expect(readNumber({ text: '1.200' }, { fixedDecimals: true }).number).toBe(
    1.2,
  );
});

test.each([
  ['₩52,000', 52_000],
  ['\\52,000', 52_000],
  ['52,000원', 52_000],
  ['52,000.-', 52_000],
  ['5.2만원', 52_000],
  ['(3,000)', -3000],
  ['△3,000', -3000],
  ['-₩3,000', -3000],
  ['909.09', 909],
])('%s is %d won', (text, won) => {
  expect(readWon({ text })).toBe(won);
});

test('12.345 won is not rounded down to 12', () => {
  expect(() => readWon({ text: '12.345' })).toThrow('imports.numberAmbiguous');
});
