import { areSameLines, sharedProductCount } from '../../orders/lines.js';
import { isOpen } from '../../orders/orders.js';

/**
 * What becomes of an imported order, given the `current` orders of its client and day.
 * Its author chose with the `earlier` ones in view, which an offline phone has stale.
 *
 *   added     as a new order
 *   replaces  the earlier ones marked so
 *   twin      another phone has entered the same goods meanwhile
 *   held      another phone has done something else, so a person has to compare
 */
export function outcomeOf({ lines, earlier }, current) {
  if (!earlier) {
    return 'added';
  }
  const isAsSeen = (order, seen) =>
    order.id === seen.id && areSameLines(order.lines, seen.lines);
  const rivals = current.filter(
    order =>
      sharedProductCount(order.lines, lines) > 0 &&
      !earlier.some(seen => isAsSeen(order, seen)),
  );
  const replaced = earlier.filter(seen => seen.isReplaced);
  const untouched = replaced.filter(seen =>
    current.some(order => isAsSeen(order, seen) && isOpen(order)),
  );

  if (rivals.length === 0 && untouched.length === replaced.length) {
    return replaced.length > 0 ? 'replaces' : 'added';
  }
  const isThere = rivals.some(order => areSameLines(order.lines, lines));
  return isThere && untouched.length === 0 ? 'twin' : 'held';
}
