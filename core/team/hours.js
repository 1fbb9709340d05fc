import { daysBetween } from '../days.js';

const DAY_MINUTES = 24 * 60;

function minutesOf(clock) {
  const [hours, minutes] = clock.split(':').map(Number);
  return hours * 60 + minutes;
}

/** An end before the start is on the next day: market shifts cross midnight. */
export function minutesWorked({ startTime, endTime }) {
  if (!endTime) {
    return 0;
  }
  return (
    (minutesOf(endTime) - minutesOf(startTime) + DAY_MINUTES) % DAY_MINUTES
  );
}

/** A minute that two entries cover, say a whole day's and a round's, counts once. */
function minutesCovered(entries) {
  const shifts = entries
    .map(entry => {
      const midnight = daysBetween(entries[0].date, entry.date) * DAY_MINUTES;
      const start = midnight + minutesOf(entry.startTime);
      return { start, end: start + minutesWorked(entry) };
    })
    .sort((a, b) => a.start - b.start);

  let minutes = 0;
  let countedUntil = -Infinity;
  for (const { start, end } of shifts) {
    if (end > countedUntil) {
      minutes += end - Math.max(start, countedUntil);
      countedUntil = end;
    }
  }
  return minutes;
}

/** Each person's `{userId, displayName, days, minutes}`, the longest hours first. */
export function hoursByPerson(entries) {
  const userIds = [...new Set(entries.map(entry => entry.userId))];
  return userIds
    .map(userId => {
      const own = entries.filter(entry => entry.userId === userId);
      return {
        userId,
        displayName: own[0].displayName,
        days: new Set(own.map(entry => entry.date)).size,
        minutes: minutesCovered(own),
      };
    })
    .sort((a, b) => b.minutes - a.minutes);
}
