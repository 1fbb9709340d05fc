/**
 * Every world begins on the same Friday morning, so no flow or screenshot depends
 * on the hour, the weekday or the end of the month at which it is run.
 */
export const WORLD_START = '2027-01-07T23:45:00.000Z';

export const aheadMsForNewWorld = () => Date.parse(WORLD_START) - Date.now();

export const clockAheadBy = aheadMs => ({
  now: () => new Date(Date.now() + aheadMs),
});

/**
 * Runs in the page. Playwright's own clock also replaces the timers, and then
 * swallows the errors that are thrown in them.
 */
export function moveDateAhead(aheadMs) {
  const realNow = Date.now;
  Date.now = () => realNow() + aheadMs;
  window.Date = new Proxy(Date, {
    construct: (RealDate, args) =>
      new RealDate(...(args.length > 0 ? args : [Date.now()])),
  });
}
