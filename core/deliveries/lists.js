import { z } from 'zod';
import { requireRow } from '../actions/rows.js';
import * as field from '../fields.js';
import { Problem } from '../Problem.js';
import { OFFICE } from '../roles.js';
import { MAX_PLAN_DRIVERS, MAX_STOPS } from '../routing/limits.js';
import { markOrders } from './orderStates.js';
import { routeFields, timedStopFields } from './routeFields.js';
import { arrangeStops, dropEmptyLists, removeStopsOf } from './stops.js';

const listFields = z.object({
  id: field.id,
  date: field.day,
  driverId: field.id,
  startLat: field.optional(field.lat),
  startLng: field.optional(field.lng),
  departAt: field.optional(field.time),
  returnToStart: z.boolean().default(false),
  route: routeFields,
  // The stops still to be made, in visiting order.
  stops: z
    .array(timedStopFields.extend({ orderId: field.id }))
    .max(MAX_STOPS, 'deliveries.listFull'),
  removedStopIds: z.array(field.id).max(field.MAX_LINES).default([]),
});

function hasNoRepeats(lists) {
  const ids = lists.flatMap(list => [
    list.id,
    ...list.stops.flatMap(stop => [stop.id, stop.orderId]),
  ]);
  return new Set(ids).size === ids.length;
}

/** The list's row. Its day and driver are set once: stops are handed over instead. */
async function openList({ store }, { id, date, driverId }) {
  await requireRow(store, 'users', driverId);
  const known = await store.get('deliveryLists', id);
  if (known) {
    return known;
  }
  const list = { id, date, driverId, state: 'planned' };
  await store.insert('deliveryLists', [list]);
  return list;
}

async function takeOff(context, list, stopIds) {
  const stops = await context.store.find('stops', {
    listId: list.id,
    id: stopIds,
    result: 'pending',
  });
  const orderIds = stops.map(stop => stop.orderId);
  await removeStopsOf(context, orderIds);
  await markOrders(context, orderIds, 'unassigned');
}

const canJoin = (list, order) =>
  list.state !== 'closed' &&
  !order.deleted &&
  ['confirmed', 'assigned'].includes(order.state);

/**
 * Adds the stops that are new, taking their orders off any other list. One whose
 * order or list was closed meanwhile is stored as removed rather than refused:
 * its author may have gone on to deliver it before syncing.
 */
async function putOn(context, list, wanted) {
  const { store, flag } = context;
  const known = await store.getMany(
    'stops',
    wanted.map(stop => stop.id),
  );
  const fresh = wanted.filter(stop => !known.has(stop.id));
  const orders = await store.getMany(
    'orders',
    fresh.map(stop => stop.orderId),
  );
  if (orders.size < fresh.length) {
    throw new Problem('common.notFound');
  }

  const joining = fresh
    .map(stop => stop.orderId)
    .filter(id => canJoin(list, orders.get(id)));
  const driver = await store.get('users', list.driverId);
  // Goods go with a stop that is handed over.
  await removeStopsOf(context, joining, { loadedLines: null });
  await markOrders(context, joining, 'assigned', driver.displayName);
  await store.insert(
    'stops',
    fresh.map(stop => ({
      ...stop,
      listId: list.id,
      driverId: list.driverId,
      date: list.date,
      clientId: orders.get(stop.orderId).clientId,
      result: joining.includes(stop.orderId) ? 'pending' : 'removed',
    })),
  );
  const leftOut = fresh.filter(stop => !joining.includes(stop.orderId));
  for (const { orderId } of leftOut) {
    flag('deliveries.leftOut', {
      collection: 'orders',
      id: orderId,
      details: { driver: driver.displayName },
    });
  }
}

async function saveList(context, fields) {
  const { store, at } = context;
  const { id, startLat, startLng, departAt, returnToStart, route } = fields;
  const list = await openList(context, fields);
  await takeOff(context, list, fields.removedStopIds);
  await putOn(context, list, fields.stops);
  await arrangeStops(store, id, fields.stops);
  await store.update('deliveryLists', [
    {
      id,
      startLat,
      startLng,
      departAt,
      returnToStart,
      ...route,
      timedAt: at,
      deleted: false,
    },
  ]);
  await dropEmptyLists(store, [id]);
}

/** Makes or changes lists: one from the builder, two in a hand-over, or a day's plan. */
export const saveLists = {
  op: 'saveLists',
  collection: 'deliveryLists',
  roles: OFFICE,
  payload: z.object({
    lists: field.listOf(listFields, MAX_PLAN_DRIVERS).refine(hasNoRepeats),
  }),
  async run(context, { lists }) {
    for (const list of lists) {
      await saveList(context, list);
    }
  },
};
