import { z } from 'zod';
import { requireRow } from '../actions/rows.js';
import * as field from '../fields.js';
import { Problem } from '../Problem.js';
import { EVERYONE } from '../roles.js';
import { assertOwnsList } from './access.js';
import { markOrders } from './orderStates.js';
import { routeFields, timedStopFields } from './routeFields.js';
import { arrangeStops, isPending, isRemoved, stopsOf } from './stops.js';

export const failReasonField = field.text(200);

const loadedStopFields = z.object({
  id: field.id,
  loadedLines: field.listOf(z.object({ productId: field.id, qty: field.qty })),
});

// A list that the office has emptied still answers: its driver may not know yet.
async function ownList(context, listId) {
  const list = await context.store.get('deliveryLists', listId);
  assertOwnsList(context, list);
  if (!list) {
    throw new Problem('common.notFound');
  }
  return list;
}

export async function ownStop(context, stopId) {
  const stop = await requireRow(context.store, 'stops', stopId);
  assertOwnsList(context, stop);
  return stop;
}

/** A list with a finished stop is under way, even one that the office had emptied. */
export async function markUnderWay({ store }, listId) {
  const { state, deleted } = await store.get('deliveryLists', listId);
  if (state === 'planned' || deleted) {
    const next = state === 'planned' ? 'inProgress' : state;
    await store.update('deliveryLists', [
      { id: listId, state: next, deleted: false },
    ]);
  }
}

/** The stops keep their reason, and the orders that waited on them are free again. */
async function failStops(context, stops, { reason, arrivedAt }) {
  await context.store.update(
    'stops',
    stops.map(({ id }) => ({
      id,
      result: 'failed',
      failReason: reason,
      arrivedAt,
    })),
  );
  await markOrders(
    context,
    stops.filter(isPending).map(stop => stop.orderId),
    'failed',
    reason,
  );
}

/** Those not yet loaded, less any handed over since `leftAt`: their goods went with them. */
async function stopsAwaitingLoad(store, listId, leftAt) {
  const stops = await store.find('stops', { listId });
  const handOvers = await store.find('orderEvents', {
    orderId: stops.filter(isRemoved).map(stop => stop.orderId),
    kind: 'assigned',
    at: { gt: leftAt },
  });
  const isHandedOver = stop =>
    handOvers.some(event => event.orderId === stop.orderId);
  return stops.filter(stop => !stop.loadedLines && !isHandedOver(stop));
}

/** The van leaves with `load`, whatever the office does to those orders later. */
export const startRound = {
  op: 'startRound',
  collection: 'deliveryLists',
  roles: EVERYONE,
  payload: z.object({
    listId: field.id,
    load: z.array(loadedStopFields).max(field.MAX_LINES).default([]),
  }),
  async run(context, { listId, load }) {
    const { store, at } = context;
    const list = await ownList(context, listId);
    const stops = await stopsAwaitingLoad(store, listId, at);
    const awaitsLoad = ({ id }) => stops.some(stop => stop.id === id);
    // The office may have finished a stop, or closed the list, while he was offline.
    await store.update('stops', load.filter(awaitsLoad));
    if (list.state === 'planned') {
      await store.update('deliveryLists', [
        { id: listId, state: 'inProgress', timedAt: at },
      ]);
    }
  },
};

export const reorderStops = {
  op: 'reorderStops',
  collection: 'stops',
  roles: EVERYONE,
  payload: z.object({
    listId: field.id,
    route: routeFields,
    stops: field.listOf(timedStopFields),
  }),
  async run(context, { listId, route, stops }) {
    await ownList(context, listId);
    await arrangeStops(context.store, listId, stops);
    await context.store.update('deliveryLists', [
      { id: listId, ...route, timedAt: context.at },
    ]);
  },
};

/** Another van may be on its way to the same closed door. */
async function flagIfHandedOver({ store, flag }, stop, reason) {
  const order = await store.get('orders', stop.orderId);
  if (isRemoved(stop) && order.state === 'assigned') {
    const { name } = await store.get('clients', stop.clientId);
    flag('round.failedReassigned', {
      collection: 'orders',
      id: order.id,
      details: { name, reason },
    });
  }
}

export const failStop = {
  op: 'failStop',
  collection: 'stops',
  roles: EVERYONE,
  payload: z.object({ stopId: field.id, reason: failReasonField }),
  async run(context, { stopId, reason }) {
    const stop = await ownStop(context, stopId);
    if (stop.result === 'done') {
      throw new Problem('round.alreadyDelivered');
    }
    await failStops(context, [stop], { reason, arrivedAt: context.at });
    await markUnderWay(context, stop.listId);
    await flagIfHandedOver(context, stop, reason);
  },
};

/** Ends a round. The stops that were never reached fail, with the reason given. */
export const closeRound = {
  op: 'closeRound',
  collection: 'deliveryLists',
  roles: EVERYONE,
  payload: z.object({ listId: field.id, reason: failReasonField }),
  async run(context, { listId, reason }) {
    const { store, at } = context;
    const list = await ownList(context, listId);
    if (list.state === 'closed') {
      return;
    }
    const unreached = (await stopsOf(store, listId)).filter(isPending);
    await failStops(context, unreached, { reason, arrivedAt: null });
    await store.update('deliveryLists', [
      { id: listId, state: 'closed', closedAt: at },
    ]);
  },
};
