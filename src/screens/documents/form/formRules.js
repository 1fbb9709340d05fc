import { documentFields } from '@dalguji/core/books/documents.js';
import { priceLines, totalsOf } from '@dalguji/core/books/lines.js';
import {
  priceLooseReturn,
  priceReturn,
} from '@dalguji/core/books/returnLines.js';
import { returnFields } from '@dalguji/core/books/returns.js';
import { z } from 'zod';
import { pastDay } from '../../money/pastDay.js';

const ENTERED = { clientId: true, lines: true, payment: true, note: true };

/** What is paid on the spot. The amount follows the total until one is typed. */
export const amountPaid = ({ amount, amountTyped }, total) =>
  amountTyped ? amount : Math.abs(total);

const paymentOf = (values, total) =>
  values.method === 'credit'
    ? null
    : { method: values.method, amount: amountPaid(values, total) };

export const documentRules = z.preprocess(
  values => ({
    ...values,
    payment: paymentOf(values, priceLines(values.lines).total),
  }),
  documentFields.pick(ENTERED).extend({ date: pastDay }),
);

// Against an original the form lists all its lines, each with what is `left` on it.
const linesComingBack = ({ originalId, lines }) =>
  originalId ? lines.filter(line => line.qty > 0) : lines;

export function returnTotals(values) {
  const lines = linesComingBack(values);
  if (!values.originalId) {
    return totalsOf(lines.map(priceLooseReturn));
  }
  const allowed = lines.map(line => ({
    ...line,
    qty: Math.min(line.qty, line.left.qty),
  }));
  return totalsOf(
    priceReturn(
      values.lines.map(line => line.left),
      allowed,
    ),
  );
}

export const returnRules = z.preprocess(
  values => {
    const { total } = returnTotals(values);
    return {
      ...values,
      total,
      lines: linesComingBack(values),
      payment: paymentOf(values, total),
    };
  },
  returnFields
    .pick({ ...ENTERED, originalId: true })
    .extend({ date: pastDay, total: z.number() })
    .refine(({ payment, total }) => !payment || payment.amount <= -total, {
      error: 'documents.refundsTooMuch',
      path: ['payment', 'amount'],
    }),
);
