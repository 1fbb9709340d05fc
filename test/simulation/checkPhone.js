import assert from 'node:assert/strict';
import { sumOf } from '@dalguji/core/amounts.js';
import { addDays, dayOf } from '@dalguji/core/days.js';

const isUnsettled = entry => ['open', 'partial'].includes(entry.state);

// Who may see what, said a second time and row by row, to hold the server to it.
function driverRules(books, me, today) {
  const isRecent = day => day >= addDays(today, -7);
  const isKept = list =>
    isRecent(list.date) ||
    (list.state === 'closed' ? isRecent(dayOf(list.closedAt)) : !list.deleted);
  const lists = books.deliveryLists.filter(
    list => list.driverId === me && isKept(list),
  );
  const isMyList = id => lists.some(list => list.id === id);
  const stops = books.stops.filter(stop => isMyList(stop.listId));
  const isMyClient = id => stops.some(stop => stop.clientId === id);
  const isMyTrade = (row, author) =>
    isMyClient(row.clientId) &&
    (isMyList(row.listId) || (author === me && isRecent(row.date)));

  return {
    business: () => true,
    products: () => true,
    users: user => user.id === me,
    workLogs: entry => entry.userId === me,
    attention: entry => entry.userId === me && entry.kind === 'refused',
    deliveryLists: list => isMyList(list.id),
    stops: stop => isMyList(stop.listId),
    orders: order => stops.some(stop => stop.orderId === order.id),
    clients: client => isMyClient(client.id),
    clientPrices: price => isMyClient(price.clientId),
    ledger: entry =>
      isMyClient(entry.clientId) &&
      entry.direction === 'receivable' &&
      isUnsettled(entry),
    documents: row =>
      (row.kind === 'sale' && isMyList(row.listId)) ||
      (row.kind.startsWith('sale') && isMyTrade(row, row.createdBy)),
    payments: row =>
      row.direction === 'receivable' &&
      (isMyList(row.listId) || isMyTrade(row, row.userId)),
  };
}

function withoutOfficeFields(view) {
  const isMyClient = id => view.clients.some(client => client.id === id);
  return {
    ...view,
    products: view.products.map(row => ({ ...row, buyPrice: null })),
    ledger: view.ledger.map(row => ({
      ...row,
      reason: null,
      adjustedBy: null,
    })),
    payments: view.payments.map(row =>
      isMyClient(row.clientId) ? row : { ...row, previousBalance: null },
    ),
  };
}

function viewOf(books, { id, role }, today) {
  const officeRules = {
    workLogs: entry => entry.userId === id,
    attention: entry => entry.userId === id || entry.kind === 'flagged',
  };
  const rules = {
    owner: {},
    office: officeRules,
    driver: driverRules(books, id, today),
  }[role];
  const otherwise = () => role !== 'driver';
  const view = Object.fromEntries(
    Object.entries(books).map(([name, rows]) => [
      name,
      rows.filter(rules[name] ?? otherwise),
    ]),
  );
  return role === 'driver' ? withoutOfficeFields(view) : view;
}

// The running totals must have followed every write that sync made and undid.
async function checkTotals(db, view) {
  const totals = await db.first(`SELECT
    (SELECT total(onHand) FROM stockLevels) AS onHand,
    (SELECT total(receivable + payable) FROM balances) AS owed,
    (SELECT total(supply + vat) FROM dayTotals) AS traded`);
  const unsettled = view.ledger.filter(isUnsettled);
  const posted = view.documents.filter(row => row.status === 'posted');
  assert.equal(
    totals.onHand,
    sumOf(view.lots, 'qtyLeft'),
    'A phone’s stock total is off',
  );
  assert.equal(
    totals.owed,
    sumOf(unsettled, 'amount') - sumOf(unsettled, 'paid'),
    'A phone’s balances are off',
  );
  assert.equal(
    totals.traded,
    sumOf(posted, 'total'),
    'A phone’s day totals are off',
  );
}

/** A phone at rest holds exactly its user's view of the server, and nothing waits. */
export async function checkPhone(phone, { books, today }) {
  const user = books.users.find(({ id }) => id === phone.user.id);
  const view = viewOf(books, user, today);
  for (const [collection, rows] of Object.entries(view)) {
    assert.equal(
      JSON.stringify(await phone.find(collection)),
      JSON.stringify(rows),
      `The ${collection} on the ${user.role}’s phone differ from the server’s`,
    );
  }
  for (const table of ['outbox', 'inbox', 'beforeImages']) {
    assert.equal(
      await phone.db.first(`SELECT 1 FROM ${table}`),
      null,
      `A phone’s ${table} is not empty`,
    );
  }
  await checkTotals(phone.db, view);
}
