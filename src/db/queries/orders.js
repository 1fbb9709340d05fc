import { requireRow } from '@dalguji/core/actions/rows.js';
import { priceLine, priceLines } from '@dalguji/core/books/lines.js';
import { priceFor } from '@dalguji/core/catalog/prices.js';
import { addDays } from '@dalguji/core/days.js';
import { OPEN_STATES } from '@dalguji/core/orders/orders.js';
import { restLinesOf, restOrderOf } from '@dalguji/core/orders/rest.js';
import { documentRows } from './documents.js';
import { productsByIds } from './products.js';
import { matching } from './search.js';

export const IS_OPEN = `state IN ('${OPEN_STATES.join("', '")}')`;

// An order is worth what its sale came to or, until then, what today's prices say.
const SALE_TOTAL = '(SELECT total FROM documents WHERE id = o.saleDocId)';

const UNSOLD_LINES = `iif(o.saleDocId IS NULL, (
  SELECT json_group_array(json_array(
    line.value ->> 'qty', p.taxType, p.sellPrice, price.finalUnitPrice, price.sellingUnitPrice
  ))
  FROM jsonb_each(o.lines) line
  CROSS JOIN products p ON p.id = line.value ->> 'productId'
  LEFT JOIN clientPrices price ON price.clientId = o.clientId AND price.productId = p.id
), '[]')`;

function worthToday(unsoldLines) {
  let total = 0;
  for (const line of unsoldLines) {
    const [qty, taxType, sellPrice, finalUnitPrice, sellingUnitPrice] = line;
    const { unitPrice } = priceFor(
      { finalUnitPrice, sellingUnitPrice },
      { sellPrice },
    );
    const { supply, vat } = priceLine({ qty, unitPrice, taxType });
    total += supply + vat;
  }
  return total;
}

/** FROM and WHERE for a day's orders in one state, where 'all' leaves out the cancelled. */
async function ordersFound(db, { date, state = 'all', terms }) {
  const found = await matching(db, 'clients', terms, 'c');
  return {
    sql: `FROM orders o INDEXED BY ordersByDate CROSS JOIN clients c ON c.id = o.clientId
      WHERE o.deliveryDate = ? AND o.deleted = 0
        AND o.state ${state === 'all' ? '<>' : '='} ? AND ${found.sql}`,
    params: [date, state === 'all' ? 'cancelled' : state, ...found.params],
  };
}

/** The newest first, so that an order appears at the top once it is saved. */
export async function ordersOfDay(db, { limit, offset = 0, ...filter }) {
  const { sql, params } = await ordersFound(db, filter);
  const orders = await db.all(
    `SELECT o.id, o.state, o.note, c.name AS clientName,
       ${SALE_TOTAL} AS saleTotal, ${UNSOLD_LINES} AS unsoldLines,
       json_array_length(o.lines) AS lineCount,
       (SELECT name FROM products WHERE id = o.lines ->> '$[0].productId') AS firstItem,
       o.state = 'confirmed' AND EXISTS (
         SELECT 1 FROM stops WHERE orderId = o.id AND result = 'failed'
       ) AS hasFailed
     ${sql} ORDER BY o.id DESC LIMIT ? OFFSET ?`,
    [...params, limit, offset],
  );
  return orders.map(({ saleTotal, unsoldLines, ...order }) => ({
    ...order,
    total: saleTotal ?? worthToday(JSON.parse(unsoldLines)),
  }));
}

/** Every order of the list that can still be changed, for "Select all". */
export async function changeableOrders(db, filter) {
  const { sql, params } = await ordersFound(db, filter);
  return db.all(
    `SELECT o.id, o.state, o.deliveryDate ${sql} AND o.state <> 'delivered'`,
    params,
  );
}

export async function dayOrderTotals(db, { date }) {
  const { count, newCount, sold, unsold } = await db.first(
    `SELECT count(*) AS count, count(*) FILTER (WHERE o.state = 'new') AS newCount,
       coalesce(sum(${SALE_TOTAL}), 0) AS sold,
       json_group_array(json(${UNSOLD_LINES})) AS unsold
     FROM orders o
     WHERE o.deliveryDate = ? AND o.deleted = 0 AND o.state <> 'cancelled'`,
    [date],
  );
  return {
    count,
    newCount,
    total: sold + worthToday(JSON.parse(unsold).flat()),
  };
}

/** How many orders each day has, a week either side of a date. */
export async function orderCountsAround(db, { date }) {
  const days = await db.all(
    `SELECT deliveryDate, count(*) AS count FROM orders
     WHERE deliveryDate BETWEEN ? AND ? AND deleted = 0 AND state <> 'cancelled'
     GROUP BY deliveryDate`,
    [addDays(date, -6), addDays(date, 6)],
  );
  return Object.fromEntries(days.map(day => [day.deliveryDate, day.count]));
}

/** An order's lines at today's prices or, once delivered, as they were sold. */
async function linesOf(db, order, sale) {
  const products = await productsByIds(db, {
    ids: order.lines.map(line => line.productId),
    clientId: order.clientId,
  });
  const ordered = order.lines.map((line, index) => ({
    ...products[index],
    ...line,
    orderedQty: line.qty,
  }));
  if (!sale) {
    return ordered;
  }
  const orderedQty = new Map(
    order.lines.map(line => [line.productId, line.qty]),
  );
  const soldIds = new Set(sale.lines.map(line => line.productId));
  return [
    ...sale.lines.map(line => ({
      ...line,
      orderedQty: orderedQty.get(line.productId) ?? 0,
    })),
    ...ordered
      .filter(line => !soldIds.has(line.productId))
      .map(line => ({ ...line, qty: 0 })),
  ];
}

// A hand-over is one action, in which the order leaves one list and joins another.
const historyOf = (db, orderId) =>
  db.all(
    `SELECT history.*, users.displayName AS userName FROM (
       SELECT 0 AS step, o.id, iif(o.importId IS NULL, 'added', 'imported') AS kind,
         (SELECT fileName FROM imports WHERE id = o.importId) AS detail,
         o.createdAt AS at, o.createdBy AS userId
       FROM orders o WHERE o.id = ?
       UNION ALL
       SELECT 1, id, kind, detail, at, userId FROM orderEvents WHERE orderId = ?
     ) history LEFT JOIN users ON users.id = history.userId
     ORDER BY step, at, kind = 'assigned', history.id`,
    [orderId, orderId],
  );

export async function orderDetail(db, { orderId }) {
  const order = await requireRow(db.store, 'orders', orderId);
  const sold =
    order.saleDocId && (await db.store.get('documents', order.saleDocId));
  const [sale = null] = await documentRows(db, '?', [order.saleDocId]);
  return {
    order,
    sale,
    isShort: Boolean(sold) && restLinesOf(order, sold).length > 0,
    restOrder: await restOrderOf(db.store, order),
    client: await db.store.get('clients', order.clientId),
    totals: priceLines(await linesOf(db, order, sold)),
    history: await historyOf(db, orderId),
    stop: await db.first(
      `SELECT stops.listId, users.displayName AS driverName
       FROM stops LEFT JOIN users ON users.id = stops.driverId
       WHERE stops.orderId = ? AND stops.result = 'pending'`,
      [orderId],
    ),
  };
}
