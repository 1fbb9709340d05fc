import { shareOf } from '../../amounts.js';
import { sortedBy } from '../sortedBy.js';

export const oldestFirst = lots => sortedBy(lots, 'receivedAt', 'id');

export const newestFirst = lots => oldestFirst(lots).reverse();

export const startingWith = first => lots => [
  first,
  ...oldestFirst(lots).filter(lot => lot !== first),
];

/**
 * What taking `qty` from the lots, in the order given, removes from each, and
 * how much is `short`. A take is worth its share of what the lot is still
 * worth, so however the fractions round, an empty lot is worth exactly nothing.
 */
export function takeInOrder(lots, qty) {
  const takes = [];
  let short = qty;
  for (const lot of lots) {
    const taken = Math.min(short, lot.qtyLeft);
    if (taken > 0) {
      const value = shareOf(lot.valueLeft, taken, lot.qtyLeft);
      takes.push({ lot, qty: taken, value });
      short -= taken;
    }
  }
  return { takes, short };
}
