import { recordOrderEvents } from '../orders/events.js';

const STATE_AFTER = {
  assigned: 'assigned',
  unassigned: 'confirmed',
  failed: 'confirmed',
  delivered: 'delivered',
};

/** Moves orders to the state that follows an event, and notes it in their history. */
export async function markOrders(context, orderIds, kind, detail) {
  await context.store.update(
    'orders',
    orderIds.map(id => ({ id, state: STATE_AFTER[kind] })),
  );
  await recordOrderEvents(
    context,
    orderIds.map(orderId => ({ orderId, kind, detail })),
  );
}
