import {
  addDays,
  addMonths,
  clockOf,
  dayOf,
  daysBetween,
  isDay,
  monthRange,
  timeAt,
  weekdayOf,
} from './days.js';

test('early morning in Seoul is already the next day', () => {
  expect(dayOf('2027-06-30T20:30:00.000Z')).toBe('2027-07-01');
});

test('clock times are those of Seoul', () => {
  expect(clockOf('2027-06-30T20:30:00.000Z')).toBe('05:30');
});

test('a day and a clock time in Seoul name one moment', () => {
  expect(timeAt('2027-07-01', '05:30')).toBe('2027-06-30T20:30:00.000Z');
});

test('adding days crosses the end of a year', () => {
  expect(addDays('2026-12-30', 3)).toBe('2027-01-02');
});

test('the month before January is last December', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

test('days between two dates leave out the first', () => {
  expect(daysBetween('2027-01-01', '2027-01-31')).toBe(30);
});

test('February of a leap year ends on the 29th', () => {
  expect(monthRange('2028-02').to).toBe('2028-02-29');
});

test('weekdays count from Sunday', () => {
  expect(weekdayOf('2027-01-08')).toBe(5);
});

test.each(['2027-02-30', '2027-13-01', '2027-1-8', ''])(
  '"%s" is not a day',
  text => {
    expect(isDay(text)).toBe(false);
  },
);
