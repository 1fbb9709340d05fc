import { PERIODS, vatPeriodOf } from './periods.js';

test.each([
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['thisQuarter', '2027-06-15', '2027-04-01', '2027-06-15'],
  ['lastQuarter', '2027-01-08', '2026-10-01', '2026-12-31'],
  ['lastHalf', '2027-01-08', '2026-07-01', '2026-12-31'],
])('%s, seen from %s, runs from %s to %s', (name, today, from, to) => {
  expect(PERIODS[name](today)).toEqual({ from, to });
});

test.each([
  ['a sole trader', '2027-01-25', 'lastHalf', '1010112345'],
  ['a sole trader', '2027-01-26', 'thisHalf', '1010112345'],
  ['a sole trader', '2027-04-10', 'thisHalf', '1010112345'],
  ['a corporation', '2027-04-10', 'lastQuarter', '1018112345'],
])('the next VAT return of %s, on %s, is for %s', (_, today, name, regNo) => {
  expect(vatPeriodOf({ regNo }, today)).toBe(name);
});
