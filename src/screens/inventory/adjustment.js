import { adjustmentFields } from '@dalguji/core/books/adjustments.js';
import * as field from '@dalguji/core/fields.js';
import { z } from 'zod';

/** Each way to state an adjustment, and the change in stock that it means. */
export const MODES = {
  out: qty => -qty,
  in: qty => qty,
  count: (qty, onHand) => qty - onHand,
};

export const changeOf = ({ mode, qty }, onHand) => MODES[mode](qty, onHand);

export const adjustmentRules = onHand =>
  z
    .object({
      mode: field.oneOf(...Object.keys(MODES)),
      qty: field.wholeNumber(field.MAX_QTY),
      reason: adjustmentFields.shape.reason,
    })
    .refine(values => changeOf(values, onHand) !== 0, {
      error: ({ input }) =>
        input.mode === 'count' ? 'inventory.sameCount' : 'common.notPositive',
      path: ['qty'],
    });
