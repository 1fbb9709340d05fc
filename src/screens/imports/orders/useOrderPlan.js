import { earliest } from '@dalguji/core/days.js';
import { groupOrders } from '@dalguji/core/imports/orders/groupOrders.js';
import { MAX_FILE_NAME_LENGTH } from '@dalguji/core/imports/orders/importOrders.js';
import { planOrders } from '@dalguji/core/imports/orders/planOrders.js';
import { useMemo, useState } from 'react';
import { newId } from '../../../db/newId.js';
import { ordersAlreadyThere } from '../../../db/queries/imports.js';
import { usePerform } from '../../../hooks/usePerform.js';
import { useQuery } from '../../../hooks/useQuery.js';

const fileNameOf = ({ files }) =>
  files
    .filter(file => file.state === 'read')
    .map(file => file.name)
    .join(', ')
    .slice(0, MAX_FILE_NAME_LENGTH);

const isReplacing = order => order.earlier.some(other => other.isReplaced);

/** A preview's orders beside those that are there already, and what the user says of them. */
export function useOrderPlan(preview) {
  const perform = usePerform();
  const [answers, setAnswers] = useState({});
  const sheetOrders = useMemo(() => groupOrders(preview), [preview]);
  const { data: existing, loading } = useQuery(ordersAlreadyThere, {
    clientDays: sheetOrders.map(order => [order.clientId, order.deliveryDate]),
  });
  const { items, orders } = useMemo(
    () => planOrders(existing ? sheetOrders : [], existing ?? [], answers),
    [sheetOrders, existing, answers],
  );
  const standing = (...names) =>
    items.filter(item => names.includes(item.standing));
  const replacingCount = orders.filter(isReplacing).length;

  const answer = (answered, changes) =>
    setAnswers(known => ({
      ...known,
      ...Object.fromEntries(
        answered.map(({ key }) => [key, { ...known[key], ...changes }]),
      ),
    }));

  async function save() {
    const record = { id: newId(), fileName: fileNameOf(preview) };
    await perform('importOrders', {
      ...record,
      orders: orders.map(order => ({ ...order, id: newId() })),
    });
    return {
      replacingCount,
      firstDay: earliest(orders.map(order => order.deliveryDate)),
      undoable: {
        ...record,
        orderCount: orders.length,
        hasReplaced: replacingCount > 0,
      },
    };
  }

  return {
    loading,
    fresh: standing('new'),
    changed: standing('changed', 'cancelled'),
    repeated: standing('repeated'),
    count: orders.length,
    replacingCount,
    undecidedCount: items.filter(item => !item.choice).length,
    incompleteCount: items.filter(
      item => item.isIncomplete && item.choice !== 'skip',
    ).length,
    answer,
    save,
  };
}
