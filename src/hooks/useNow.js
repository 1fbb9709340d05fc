import { useClock } from './useClock.js';

function thisMinute() {
  const time = new Date();
  time.setSeconds(0, 0);
  return time.toISOString();
}

/** The present as an ISO time, to the minute. */
export const useNow = () => useClock(thisMinute);
