import { z } from 'zod';
import { ONE } from '../amounts.js';
import { resultOf } from '../books/documents.js';
import { recordSale, saleFields } from '../books/sales.js';
import * as field from '../fields.js';
import { areSameLines } from '../orders/lines.js';
import { restLinesOf } from '../orders/rest.js';
import { Problem } from '../Problem.js';
import { EVERYONE } from '../roles.js';
import { markOrders } from './orderStates.js';
import { markUnderWay, ownStop } from './rounds.js';
import { takeSecondReport } from './secondReport.js';
import { isPending, isRemoved, removeStopsOf } from './stops.js';

/** What the office should hear about a delivery that it did not expect. */
export function surpriseIn(stop, order) {
  if (order.state === 'delivered') {
    return 'round.deliveredTwice';
  }
  if (order.state === 'cancelled' || order.deleted) {
    return 'round.deliveredCancelled';
  }
  const isOnAnotherList = order.state === 'assigned' && !isPending(stop);
  return isRemoved(stop) || isOnAnotherList
    ? 'round.deliveredReassigned'
    : null;
}

/** A change to the order that came after loading, and that the sale does not follow. */
function missedChangeIn({ loadedLines }, order, sale) {
  const isMissed =
    loadedLines &&
    !areSameLines(loadedLines, order.lines) &&
    !areSameLines(sale.lines, order.lines);
  return isMissed ? 'round.missedChange' : null;
}

/** Weighed goods seldom match the order, so only a whole unit missing counts. */
const isShort = (order, sale) =>
  restLinesOf(order, sale).some(line => line.qty >= ONE);

async function markDelivered(context, order, saleDocId) {
  await removeStopsOf(context, [order.id]);
  await markOrders(context, [order.id], 'delivered');
  await context.store.update('orders', [
    { id: order.id, saleDocId: order.saleDocId ?? saleDocId, deleted: false },
  ]);
}

/**
 * A restore can take a stop, and its order too, from under a delivery that was
 * not yet sent. When the owner applies that delivery, its sale is still made.
 */
async function sellWithoutStop(context, { clientId, orderId, sale }) {
  const order = orderId && (await context.store.get('orders', orderId));
  if (order?.state === 'delivered') {
    throw new Problem('round.alreadyDelivered');
  }
  const document = await recordSale(context, {
    ...sale,
    clientId,
    orderId: order?.id,
  });
  if (order) {
    await markDelivered(context, order, document.id);
  }
  return resultOf(document);
}

/**
 * Turns a stop's order into a sale, with its payment. The goods have left the
 * van, so the delivery wins over whatever the office did to the order meanwhile.
 */
export const completeStop = {
  op: 'completeStop',
  collection: 'stops',
  roles: EVERYONE,
  payload: z.object({
    stopId: field.id,
    clientId: field.optional(field.id),
    orderId: field.optional(field.rowId),
    sale: saleFields.omit({ clientId: true }),
  }),
  async run(context, payload) {
    const { store, user, at, flag } = context;
    const { stopId, sale } = payload;
    if (
      user.role === 'owner' &&
      payload.clientId &&
      !(await store.get('stops', stopId))
    ) {
      return sellWithoutStop(context, payload);
    }

    const stop = await ownStop(context, stopId);
    if (stop.result === 'done') {
      return takeSecondReport(context, stop, sale);
    }

    const { clientId, orderId, listId } = stop;
    const order = await store.get('orders', orderId);
    const document = await recordSale(context, {
      ...sale,
      clientId,
      orderId,
      listId,
    });
    const saleDocId = document.id;

    await store.update('stops', [
      {
        id: stopId,
        result: 'done',
        arrivedAt: at,
        failReason: null,
        saleDocId,
      },
    ]);
    await markUnderWay(context, listId);
    await markDelivered(context, order, saleDocId);

    const surprise =
      surpriseIn(stop, order) ?? missedChangeIn(stop, order, sale);
    const details = { name: document.parties.client.name };
    if (surprise) {
      flag(surprise, { collection: 'documents', id: saleDocId, details });
    } else if (isShort(order, sale)) {
      flag('round.deliveredShort', {
        collection: 'orders',
        id: orderId,
        details,
      });
    }
    return resultOf(document);
  },
};
