import { addMonths, monthOf } from '../days.js';

/** An invoice must be through Hometax by the 10th of the month after its date. */
export const filingDeadline = date => `${addMonths(monthOf(date), 1)}-10`;

/** The month that is being closed: last month until its deadline, then this one. */
export function monthToClose(today) {
  const lastMonth = addMonths(monthOf(today), -1);
  return today <= filingDeadline(lastMonth) ? lastMonth : monthOf(today);
}
