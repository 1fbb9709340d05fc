import { weeksOf } from './weeks.js';

test('a month that starts on a Friday has five empty places first', () => {
  expect(weeksOf('2027-01')[0].indexOf('2027-01-01')).toBe(5);
});

test.each([
  ['2026-02', 4],
  ['2027-02', 5],
  ['2027-01', 6],
])('%s takes %d rows', (month, rows) => {
  expect(weeksOf(month)).toHaveLength(rows);
});
