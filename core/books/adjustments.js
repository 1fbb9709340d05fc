import { z } from 'zod';
import { reviveRows } from '../actions/rows.js';
import { amountOf, sumOf } from '../amounts.js';
import { dayOf } from '../days.js';
import * as field from '../fields.js';
import { OFFICE } from '../roles.js';
import { latestCostOf } from './stock/latestCost.js';
import { Stockroom } from './stock/Stockroom.js';

const MAX_COUNTED = 5 * field.MAX_QTY;

export const adjustmentFields = z.object({
  id: field.id,
  productId: field.id,
  // Negative for goods that are gone.
  qty: z
    .int('common.required')
    .refine(qty => qty !== 0, 'common.notPositive')
    .refine(qty => Math.abs(qty) <= field.MAX_QTY, 'common.tooLarge'),
  reason: field.text(200),
  // Only for a stock count: `changeByCounts` as the counting phone knew it.
  earlierCounts: field.optional(z.int().min(-MAX_COUNTED).max(MAX_COUNTED)),
});

/** What all of a product's stock counts have added to it. */
export const changeByCounts = async (store, productId) =>
  sumOf(await store.find('moves', { productId, cause: 'count' }), 'qty');

/** Two phones that count one shelf find the same difference, which is entered once. */
async function changeStillDue(store, { productId, qty, earlierCounts }) {
  if (earlierCounts === null) {
    return qty;
  }
  return qty - ((await changeByCounts(store, productId)) - earlierCounts);
}

/** Goods that are gone leave the oldest lots; goods found come in at the latest cost. */
export const adjustStock = {
  op: 'adjustStock',
  collection: 'moves',
  roles: OFFICE,
  payload: adjustmentFields,
  async run(context, adjustment) {
    const { store, at } = context;
    const { id, productId, reason, earlierCounts } = adjustment;
    await reviveRows(store, 'products', [productId]);
    const qty = await changeStillDue(store, adjustment);
    if (qty === 0) {
      return;
    }
    const room = await Stockroom.open(context, [productId], id);
    const line = {
      productId,
      kind: 'adjust',
      cause: earlierCounts === null ? 'post' : 'count',
      refId: id,
      lineNo: 1,
      date: dayOf(at),
      reason,
    };
    if (qty < 0) {
      room.take(line, -qty);
    } else {
      const unitCost = await latestCostOf(room, productId);
      const value = amountOf(qty, unitCost);
      room.receive(line, { qty, value, unitCost, receivedAt: at });
    }
    await room.save();
  },
};
