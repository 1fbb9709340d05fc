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

// A count may be of nothing, or agree with a phone that has yet to sync.
export const adjustmentRules = z
  .object({
    mode: field.oneOf(...Object.keys(MODES)),
    qty: field.wholeNumber(field.MAX_QTY),
    reason: adjustmentFields.shape.reason,
  })
  .refine(({ mode, qty }) => mode === 'count' || qty > 0, {
    error: 'common.notPositive',
    path: ['qty'],
  });
