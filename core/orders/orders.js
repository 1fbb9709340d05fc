import { z } from 'zod';
import { requireRow, reviveRows } from '../actions/rows.js';
import * as field from '../fields.js';
import { Problem } from '../Problem.js';
import { OFFICE } from '../roles.js';
import { recordOrderEvents } from './events.js';
import { mergeLines } from './lines.js';
import { markRestOrdered } from './rest.js';

export const MAX_NOTE_LENGTH = 500;

/** The states of an order that has yet to be delivered. */
export const OPEN_STATES = ['new', 'confirmed', 'assigned'];

export const isOpen = order => OPEN_STATES.includes(order.state);

/** The problem code that says why an order can no longer be changed. */
export const whyClosed = order =>
  order.state === 'delivered'
    ? 'orders.alreadyDelivered'
    : 'orders.alreadyCancelled';

const lineList = field.listOf(
  z.object({ productId: field.id, qty: field.qty }),
);

export const orderFields = z.object({
  id: field.id,
  clientId: field.id,
  deliveryDate: field.day,
  lines: lineList.transform(mergeLines).pipe(lineList),
  note: field.optional(field.text(MAX_NOTE_LENGTH)),
});

const productIdsIn = orders =>
  orders.flatMap(order => order.lines.map(line => line.productId));

/** Stores new orders. A client did order them, so a deleted client or product comes back. */
export async function insertOrders(context, orders) {
  const { store, at, user } = context;
  await reviveRows(
    context,
    'clients',
    orders.map(order => order.clientId),
  );
  await reviveRows(context, 'products', productIdsIn(orders));
  await store.insert(
    'orders',
    orders.map(order => ({ ...order, createdAt: at, createdBy: user.id })),
  );
}

/** Gives orders new lines and notes, by hand or from the sheet called `fileName`. */
export async function editOrders(context, edits, fileName) {
  await reviveRows(context, 'products', productIdsIn(edits));
  await context.store.update('orders', edits);
  await recordOrderEvents(
    context,
    edits.map(({ id }) => ({ orderId: id, kind: 'edited', detail: fileName })),
  );
}

export const addOrder = {
  op: 'addOrder',
  collection: 'orders',
  roles: OFFICE,
  payload: orderFields.extend({
    state: field.oneOf('new', 'confirmed').default('confirmed'),
    // The order whose short delivery this one makes up for.
    restOf: field.optional(field.id),
  }),
  async run(context, { restOf, ...order }) {
    if (restOf) {
      await markRestOrdered(context, restOf, order);
    }
    await insertOrders(context, [{ ...order, source: 'manual' }]);
  },
};

/** The day and the state have ops of their own, so a stale form cannot undo them. */
export const editOrder = {
  op: 'editOrder',
  collection: 'orders',
  roles: OFFICE,
  payload: orderFields.pick({ id: true, lines: true, note: true }),
  async run(context, changes) {
    const order = await requireRow(context.store, 'orders', changes.id);
    if (!isOpen(order)) {
      throw new Problem(whyClosed(order));
    }
    await editOrders(context, [changes]);
  },
};
