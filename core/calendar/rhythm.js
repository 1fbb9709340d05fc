import { addDays, daysBetween, weekdayOf } from '../days.js';
import { WEEKDAYS } from './weeks.js';

/** A rhythm is read from this many of a client's latest order days. */
export const RHYTHM_DAYS = 16;

/** Fewer order days than this are no rhythm yet. */
export const MIN_RHYTHM_DAYS = 4;

/** Nobody is late until this many of its average intervals have passed. */
export const PATIENCE = 1.125;

/** A client who is later than this has left, and is no longer listed as late. */
export const MAX_DAYS_LATE = 60;

/** The weekdays that had an order at least half of the times that they came round. */
function usualWeekdaysOf(days) {
  const span = daysBetween(days[0], days[days.length - 1]);
  const weekdays = days.map(weekdayOf);
  const usual = WEEKDAYS.filter(weekday => {
    const firstOffset = (weekday - weekdays[0] + 7) % 7;
    const chances = Math.floor((span - firstOffset) / 7) + 1;
    const orders = weekdays.filter(other => other === weekday).length;
    return orders >= 2 && orders >= chances / 2;
  });
  const onUsualDays = weekdays.filter(weekday => usual.includes(weekday));
  return onUsualDays.length >= 0.7 * days.length ? usual : [];
}

function expectedAfter(lastDay, sortedGaps, usualWeekdays) {
  if (usualWeekdays.length === 0) {
    return addDays(lastDay, sortedGaps[Math.floor(sortedGaps.length / 2)]);
  }
  return WEEKDAYS.map(more => addDays(lastDay, sortedGaps[0] + more)).find(
    day => usualWeekdays.includes(weekdayOf(day)),
  );
}

/**
 * How a client orders, from the days of its latest orders: {lastDay, averageDays,
 * usualWeekdays, expectedDay, daysLate}. What too few days cannot tell is null.
 */
export function rhythmOf(orderDays, today) {
  const days = [...orderDays].sort();
  const lastDay = days[days.length - 1] ?? null;
  const gaps = days
    .slice(1)
    .map((day, index) => daysBetween(days[index], day))
    .sort((a, b) => a - b);
  const averageDays =
    gaps.length > 0 ? daysBetween(days[0], lastDay) / gaps.length : null;
  if (days.length < MIN_RHYTHM_DAYS) {
    return {
      lastDay,
      averageDays,
      usualWeekdays: [],
      expectedDay: null,
      daysLate: 0,
    };
  }

  const usualWeekdays = usualWeekdaysOf(days);
  const expectedDay = expectedAfter(lastDay, gaps, usualWeekdays);
  const daysOver = daysBetween(expectedDay, today);
  const isLate =
    daysOver > 0 && daysBetween(lastDay, today) > PATIENCE * averageDays;
  return {
    lastDay,
    averageDays,
    usualWeekdays,
    expectedDay,
    daysLate: isLate ? daysOver : 0,
  };
}
