import { shareOf, sumOf } from '../../amounts.js';
import { dayOf } from '../../days.js';
import { newestFirst } from './fifo.js';

export const wasCountedAfter = ({ countedAt }, time) =>
  countedAt !== null && countedAt > time;

/** What `qty` of the goods that these moves took out was worth. */
function valueTakenOut(moves, qty) {
  const out = moves.filter(move => move.qty < 0 && move.cause !== 'recost');
  return shareOf(0 - sumOf(out, 'value'), qty, -sumOf(out, 'qty'));
}

/**
 * Moves can be entered after a count that already saw their goods come or go.
 * An opposite adjustment then leaves the stock as it was counted.
 */
export function keepCounts(room, allMoves) {
  const late = allMoves.filter(move =>
    wasCountedAfter(room.products.get(move.productId), move.at),
  );
  const productIds = [...new Set(late.map(move => move.productId))];
  productIds.forEach((productId, index) => {
    const { countedAt } = room.products.get(productId);
    const moves = late.filter(move => move.productId === productId);
    const qty = sumOf(moves, 'qty');
    const line = {
      productId,
      kind: 'adjust',
      cause: 'count',
      refId: `${room.idPrefix}:counted`,
      lineNo: index + 1,
      date: dayOf(countedAt),
      at: countedAt,
    };
    if (qty > 0) {
      room.take(line, qty, newestFirst);
    } else if (qty < 0) {
      const value = valueTakenOut(moves, -qty);
      room.receive(line, { qty: -qty, value, receivedAt: countedAt });
    }
  });
}
