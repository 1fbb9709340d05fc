import { clockOf, dayOf } from '../days.js';

/** 'dalguji-2027-01-08-0927.json', by the clock in Seoul. */
export const backupFileName = time =>
  `dalguji-${dayOf(time)}-${clockOf(time).replace(':', '')}.json`;
