import { useState } from 'react';
import { changeableOrders } from '../../db/queries/orders.js';
import { useQuery } from '../../hooks/useQuery.js';

const selectable = (db, { isOn, filter }) =>
  isOn ? changeableOrders(db, filter) : [];

/** The ticked orders of a list. One that the filter no longer shows is not acted on. */
export function useOrderSelection(filter) {
  const [ids, setIds] = useState(null);
  const isOn = ids !== null;
  const { data: listed = [] } = useQuery(selectable, { isOn, filter });
  const has = id => isOn && ids.includes(id);
  const orders = listed.filter(order => has(order.id));

  return {
    isOn,
    orders,
    has,
    hasAll: orders.length > 0 && orders.length === listed.length,
    start: () => setIds([]),
    stop: () => setIds(null),
    toggle: id =>
      setIds(
        has(id) ? ids.filter(other => other !== id) : [...(ids ?? []), id],
      ),
    setAll: isChecked => setIds(isChecked ? listed.map(order => order.id) : []),
  };
}
