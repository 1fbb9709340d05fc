import { Problem } from '@dalguji/core/Problem.js';
import {
  formatAgo,
  formatDay,
  formatDuration,
  formatQuantity,
  formatWon,
  formatWonShort,
} from './format.js';
import { i18n } from './index.js';
import { problemText } from './problemText.js';

const inBoth = write =>
  ['en', 'ko'].map(language => {
    i18n.changeLanguage(language);
    return write();
  });

test('won are written as each language writes them', () => {
  expect(inBoth(() => formatWon(1234500))).toEqual([
    '₩1,234,500',
    '1,234,500원',
  ]);
});

test('a negative sum has its sign in front', () => {
  expect(inBoth(() => formatWon(-1484))).toEqual(['−₩1,484', '−1,484원']);
});

test('large sums are rounded to millions in English and to 만 in Korean', () => {
  expect(inBoth(() => formatWonShort(11_304_000))).toEqual([
    '₩11.3M',
    '1,130만',
  ]);
});

test('a quantity keeps its fraction', () => {
  expect(inBoth(() => formatQuantity(1150, 'kg'))).toEqual([
    '1.15 kg',
    '1.15kg',
  ]);
});

test('a day is given with its weekday', () => {
  expect(inBoth(() => formatDay('2027-01-08'))).toEqual([
    'Fri 8 Jan',
    '1월 8일 (금)',
  ]);
});

test('a drive of almost an hour is an hour, not sixty minutes', () => {
  expect(inBoth(() => formatDuration(3590))).toEqual(['1 h', '1시간']);
});

test('what happened yesterday is told by the day and clock of Seoul', () => {
  const now = Date.parse('2027-01-08T03:00:00Z');
  expect(inBoth(() => formatAgo('2027-01-06T23:30:00Z', now))).toEqual([
    'Thu 7 Jan 08:30',
    '1월 7일 (목) 08:30',
  ]);
});

test('a problem is told with its details', () => {
  i18n.changeLanguage('en');
  const problem = new Problem('common.cannotCall', { phone: '02-123-4567' });
  expect(problemText(problem)).toBe(
    'This phone cannot make calls. The number is 02-123-4567.',
  );
});

test("a bug's own message is never shown", () => {
  i18n.changeLanguage('en');
  expect(problemText(new TypeError('row is undefined'))).toBe(
    'That did not work. Try again in a moment.',
  );
});

test('a name that looks like a placeholder stays as it was typed', () => {
  i18n.changeLanguage('en');
  const name = '$t(common.save) {{x}} $& <b>';
  expect(i18n.t('clients.deleteTitle', { name })).toBe(`Delete ${name}?`);
});
