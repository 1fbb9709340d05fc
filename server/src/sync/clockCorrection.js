import { MINUTE_MS } from '../durations.js';

/**
 * Gives `correctTime(time)`, which turns a phone's time into the server's. Whole
 * minutes only, so that the time a request takes does not reorder its work.
 */
export function clockCorrection(now, sentAt) {
  const behindMs = sentAt ? Date.parse(now) - Date.parse(sentAt) : 0;
  const shiftMs = Math.round(behindMs / MINUTE_MS) * MINUTE_MS;
  return time => {
    const shifted = Date.parse(time) + shiftMs;
    // The clock may have been set anew since, but nothing is done after it arrives.
    const possible = Math.max(0, Math.min(shifted, Date.parse(now)));
    return new Date(possible).toISOString();
  };
}
