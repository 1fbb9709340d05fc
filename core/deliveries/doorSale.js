import { priceLines } from '../books/lines.js';
import { METHODS } from '../books/payments.js';
import * as field from '../fields.js';

/**
 * The sale at a stop, from its lines and what the driver has entered:
 * {quantities by product, method, amount}. Until he types an amount, it is the total.
 */
export function doorSale(stop, { quantities, method, amount }) {
  const lines = stop.lines.map(line => ({
    ...line,
    qty: quantities[line.productId] ?? line.orderedQty,
  }));
  const handedOver = lines
    .filter(line => line.qty > 0)
    .map(({ productId, qty, unitPrice, taxType }) => ({
      productId,
      qty,
      unitPrice,
      taxType,
    }));
  const totals = priceLines(handedOver);
  const received = amount === undefined ? totals.total : amount;
  const payment = METHODS.includes(method)
    ? { method, amount: received }
    : null;
  const everything = stop.balance + totals.total;

  return {
    lines,
    handedOver,
    totals,
    payment,
    everything,
    newBalance: everything - (payment?.amount ?? 0),
    // A client with an advance may still pay this bill in full.
    isOverpaid: payment?.amount > Math.max(everything, totals.total),
    problems: {
      lines: handedOver.length === 0 && 'round.nothingDelivered',
      method: !method && 'round.noMethod',
      amount:
        payment && field.amount.safeParse(received).error?.issues[0].message,
    },
  };
}
