import { shareOf } from '../../amounts.js';
import { sortedBy } from '../sortedBy.js';

/**
 * A draw is what one line of a sale, write-off or return to a supplier holds
 * from one lot: all that it took, less all that it has given back. Moves are
 * never changed, so this adds them up. The oldest document comes first.
 */
export function drawsOf(moves) {
  const draws = new Map();
  for (const { lotId, qty, value, ...move } of moves) {
    const { productId, kind, refId, lineNo, date, reason } = move;
    const key = [refId, lineNo, kind, lotId].join(' ');
    if (!draws.has(key)) {
      const line = { productId, kind, refId, lineNo, date, reason };
      draws.set(key, { key, date, line, lotId, qty: 0, value: 0 });
    }
    draws.get(key).qty -= qty;
    draws.get(key).value -= value;
  }
  const held = [...draws.values()].filter(draw => draw.qty > 0);
  return sortedBy(held, 'date', 'key');
}

/** A list of the draw cut down to at most `most`, which is empty if that is nothing. */
export function upTo(draw, most) {
  const qty = Math.min(most, draw.qty);
  return qty > 0
    ? [{ ...draw, qty, value: shareOf(draw.value, qty, draw.qty) }]
    : [];
}
