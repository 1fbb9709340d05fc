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
  // Version 1.0.0 sends a count as its difference from the phone's stock, with
  // what the counts that it knew of had added.
  earlierCounts: field.optional(z.int().min(-MAX_COUNTED).max(MAX_COUNTED)),
});

/** Two phones that count one shelf find the same difference, which is entered once. */
async function changeStillDue(store, { productId, qty, earlierCounts }) {
  if (earlierCounts === null) {
    return qty;
  }
  const counts = await store.find('moves', { productId, cause: 'count' });
  return qty - (sumOf(counts, 'qty') - earlierCounts);
}

/** Goods that are gone leave the oldest lots; goods found come in at the latest cost. */
export async function changeStock(context, { id, qty, ...fields }) {
  if (qty === 0) {
    return;
  }
  const { at } = context;
  const room = await Stockroom.open(context, [fields.productId], id);
  const line = {
    ...fields,
    kind: 'adjust',
    refId: id,
    lineNo: 1,
    date: dayOf(at),
  };
  if (qty < 0) {
    room.take(line, -qty);
  } else {
    const unitCost = await latestCostOf(room, line.productId);
    const value = amountOf(qty, unitCost);
    room.receive(line, { qty, value, unitCost, receivedAt: at });
  }
  await room.save();
}

export const adjustStock = {
  op: 'adjustStock',
  collection: 'moves',
  roles: OFFICE,
  payload: adjustmentFields,
  async run(context, adjustment) {
    const { id, productId, reason, earlierCounts } = adjustment;
    await reviveRows(context, 'products', [productId]);
    await changeStock(context, {
      id,
      productId,
      reason,
      qty: await changeStillDue(context.store, adjustment),
      cause: earlierCounts === null ? 'post' : 'count',
    });
  },
};
