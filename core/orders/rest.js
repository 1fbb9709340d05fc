// The rest of an order is what its delivery fell short of it.
import { Problem } from '../Problem.js';
import { linesBeyond, mergeLines } from './lines.js';

export const restLinesOf = (order, sale) =>
  linesBeyond(mergeLines(sale.lines), order.lines);

/** The order that stands for an order's rest, or null. */
export async function restOrderOf(store, { restOrderId }) {
  const rest = restOrderId && (await store.get('orders', restOrderId));
  return rest && rest.state !== 'cancelled' ? rest : null;
}

async function closeShortFlags({ store, user }, orderId) {
  const flags = await store.find('attention', {
    state: 'open',
    refId: orderId,
    code: 'round.deliveredShort',
  });
  await store.update(
    'attention',
    flags.map(({ id }) => ({ id, state: 'dismissed', resolvedBy: user.id })),
  );
}

/** Links an order to its `rest`, unless a restore took it away or the client was changed. */
export async function markRestOrdered(context, orderId, rest) {
  const { store } = context;
  const order = await store.get('orders', orderId);
  if (order?.clientId !== rest.clientId) {
    return;
  }
  if (await restOrderOf(store, order)) {
    throw new Problem('orders.restAlreadyOrdered');
  }
  await store.update('orders', [{ id: orderId, restOrderId: rest.id }]);
  await closeShortFlags(context, orderId);
}
