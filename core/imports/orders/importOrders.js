import { z } from 'zod';
import * as field from '../../fields.js';
import { editOrders, insertOrders, orderFields } from '../../orders/orders.js';
import { markCancelled, stateOffList } from '../../orders/states.js';
import { OFFICE } from '../../roles.js';
import { MAX_ROWS_AT_ONCE } from '../../sheets/limits.js';
import { clientDayOf, groupsOf } from './groups.js';
import { outcomeOf } from './outcomeOf.js';

export const MAX_FILE_NAME_LENGTH = 200;

const earlierFields = orderFields
  .pick({ id: true, lines: true })
  .extend({ isReplaced: z.boolean().default(false) });

const importedFields = orderFields.extend({
  // The client's orders for that day, as the author saw them.
  earlier: z.array(earlierFields).max(field.MAX_LINES).optional(),
});

/** The orders by outcome, each with the `current` ones of its client and day. */
async function sortByOutcome(store, orders) {
  const valuesOf = name => [...new Set(orders.map(order => order[name]))];
  const stored = await store.find('orders', {
    clientId: valuesOf('clientId'),
    deliveryDate: valuesOf('deliveryDate'),
    state: { not: 'cancelled' },
    deleted: false,
  });
  const days = groupsOf(stored, clientDayOf);
  const sorted = { added: [], replaces: [], twin: [], held: [] };
  for (const order of orders) {
    const current = days.get(clientDayOf(order)) ?? [];
    sorted[outcomeOf(order, current)].push({ ...order, current });
  }
  return sorted;
}

/** Of several orders that become one, one that is on a list lives on, and so keeps its stop. */
function replacementOf({ earlier, current, lines, note }) {
  const replaced = current.filter(order =>
    earlier.some(seen => seen.isReplaced && seen.id === order.id),
  );
  const kept =
    replaced.find(order => order.state === 'assigned') ?? replaced[0];
  return {
    kept,
    edit: { id: kept.id, lines, note },
    dropped: replaced.filter(order => order !== kept),
  };
}

/** Changes the earlier orders in place, and returns the updates that would undo that. */
async function replaceEarlier(context, orders, fileName) {
  const replacements = orders.map(replacementOf);
  const edits = replacements.map(({ edit }) => edit);
  const dropped = replacements.flatMap(replacement => replacement.dropped);
  await editOrders(context, edits, fileName);
  await markCancelled(context, dropped, fileName);
  return [
    ...replacements.map(({ kept: { id, lines, note }, edit }) => ({
      id,
      lines,
      note,
      became: edit,
    })),
    ...dropped.map(order => ({ id: order.id, state: stateOffList(order) })),
  ];
}

async function flagSurprises({ store, flag }, importId, { twin, held }) {
  if (twin.length > 0) {
    flag('imports.enteredTwice', {
      collection: 'imports',
      id: importId,
      details: { count: twin.length },
    });
  }
  const clients = await store.getMany(
    'clients',
    held.map(order => order.clientId),
  );
  for (const { id, clientId } of held) {
    flag('imports.changedMeanwhile', {
      collection: 'orders',
      id,
      details: { name: clients.get(clientId).name },
    });
  }
}

export const importOrders = {
  op: 'importOrders',
  collection: 'imports',
  roles: OFFICE,
  payload: z.object({
    id: field.id,
    fileName: field.text(MAX_FILE_NAME_LENGTH),
    orders: field.listOf(importedFields, MAX_ROWS_AT_ONCE),
  }),
  async run(context, { id: importId, fileName, orders }) {
    const { store, at, user } = context;
    const { added, replaces, twin, held } = await sortByOutcome(store, orders);
    const rowIn =
      state =>
      ({ id, clientId, deliveryDate, lines, note }) => ({
        id,
        clientId,
        deliveryDate,
        lines,
        note,
        state,
        source: 'excel',
        importId,
      });

    await insertOrders(context, [
      ...added.map(rowIn('confirmed')),
      ...held.map(rowIn('new')),
      // A twin is kept, since its author may have gone on to put it on a list.
      ...twin.map(rowIn('cancelled')),
    ]);
    const replaced = await replaceEarlier(context, replaces, fileName);
    await store.insert('imports', [
      {
        id: importId,
        fileName,
        orderCount: orders.length - twin.length,
        replaced: replaced.length > 0 ? replaced : null,
        at,
        userId: user.id,
      },
    ]);
    await flagSurprises(context, importId, { twin, held });
  },
};
