// The business day is Seoul's, wherever the phone or the server is. Korea keeps
// no summer time, so a fixed offset is exact and needs no time-zone data.
const SEOUL_OFFSET_MS = 9 * 60 * 60 * 1000;
const DAY_MS = 24 * 60 * 60 * 1000;

const inSeoul = time =>
  new Date(new Date(time).getTime() + SEOUL_OFFSET_MS).toISOString();

/** The day in Seoul, as '2027-01-08', of a Date, an ISO string or milliseconds. */
export const dayOf = time => inSeoul(time).slice(0, 10);

/** What a clock in Seoul shows at that time, as '08:27'. */
export const clockOf = time => inSeoul(time).slice(11, 16);

/** The ISO time at which a clock in Seoul shows `clock` on `day`. */
export const timeAt = (day, clock) =>
  new Date(`${day}T${clock}:00.000+09:00`).toISOString();

export const addDays = (day, count) => dayOf(Date.parse(day) + count * DAY_MS);

export const daysBetween = (from, to) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** 0 for Sunday to 6 for Saturday. */
export const weekdayOf = day => new Date(day).getUTCDay();

export const monthOf = day => day.slice(0, 7);

/** The month, as '2027-01', that is `count` after `month`. */
export function addMonths(month, count) {
  const [year, number] = month.split('-').map(Number);
  return monthOf(dayOf(Date.UTC(year, number - 1 + count)));
}

/** A month's first and last day. */
export const monthRange = month => ({
  from: `${month}-01`,
  to: addDays(`${addMonths(month, 1)}-01`, -1),
});

/** Whether the text names a day that exists, which '2027-02-30' does not. */
export const isDay = text =>
  /^\d{4}-\d{2}-\d{2}$/.test(text) &&
  !Number.isNaN(Date.parse(text)) &&
  dayOf(text) === text;

/** The first of some days, or of some times. */
export const earliest = days => days.reduce((a, b) => (a < b ? a : b));

export const latest = days => days.reduce((a, b) => (a > b ? a : b));
