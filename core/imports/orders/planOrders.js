import { isOpen } from '../../orders/orders.js';
import { compareOrder } from './compareOrder.js';
import { clientDayOf, groupsOf } from './groups.js';
import { joinNotes } from './notes.js';

// Only the user can tell a revised sheet from a further order.
const CHOICE_UNASKED = { new: 'add', repeated: 'skip' };

/** An order that is yet to be saved, in place of the saved ones that it `replaces`. */
const unsaved = ({ key, clientId, deliveryDate, fileName, lines, note }) => ({
  id: key,
  state: 'confirmed',
  clientId,
  deliveryDate,
  fileName,
  lines,
  note,
  replaces: [],
});

function withReplacement(orders, item) {
  const replaced = item.revision.replaced.filter(isOpen);
  const replacement = {
    ...unsaved(item),
    lines: item.revision.toDeliver,
    note: joinNotes([item, ...replaced].map(order => order.note)),
    replaces: replaced.flatMap(order => order.replaces ?? order.id),
  };
  return [...orders.filter(order => !replaced.includes(order)), replacement];
}

/** A client's orders for a day once the choice for one item has been carried out. */
function after(orders, item) {
  switch (item.choice) {
    case 'add':
      return [...orders, unsaved(item)];
    case 'addRest':
      return [...orders, { ...unsaved(item), lines: item.revision.toDeliver }];
    case 'replace':
      return withReplacement(orders, item);
    default:
      return orders;
  }
}

function payloadOf({ clientId, deliveryDate, lines, note, replaces }, saved) {
  const earlier = saved
    .filter(order => order.state !== 'cancelled')
    .map(order => ({
      id: order.id,
      lines: order.lines,
      isReplaced: replaces.includes(order.id),
    }));
  return { clientId, deliveryDate, lines, note, earlier };
}

/**
 * What importing the sheets' orders would do beside the `existing` ones, given the
 * user's `answers` by key, each {choice, replacedIds, keepsUnlisted}.
 *
 *   items   the sheets' orders, compared, each with its `choice` or null
 *   orders  what importOrders takes, but for their ids
 *
 * A second file for one client and day is compared with what the first leaves.
 */
export function planOrders(sheetOrders, existing, answers) {
  const saved = groupsOf(existing, clientDayOf);
  const planned = new Map();

  const items = sheetOrders.map(order => {
    const day = clientDayOf(order);
    const ordersOfDay = planned.get(day) ?? saved.get(day) ?? [];
    const answer = answers[order.key] ?? {};
    const compared = compareOrder(order, ordersOfDay, answer);
    const choice = compared.choices.includes(answer.choice)
      ? answer.choice
      : (CHOICE_UNASKED[compared.standing] ?? null);
    const item = { choice, ...compared, ...order };
    planned.set(day, after(ordersOfDay, item));
    return item;
  });

  const orders = [...planned].flatMap(([day, ordersOfDay]) =>
    ordersOfDay
      .filter(order => order.replaces)
      .map(order => payloadOf(order, saved.get(day) ?? [])),
  );
  return { items, orders };
}
