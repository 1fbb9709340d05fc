export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The ISO time that lies `ms` after the clock's now. */
export const timeIn = (clock, ms) =>
  new Date(clock.now().getTime() + ms).toISOString();

export const timeNow = clock => clock.now().toISOString();
