import { sortedBy } from '../sortedBy.js';

export const UNSETTLED = ['open', 'partial'];

/** What is still owed on an entry. For a payment or return, what is not used up, negative. */
export const leftOn = entry => entry.amount - entry.paid;

export const balanceOf = entries =>
  entries.reduce((sum, entry) => sum + leftOn(entry), 0);

export function stateOf(entry) {
  if (leftOn(entry) === 0) {
    return 'settled';
  }
  return entry.paid === 0 ? 'open' : 'partial';
}

/**
 * Pairs what a client has paid with what it owes, the oldest of each first, as
 * allocations {paymentId, ledgerId, amount}. What is left over is an advance.
 */
export function settleOldestFirst(entries) {
  const inOrder = sortedBy(entries, 'date', 'at', 'id');
  const queueOf = sign =>
    inOrder
      .map(entry => ({ id: entry.id, left: sign * leftOn(entry) }))
      .filter(({ left }) => left > 0);
  const bills = queueOf(1);

  const allocations = [];
  for (const payment of queueOf(-1)) {
    while (payment.left > 0 && bills.length > 0) {
      const [bill] = bills;
      const amount = Math.min(payment.left, bill.left);
      allocations.push({ paymentId: payment.id, ledgerId: bill.id, amount });
      payment.left -= amount;
      bill.left -= amount;
      if (bill.left === 0) {
        bills.shift();
      }
    }
  }
  return allocations;
}

/** What paying `amount` would do: each bill with what it `gets`, and the `advance`. */
export function previewPayment(entries, amount) {
  const bills = sortedBy(entries, 'date', 'at', 'id').filter(
    entry => leftOn(entry) > 0,
  );
  const payment = { id: '', date: '', at: '', amount: -amount, paid: 0 };
  const allocations = settleOldestFirst([...bills, payment]);
  return {
    bills: bills.map((bill, index) => {
      const gets = allocations[index]?.amount ?? 0;
      return { ...bill, owed: leftOn(bill), gets, left: leftOn(bill) - gets };
    }),
    advance: Math.max(0, amount - balanceOf(bills)),
  };
}
