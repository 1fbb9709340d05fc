import { sumOf } from '../amounts.js';
import { monthOf } from '../days.js';
import { daysOf } from './periods.js';

const MOST_DAYS_SHOWN = 31;

/** Sales without VAT less their FIFO cost, and that as a percentage to one decimal. */
export function marginOf({ sales, cost }) {
  const margin = sales - cost;
  const rate = sales > 0 ? Math.round((margin / sales) * 1000) / 10 : null;
  return { sales, cost, margin, rate };
}

export const totalMarginOf = rows =>
  marginOf({ sales: sumOf(rows, 'sales'), cost: sumOf(rows, 'cost') });

/** Sales for every day of a short period, or every month of a long one. */
export function salesSeries(days, period) {
  const allDays = daysOf(period);
  const unit = allDays.length > MOST_DAYS_SHOWN ? 'month' : 'day';
  const keyOf = date => (unit === 'month' ? monthOf(date) : date);
  const sums = new Map(allDays.map(date => [keyOf(date), 0]));
  for (const { date, sales } of days) {
    sums.set(keyOf(date), sums.get(keyOf(date)) + sales);
  }
  return { unit, points: [...sums].map(([key, sales]) => ({ key, sales })) };
}
