import { addDays, timeAt } from '@dalguji/core/days.js';

const DAYS_KEPT = 7;

const valuesOf = (rows, field) => [...new Set(rows.map(row => row[field]))];

/** The rows that meet any of the conditions, each once. */
async function findAny(store, collection, conditions) {
  const rows = new Map();
  for (const where of conditions) {
    for (const row of await store.find(collection, where)) {
      rows.set(row.id, row);
    }
  }
  return [...rows.values()];
}

async function roundsOf(store, driverId, recent) {
  const deliveryLists = await findAny(store, 'deliveryLists', [
    { driverId, state: ['planned', 'inProgress'], deleted: false },
    { driverId, date: recent },
    { driverId, closedAt: { gte: timeAt(recent.gte, '00:00') } },
  ]);
  const stops = await store.find('stops', {
    listId: valuesOf(deliveryLists, 'id'),
  });
  const orders = await store.find('orders', { id: valuesOf(stops, 'orderId') });
  return { deliveryLists, stops, orders };
}

// Why the office adjusted a balance, and who did, is its own affair.
const withoutReason = entry => ({ ...entry, reason: null, adjustedBy: null });

async function clientsOf(store, clientId) {
  const receivables = await store.find('ledger', {
    clientId,
    direction: 'receivable',
    state: ['open', 'partial'],
  });
  return {
    clients: await store.find('clients', { id: clientId }),
    clientPrices: await store.find('clientPrices', { clientId }),
    ledger: receivables.map(withoutReason),
  };
}

// Only what he sold and collected: he may once have been a clerk, and bought. A sale
// or payment that the office moves to another client still counts on his round.
async function tradeOf(store, { driverId, clientId, listId, recent }) {
  const sold = { kind: ['sale', 'saleReturn'], status: { not: 'draft' } };
  const documents = await findAny(store, 'documents', [
    { kind: 'sale', listId },
    { kind: 'saleReturn', listId, clientId },
    { ...sold, clientId, createdBy: driverId, date: recent },
  ]);
  const payments = await findAny(store, 'payments', [
    { direction: 'receivable', listId },
    { direction: 'receivable', clientId, userId: driverId, date: recent },
  ]);
  const withoutOthersBalance = payment =>
    clientId.includes(payment.clientId)
      ? payment
      : { ...payment, previousBalance: null };
  return { documents, payments: payments.map(withoutOthersBalance) };
}

/**
 * The part of a driver's data that follows his lists, by collection. Rows enter
 * and leave it without being written to, so no cursor could track it.
 */
export async function driverView(store, driverId, today) {
  const recent = { gte: addDays(today, -DAYS_KEPT) };
  const rounds = await roundsOf(store, driverId, recent);
  const clientId = valuesOf(rounds.stops, 'clientId');
  const listId = valuesOf(rounds.deliveryLists, 'id');
  return {
    ...rounds,
    ...(await clientsOf(store, clientId)),
    ...(await tradeOf(store, { driverId, clientId, listId, recent })),
  };
}
