import { DayStrip } from '../../components/index.js';
import { orderCountsAround } from '../../db/queries/orders.js';
import { useQuery } from '../../hooks/useQuery.js';

/** The week's days, each with its number of orders. */
export function OrderDays({ date, onChange }) {
  const { data: counts } = useQuery(orderCountsAround, { date });
  return <DayStrip value={date} counts={counts} onChange={onChange} />;
}
