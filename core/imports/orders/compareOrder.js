// How a sheet's order stands to those that its client already has that day.
import {
  areSameLines,
  changesBetween,
  linesBeyond,
  linesMissingFrom,
  mergeLines,
  sharedProductCount,
} from '../../orders/lines.js';
import { isOpen } from '../../orders/orders.js';

const orderedIn = orders => mergeLines(orders.flatMap(order => order.lines));

// The quantities can change at the door.
const goodsOf = orders =>
  mergeLines(orders.flatMap(order => order.soldLines ?? order.lines));

const saysTheSame = (orders, { lines, note }) =>
  [orderedIn(orders), goodsOf(orders)].some(had => areSameLines(had, lines)) &&
  orders.some(order => (order.note ?? '').includes(note));

/** The order that a sheet most likely revises. Of two that are as likely, the later. */
function closestTo({ lines }, orders) {
  const shared = order => sharedProductCount(order.lines, lines);
  return orders.reduce((best, order) =>
    shared(order) >= shared(best) ? order : best,
  );
}

/** The orders that start ticked: the closest and, if it is delivered, those for its rest. */
function likelyRevised(order, earlier) {
  const closest = closestTo(order, earlier);
  if (isOpen(closest)) {
    return [closest];
  }
  const rest = linesBeyond(goodsOf([closest]), order.lines);
  const isForRest = other =>
    isOpen(other) && linesMissingFrom(rest, other.lines).length === 0;
  return [closest, ...earlier.filter(isForRest)];
}

/**
 * What it takes to make the `replaced` orders say what the sheet says: the `changes`,
 * and the lines that are then `toDeliver`. A line that the sheet lacks comes off unless
 * it `keepsUnlisted`, as it does by itself while one of its rows is unread.
 */
function revisionOf(order, earlier, answer) {
  const ticked = earlier.filter(({ id }) => answer.replacedIds?.includes(id));
  const replaced = ticked.length > 0 ? ticked : likelyRevised(order, earlier);
  const open = replaced.filter(isOpen);
  const delivered = goodsOf(replaced.filter(other => !isOpen(other)));

  const { keepsUnlisted = order.isIncomplete } = answer;
  const unlisted = linesMissingFrom(order.lines, orderedIn(open));
  const kept = keepsUnlisted ? unlisted : [];
  return {
    replaced,
    toDeliver: [...linesBeyond(delivered, order.lines), ...kept],
    changes: changesBetween(goodsOf(replaced), [...order.lines, ...kept]),
    unlistedCount: unlisted.length,
    keepsUnlisted,
  };
}

function choicesFor({ replaced, toDeliver }) {
  if (toDeliver.length === 0) {
    return ['add', 'skip'];
  }
  return [replaced.some(isOpen) ? 'replace' : 'addRest', 'add', 'skip'];
}

/**
 * An order's `standing` beside the `earlier` ones, and the user's `choices`:
 *
 *   new        there are none
 *   repeated   one of them says the same, or all of them together do
 *   cancelled  it was there, and somebody cancelled it
 *   changed    it differs, and has a `revision`
 */
export function compareOrder(order, ordersOfDay, answer) {
  const earlier = ordersOfDay.filter(other => other.state !== 'cancelled');
  const isSame = other => saysTheSame([other], order);

  if (earlier.length === 0) {
    const cancelled = ordersOfDay.find(isSame);
    return cancelled
      ? {
          standing: 'cancelled',
          earlier: [cancelled],
          choices: ['add', 'skip'],
        }
      : { standing: 'new', earlier, choices: [] };
  }
  if (earlier.some(isSame) || saysTheSame(earlier, order)) {
    return { standing: 'repeated', earlier, choices: ['add', 'skip'] };
  }
  const revision = revisionOf(order, earlier, answer);
  return {
    standing: 'changed',
    earlier,
    revision,
    choices: choicesFor(revision),
  };
}
