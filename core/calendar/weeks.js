import { addDays, monthOf, monthRange, weekdayOf } from '../days.js';

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** A month as rows of seven from Sunday, with null for its neighbours' days. */
export function weeksOf(month) {
  const { from, to } = monthRange(month);
  const weeks = [];
  for (
    let sunday = addDays(from, -weekdayOf(from));
    sunday <= to;
    sunday = addDays(sunday, 7)
  ) {
    const days = WEEKDAYS.map(weekday => addDays(sunday, weekday));
    weeks.push(days.map(day => (monthOf(day) === month ? day : null)));
  }
  return weeks;
}
