import {
  addDays,
  addMonths,
  daysBetween,
  monthOf,
  monthRange,
} from '../days.js';
import { isCorporation } from '../regNo.js';

const [MONTH, QUARTER, HALF, YEAR] = [1, 3, 6, 12];

const DAYS_TO_FILE_VAT = 25;

/** The first month of the part of the year, `months` long, that a day is in. */
function firstMonthOf(day, months) {
  const month = monthOf(day);
  return addMonths(month, -((Number(month.slice(5)) - 1) % months));
}

const current = months => today => ({
  from: `${firstMonthOf(today, months)}-01`,
  to: today,
});

const previous = months => today => {
  const first = firstMonthOf(today, months);
  return {
    from: `${addMonths(first, -months)}-01`,
    to: monthRange(addMonths(first, -1)).to,
  };
};

/** The periods that a list or report offers, each as a function of today. */
export const PERIODS = {
  today: today => ({ from: today, to: today }),
  last30Days: today => ({ from: addDays(today, -29), to: today }),
  thisMonth: current(MONTH),
  lastMonth: previous(MONTH),
  thisQuarter: current(QUARTER),
  lastQuarter: previous(QUARTER),
  thisHalf: current(HALF),
  lastHalf: previous(HALF),
  thisYear: current(YEAR),
};

/**
 * The name of the period of a business's next VAT return. A corporation files for
 * each quarter and anyone else for each half year, by the 25th of the month after.
 */
export function vatPeriodOf({ regNo }, today) {
  const [running, ended] = isCorporation(regNo)
    ? ['thisQuarter', 'lastQuarter']
    : ['thisHalf', 'lastHalf'];
  const sinceEnd = daysBetween(PERIODS[ended](today).to, today);
  return sinceEnd <= DAYS_TO_FILE_VAT ? ended : running;
}

export const daysOf = ({ from, to }) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) =>
    addDays(from, index),
  );
