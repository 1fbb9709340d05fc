import {
  addDays,
  addMonths,
  daysBetween,
  monthOf,
  monthRange,
} from '../days.js';

function quarterStartOf(day) {
  const month = monthOf(day);
  return addMonths(month, -((Number(month.slice(5)) - 1) % 3));
}

const monthsFrom = (first, count) => ({
  from: monthRange(first).from,
  to: monthRange(addMonths(first, count - 1)).to,
});

/** The periods that a list or report offers, each as a function of today. */
export const PERIODS = {
  today: today => ({ from: today, to: today }),
  last30Days: today => ({ from: addDays(today, -29), to: today }),
  thisMonth: today => ({ from: `${monthOf(today)}-01`, to: today }),
  lastMonth: today => monthsFrom(addMonths(monthOf(today), -1), 1),
  thisQuarter: today => ({ from: `${quarterStartOf(today)}-01`, to: today }),
  lastQuarter: today => monthsFrom(addMonths(quarterStartOf(today), -3), 3),
  thisYear: today => ({ from: `${today.slice(0, 4)}-01-01`, to: today }),
};

export const daysOf = ({ from, to }) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) =>
    addDays(from, index),
  );
