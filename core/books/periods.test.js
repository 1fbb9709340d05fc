import { PERIODS } from './periods.js';

test.each([
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['thisQuarter', '2027-06-15', '2027-04-01', '2027-06-15'],
  ['lastQuarter', '2027-01-08', '2026-10-01', '2026-12-31'],
])('%s, seen from %s, runs from %s to %s', (name, today, from, to) => {
  expect(PERIODS[name](today)).toEqual({ from, to });
});
