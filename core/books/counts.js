import { z } from 'zod';
import { reviveRows } from '../actions/rows.js';
import { sumOf } from '../amounts.js';
import { latest } from '../days.js';
import * as field from '../fields.js';
import { OFFICE } from '../roles.js';
import { adjustmentFields, changeStock } from './adjustments.js';
import { wasCountedAfter } from './stock/keepCounts.js';

/** The time of the last thing that a phone knows of a product's stock, or null. */
export async function stockKnownUntil(store, productId) {
  const { countedAt } = await store.get('products', productId);
  const [move] = await store.find(
    'moves',
    { productId },
    { orderBy: ['-at'], limit: 1 },
  );
  const times = [countedAt, move?.at].filter(Boolean);
  return times.length > 0 ? latest(times) : null;
}

/**
 * A count comes after all that its phone knew of, whatever the clocks say. But
 * version 1.0.0 trusted a wrong clock, so a move may bear a time yet to come.
 */
const momentOf = ({ trueAt, arrivedAt }, knownUntil) =>
  knownUntil && knownUntil <= arrivedAt ? latest([trueAt, knownUntil]) : trueAt;

async function stockAt({ store, arrivedAt }, productId, time) {
  const lots = await store.find('lots', { productId, qtyLeft: { not: 0 } });
  const since = await store.find('moves', {
    productId,
    at: { gt: time, lte: arrivedAt },
  });
  return sumOf(lots, 'qtyLeft') - sumOf(since, 'qty');
}

/**
 * A count says what there was at that moment, whatever its phone believed. What
 * happened later comes on top of it. For what happened earlier but arrives
 * later, see stock/keepCounts.js.
 */
export const countStock = {
  op: 'countStock',
  collection: 'moves',
  roles: OFFICE,
  payload: z.object({
    id: field.id,
    productId: field.id,
    qty: field.wholeNumber(field.MAX_QTY),
    reason: adjustmentFields.shape.reason,
    knownUntil: field.optional(field.time),
  }),
  async run(context, { id, productId, qty, reason, knownUntil }) {
    const { store, trueAt } = context;
    const products = await reviveRows(context, 'products', [productId]);
    const moment = momentOf(context, knownUntil);
    if (wasCountedAfter(products.get(productId), moment)) {
      return;
    }
    await store.update('products', [{ id: productId, countedAt: trueAt }]);
    await changeStock(context, {
      id,
      productId,
      reason,
      qty: qty - (await stockAt(context, productId, moment)),
      cause: 'count',
    });
  },
};
