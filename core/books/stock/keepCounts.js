import { sumOf } from '../../amounts.js';
import { dayOf } from '../../days.js';
import { newestFirst } from './fifo.js';

export const wasCountedAfter = ({ countedAt }, time) =>
  countedAt !== null && countedAt > time;

/**
 * Work from an offline phone can arrive after a count that already saw its goods
 * come or go. An opposite adjustment then leaves the stock as it was counted.
 */
export function keepCounts(room) {
  const counted = [...room.products.values()].filter(product =>
    wasCountedAfter(product, room.at),
  );
  counted.forEach(({ id: productId, countedAt }, index) => {
    const moves = room.moves.filter(move => move.productId === productId);
    const qty = sumOf(moves, 'qty');
    const line = {
      productId,
      kind: 'adjust',
      cause: 'count',
      refId: `${room.idPrefix}:counted`,
      lineNo: index + 1,
      date: dayOf(countedAt),
    };
    if (qty > 0) {
      room.take(line, qty, newestFirst);
    } else if (qty < 0) {
      const value = 0 - sumOf(moves, 'value');
      room.receive(line, { qty: -qty, value, receivedAt: countedAt });
    }
  });
}
