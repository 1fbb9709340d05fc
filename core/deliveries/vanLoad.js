import { sumOf } from '../amounts.js';
import { METHODS } from '../books/payments.js';
import { nameWithSize } from '../nameWithSize.js';
import { isRemoved } from './stops.js';

/** Lines added up by product, in the order of their names. */
export function totalsByProduct(lines) {
  const totals = new Map();
  for (const { productId, name, unit, qty } of lines) {
    const sum = (totals.get(productId)?.qty ?? 0) + qty;
    totals.set(productId, { productId, name, unit, qty: sum });
  }
  return [...totals.values()].sort((a, b) => (a.name < b.name ? -1 : 1));
}

/**
 * The lines that went into the van. A stop that joined later counts as it is now
 * ordered, and an order that was tried twice was loaded once.
 */
export function loadOf(stops, ordersById) {
  const ordered = stops
    .filter(stop => !isRemoved(stop))
    .map(({ orderId }) => [orderId, ordersById.get(orderId).lines]);
  const leftWith = stops
    .filter(stop => stop.loadedLines)
    .map(stop => [stop.orderId, stop.loadedLines]);
  return [...new Map([...ordered, ...leftWith]).values()].flat();
}

/** What is in the van: all that was loaded, less what was sold, plus what was taken back. */
export function leftInVan(loadedLines, documents) {
  const handedOver = documents
    .flatMap(document => document.lines)
    .map(line => ({ ...line, name: nameWithSize(line), qty: -line.qty }));
  return totalsByProduct([...loadedLines, ...handedOver]).filter(
    total => total.qty > 0,
  );
}

/** What a round's sales left unpaid. One client's old debt never offsets another's new one. */
function leftOnCredit(documents, payments) {
  const owed = new Map();
  const add = (clientId, amount) =>
    owed.set(clientId, (owed.get(clientId) ?? 0) + amount);
  documents.forEach(({ clientId, total }) => add(clientId, total));
  payments.forEach(({ clientId, amount }) => add(clientId, -amount));
  return [...owed.values()].reduce(
    (sum, amount) => sum + Math.max(amount, 0),
    0,
  );
}

/**
 * A round's money, from its posted documents and its payments. `offOldDebt` is what
 * clients paid or gave back beyond this round's sales.
 */
export function takingsOf(documents, payments) {
  const receivedBy = method =>
    sumOf(
      payments.filter(payment => payment.method === method),
      'amount',
    );
  const salesTotal = sumOf(documents, 'total');
  const onCredit = leftOnCredit(documents, payments);
  return {
    salesTotal,
    received: Object.fromEntries(
      METHODS.map(method => [method, receivedBy(method)]),
    ),
    onCredit,
    offOldDebt: sumOf(payments, 'amount') + onCredit - salesTotal,
  };
}
