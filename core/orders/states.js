import { z } from 'zod';
import { removeStopsOf } from '../deliveries/stops.js';
import * as field from '../fields.js';
import { Problem } from '../Problem.js';
import { OFFICE } from '../roles.js';
import { recordOrderEvents } from './events.js';
import { isOpen, whyClosed } from './orders.js';

const selection = z.object({ ids: field.listOf(field.id) });

async function selectedOrders({ store }, ids) {
  const found = await store.getMany('orders', ids);
  const orders = [...found.values()].filter(order => !order.deleted);
  if (orders.length === 0) {
    throw new Problem('common.notFound');
  }
  return orders.sort((a, b) => (a.id < b.id ? -1 : 1));
}

/**
 * The orders that can still be changed. One that another phone closed meanwhile
 * is flagged, so that it does not hold up the rest of a selection.
 */
function stillOpen({ flag }, orders) {
  const closed = orders.filter(order => !isOpen(order));
  if (closed.length > 0 && closed.length === orders.length) {
    throw new Problem(whyClosed(closed[0]));
  }
  for (const order of closed) {
    flag(whyClosed(order), { collection: 'orders', id: order.id });
  }
  return orders.filter(isOpen);
}

async function change(context, orders, { kind, detail, fieldsFor }) {
  const assigned = orders.filter(order => order.state === 'assigned');
  await removeStopsOf(
    context,
    assigned.map(order => order.id),
  );
  await context.store.update(
    'orders',
    orders.map(order => ({ id: order.id, ...fieldsFor(order) })),
  );
  await recordOrderEvents(
    context,
    orders.map(order => ({ orderId: order.id, kind, detail })),
  );
}

export const stateOffList = ({ state }) =>
  state === 'assigned' ? 'confirmed' : state;

/** Cancels open orders, by hand or in favour of the sheet called `fileName`. */
export const markCancelled = (context, orders, fileName) =>
  change(context, orders, {
    kind: 'cancelled',
    detail: fileName,
    fieldsFor: () => ({ state: 'cancelled' }),
  });

export const confirmOrders = {
  op: 'confirmOrders',
  collection: 'orders',
  roles: OFFICE,
  payload: selection,
  async run(context, { ids }) {
    const orders = stillOpen(context, await selectedOrders(context, ids));
    await change(
      context,
      orders.filter(order => order.state === 'new'),
      { kind: 'confirmed', fieldsFor: () => ({ state: 'confirmed' }) },
    );
  },
};

export const cancelOrders = {
  op: 'cancelOrders',
  collection: 'orders',
  roles: OFFICE,
  payload: selection,
  async run(context, { ids }) {
    const orders = await selectedOrders(context, ids);
    const live = orders.filter(order => order.state !== 'cancelled');
    await markCancelled(context, stillOpen(context, live));
  },
};

/** Takes a cancellation back. */
export const reopenOrders = {
  op: 'reopenOrders',
  collection: 'orders',
  roles: OFFICE,
  payload: selection,
  async run(context, { ids }) {
    const orders = await selectedOrders(context, ids);
    await change(
      context,
      orders.filter(order => order.state === 'cancelled'),
      { kind: 'reopened', fieldsFor: () => ({ state: 'confirmed' }) },
    );
  },
};

export const moveOrders = {
  op: 'moveOrders',
  collection: 'orders',
  roles: OFFICE,
  payload: selection.extend({ deliveryDate: field.day }),
  async run(context, { ids, deliveryDate }) {
    const orders = await selectedOrders(context, ids);
    const moving = orders.filter(order => order.deliveryDate !== deliveryDate);
    await change(context, stillOpen(context, moving), {
      kind: 'moved',
      detail: deliveryDate,
      fieldsFor: order => ({ deliveryDate, state: stateOffList(order) }),
    });
  },
};
