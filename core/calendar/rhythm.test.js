import { addDays } from '../days.js';
import { rhythmOf } from './rhythm.js';

const A_MONDAY = '2026-12-07';
const day = offset => addDays(A_MONDAY, offset);
const rhythm = (offsets, today) => rhythmOf(offsets.map(day), day(today));

const MONDAYS_AND_THURSDAYS = [0, 3, 7, 10, 14, 17, 21];

test('a client who orders on Mondays and Thursdays is next expected on Thursday', () => {
  expect(rhythm(MONDAYS_AND_THURSDAYS, 22)).toEqual({
    lastDay: day(21),
    averageDays: 3.5,
    usualWeekdays: [1, 4],
    expectedDay: day(24),
    daysLate: 0,
  });
});

test('a client is late the day after missing a usual weekday', () => {
  const lateness = [24, 25].map(
    today => rhythm(MONDAYS_AND_THURSDAYS, today).daysLate,
  );

  expect(lateness).toEqual([0, 1]);
});

test('a client who is closed at weekends is not late on Monday', () => {
  expect(rhythm([0, 1, 2, 3, 4, 7, 8, 9, 10, 11], 14).daysLate).toBe(0);
});

test('a client who orders every other Monday is not expected on the one between', () => {
  expect(rhythm([0, 14, 28, 42], 50).expectedDay).toBe(day(56));
});

test('one extra order does not become a usual weekday', () => {
  expect(rhythm([0, 7, 9, 14, 21], 22).usualWeekdays).toEqual([1]);
});

test('one long holiday does not put off the next expected order', () => {
  expect(rhythm([0, 10, 20, 60, 71, 81], 82).expectedDay).toBe(day(91));
});

test('a client with an order still to come is not late', () => {
  expect(rhythm([...MONDAYS_AND_THURSDAYS, 35], 30).daysLate).toBe(0);
});

test('three orders give an interval but no expectation', () => {
  expect(rhythm([0, 7, 14], 60)).toMatchObject({
    averageDays: 7,
    expectedDay: null,
    daysLate: 0,
  });
});
