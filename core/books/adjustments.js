import { z } from 'zod';
import { reviveRows } from '../actions/rows.js';
import { amountOf } from '../amounts.js';
import { dayOf } from '../days.js';
import * as field from '../fields.js';
import { OFFICE } from '../roles.js';
import { latestCostOf } from './stock/latestCost.js';
import { Stockroom } from './stock/Stockroom.js';

export const adjustmentFields = z.object({
  id: field.id,
  productId: field.id,
  // Negative for goods that are gone.
  qty: z
    .int('common.required')
    .refine(qty => qty !== 0, 'common.notPositive')
    .refine(qty => Math.abs(qty) <= field.MAX_QTY, 'common.tooLarge'),
  reason: field.text(200),
});

/** Goods that are gone leave the oldest lots; goods found come in at the latest cost. */
export const adjustStock = {
  op: 'adjustStock',
  collection: 'moves',
  roles: OFFICE,
  payload: adjustmentFields,
  async run(context, { id, productId, qty, reason }) {
    const { store, at } = context;
    await reviveRows(store, 'products', [productId]);
    const room = await Stockroom.open(context, [productId], id);
    const line = {
      productId,
      kind: 'adjust',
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
