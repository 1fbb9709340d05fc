import { filingDeadline, monthToClose } from './deadline.js';

test("December's invoices are due on the 10th of January", () => {
  expect(filingDeadline('2026-12-31')).toBe('2027-01-10');
});

test('month end offers last month until its deadline has passed', () => {
  expect(['2027-01-10', '2027-01-11'].map(monthToClose)).toEqual([
    '2026-12',
    '2027-01',
  ]);
});
