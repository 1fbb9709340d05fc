import { isLocated } from '../routing/isLocated.js';

export const isPending = stop => stop.result === 'pending';

export const isRemoved = stop => stop.result === 'removed';

export const isFinished = stop =>
  stop.result === 'done' || stop.result === 'failed';

const byArrival = (a, b) => new Date(a.arrivedAt) - new Date(b.arrivedAt);

/** The stop at which the van was last seen, if any. */
export const lastVisited = stops =>
  stops
    .filter(stop => stop.arrivedAt && isLocated(stop))
    .sort(byArrival)
    .pop();

/** The stops that are on a list, in visiting order. */
export const stopsOf = (store, listId) =>
  store.find(
    'stops',
    { listId, result: { not: 'removed' } },
    { orderBy: ['seq', 'id'] },
  );

/** A list that has lost every stop is gone too. */
export async function dropEmptyLists(store, ids) {
  const kept = new Set((await stopsOf(store, ids)).map(stop => stop.listId));
  await store.update(
    'deliveryLists',
    ids.filter(id => !kept.has(id)).map(id => ({ id, deleted: true })),
  );
}

/** Takes orders off whichever lists they wait on. The caller sets the orders' state. */
export async function removeStopsOf({ store }, orderIds, changes) {
  const stops = await store.find('stops', {
    orderId: orderIds,
    result: 'pending',
  });
  await store.update(
    'stops',
    stops.map(({ id }) => ({ ...changes, id, result: 'removed' })),
  );
  const listIds = [...new Set(stops.map(stop => stop.listId))];
  // Their length is unknown until they are routed again.
  await store.update(
    'deliveryLists',
    listIds.map(id => ({ id, seconds: null, meters: null })),
  );
  await dropEmptyLists(store, listIds);
}

/**
 * Numbers a list's stops: the finished ones as they were made, then the pending ones
 * in the order and with the times given, then any that the author did not know of.
 */
export async function arrangeStops(store, listId, timedStops) {
  const stops = await stopsOf(store, listId);
  const pendingIds = new Set(stops.filter(isPending).map(stop => stop.id));
  const timedIds = new Set(timedStops.map(stop => stop.id));
  const arranged = [
    ...stops.filter(isFinished).sort(byArrival),
    ...timedStops.filter(stop => pendingIds.has(stop.id)),
    ...stops.filter(stop => isPending(stop) && !timedIds.has(stop.id)),
  ];
  await store.update(
    'stops',
    arranged.map(({ id, driveSeconds, eta, warning }, index) => ({
      id,
      driveSeconds,
      eta,
      warning,
      seq: index + 1,
    })),
  );
}
