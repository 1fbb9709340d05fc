import { hoursByPerson, minutesWorked } from './hours.js';

function totalOf(...shifts) {
  const entries = shifts.map(([date, startTime, endTime]) => ({
    userId: 'driver',
    date,
    startTime,
    endTime,
  }));
  return hoursByPerson(entries)[0].minutes;
}

test('a day from 07:30 to 16:10 is 520 minutes', () => {
  expect(minutesWorked({ startTime: '07:30', endTime: '16:10' })).toBe(520);
});

test('a night from 22:00 to 06:00 is eight hours', () => {
  expect(minutesWorked({ startTime: '22:00', endTime: '06:00' })).toBe(480);
});

test('a shift that has not ended counts for nothing yet', () => {
  expect(minutesWorked({ startTime: '07:30', endTime: null })).toBe(0);
});

test("a round's entry inside the day's own adds no hours", () => {
  expect(
    totalOf(['2027-01-08', '08:00', '14:00'], ['2027-01-08', '07:00', '16:00']),
  ).toBe(9 * 60);
});

test('the hour that a night shares with the next morning counts once', () => {
  expect(
    totalOf(['2027-01-09', '05:00', '09:00'], ['2027-01-08', '22:00', '06:00']),
  ).toBe(11 * 60);
});
