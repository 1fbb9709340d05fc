import { addDays } from '@dalguji/core/days.js';

// What a card, the map and the router need to know of an order and its client.
const VISIT_COLUMNS = `
  orders.id AS orderId, orders.deliveryDate, orders.note AS orderNote,
  json_array_length(orders.lines) AS lineCount,
  clients.id AS clientId, clients.name, clients.address, clients.phone,
  clients.note, clients.lat, clients.lng, clients.located,
  clients.receiveFrom, clients.receiveUntil, clients.usualDriverId`;

const LISTS_WITH_PROGRESS = `
  SELECT deliveryLists.*, users.displayName AS driverName,
    count(*) AS stopCount,
    sum(stops.result = 'done') AS doneCount,
    sum(stops.result = 'failed') AS failedCount,
    sum(stops.result = 'pending') AS pendingCount
  FROM deliveryLists
  JOIN stops ON stops.listId = deliveryLists.id AND stops.result <> 'removed'
  LEFT JOIN users ON users.id = deliveryLists.driverId`;

export const listsOfDay = (db, { date }) =>
  db.rows(
    'deliveryLists',
    `${LISTS_WITH_PROGRESS} WHERE deliveryLists.date = ?
     GROUP BY deliveryLists.id
     ORDER BY deliveryLists.state = 'closed', users.displayName, deliveryLists.id`,
    [date],
  );

/** How many lists each day has, a week either side of a date. */
async function listCountsAround(db, date) {
  const days = await db.all(
    `SELECT date, count(*) AS count FROM deliveryLists
     WHERE date BETWEEN ? AND ? AND deleted = 0 GROUP BY date`,
    [addDays(date, -6), addDays(date, 6)],
  );
  return Object.fromEntries(days.map(day => [day.date, day.count]));
}

// These two take the day as ?1 and today as ?2.
const IS_OVERDUE = `(orders.deliveryDate < ?2 OR EXISTS (
  SELECT 1 FROM stops WHERE stops.orderId = orders.id AND stops.result = 'failed'
))`;

const IS_WAITING = `orders.state = 'confirmed' AND orders.deleted = 0
  AND orders.deliveryDate <= ?1 AND (orders.deliveryDate = ?1 OR ${IS_OVERDUE})`;

/** A day's confirmed orders with no driver, after earlier ones that were missed or failed. */
export const waitingOrders = (db, { date, today }) =>
  db.all(
    `SELECT ${VISIT_COLUMNS}, ${IS_OVERDUE} AS overdue
     FROM orders JOIN clients ON clients.id = orders.clientId WHERE ${IS_WAITING}
     ORDER BY overdue DESC, clients.name, orders.id`,
    [date, today],
  );

async function countWaiting(db, { date, today }) {
  const { count } = await db.first(
    `SELECT count(*) AS count FROM orders WHERE ${IS_WAITING}`,
    [date, today],
  );
  return count;
}

/** The first past day with stops still open: their orders cannot be planned again. */
export const leftOpenBefore = (db, today) =>
  db.first(
    `SELECT deliveryLists.date, count(*) AS count
     FROM deliveryLists INDEXED BY deliveryListsByState
     JOIN stops ON stops.listId = deliveryLists.id
     WHERE state IN ('planned', 'inProgress') AND deliveryLists.date < ?
       AND result = 'pending'
     GROUP BY deliveryLists.date ORDER BY deliveryLists.date`,
    [today],
  );

export const deliveryDay = async (db, { date, today }) => ({
  lists: await listsOfDay(db, { date }),
  listCounts: await listCountsAround(db, date),
  leftOpen: await leftOpenBefore(db, today),
  waitingCount: await countWaiting(db, { date, today }),
});

/** Everyone who can take a van out, drivers first, with the stops they still have that day. */
export const possibleDrivers = (db, { date }) =>
  db.all(
    `SELECT id, displayName, role, coalesce(pendingCount, 0) AS pendingCount
     FROM users LEFT JOIN (
       SELECT driverId, count(*) AS pendingCount
       FROM stops WHERE date = ? AND result = 'pending' GROUP BY driverId
     ) ON driverId = users.id
     WHERE active = 1 ORDER BY role <> 'driver', displayName`,
    [date],
  );

const STOPS = `
  SELECT stops.id AS stopId, stops.listId, stops.seq, stops.driveSeconds, stops.eta,
    stops.warning, stops.result, stops.arrivedAt, stops.failReason, stops.saleDocId,
    ${VISIT_COLUMNS},
    coalesce(balances.receivable, 0) AS balance, documents.total AS saleTotal
  FROM stops
  JOIN orders ON orders.id = stops.orderId
  JOIN clients ON clients.id = stops.clientId
  LEFT JOIN balances ON balances.clientId = clients.id
  LEFT JOIN documents ON documents.id = stops.saleDocId`;

/** A list with its numbered stops, or null once the office has taken them all away. */
export async function listWithStops(db, { listId }) {
  const [list] = await db.rows(
    'deliveryLists',
    `${LISTS_WITH_PROGRESS} WHERE deliveryLists.id = ? GROUP BY deliveryLists.id`,
    [listId],
  );
  if (!list) {
    return null;
  }
  const stops = await db.all(
    `${STOPS} WHERE stops.listId = ? AND stops.result <> 'removed'
     ORDER BY stops.seq, stops.id`,
    [listId],
  );
  return {
    ...list,
    stops: stops.map((stop, index) => ({ ...stop, number: index + 1 })),
  };
}

export const stopById = (db, { stopId }) =>
  db.first(`${STOPS} WHERE stops.id = ?`, [stopId]);
