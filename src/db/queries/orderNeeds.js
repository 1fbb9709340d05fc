import { IS_OPEN } from './orders.js';

// Stock that earlier orders are still waiting for is not there for this day's.
const NEEDS = `
  SELECT need.*, stock.onHand,
    max(0, needed - max(0, stock.onHand - promised)) AS short
  FROM (
    SELECT line.value ->> 'productId' AS id,
      sum(iif(o.deliveryDate = ?, line.value ->> 'qty', 0)) AS needed,
      sum(iif(o.deliveryDate < ?, line.value ->> 'qty', 0)) AS promised,
      sum(o.deliveryDate = ?) AS orderCount
    FROM orders o INDEXED BY ordersByState, jsonb_each(o.lines) line
    WHERE o.${IS_OPEN} AND o.deliveryDate <= ? AND o.deleted = 0
    GROUP BY 1 HAVING needed > 0
  ) need
  CROSS JOIN stockLevels stock ON stock.productId = need.id`;

const paramsFor = date => [date, date, date, date];

/** What a day's undelivered orders take of each product, against stock, shortages first. */
export const dayNeeds = (db, { date, limit, offset = 0 }) =>
  db.all(
    `SELECT needs.*, needed - short AS covered, p.code, p.name, p.spec, p.unit
     FROM (${NEEDS}) needs CROSS JOIN products p ON p.id = needs.id
     ORDER BY 1.0 * short / needed DESC, p.name, p.id LIMIT ? OFFSET ?`,
    [...paramsFor(date), limit, offset],
  );

export const dayNeedCounts = (db, { date }) =>
  db.first(
    `SELECT count(*) AS productCount, coalesce(sum(short > 0), 0) AS shortCount,
       coalesce(sum(short = 0), 0) AS coveredCount
     FROM (${NEEDS})`,
    paramsFor(date),
  );

const LAST_SUPPLIER = `
  SELECT d.clientId FROM lots INDEXED BY lotsByProduct
  CROSS JOIN documents d ON d.id = lots.purchaseId
  WHERE lots.productId = needs.id AND d.kind = 'purchase' AND d.status = 'posted'
  ORDER BY lots.receivedAt DESC, lots.id DESC LIMIT 1`;

/**
 * What a day is short of, as {clientId, clientName, products} for each supplier who last
 * brought some of it. What has no supplier comes last, with no client. A purchase goes
 * to earlier orders and to stock below zero first, so a product's `qty` covers those too.
 */
export async function shortagesBySupplier(db, { date }) {
  const purchases = await db.all(
    `SELECT c.id AS clientId, c.name AS clientName, json_group_array(
       json_object('productId', p.id, 'name', p.name, 'qty', needed + promised - onHand)
       ORDER BY p.name
     ) AS products
     FROM (${NEEDS}) needs CROSS JOIN products p ON p.id = needs.id
     LEFT JOIN clients c ON c.id = (${LAST_SUPPLIER}) AND c.archived = 0
     WHERE short > 0 GROUP BY c.id ORDER BY c.name NULLS LAST`,
    paramsFor(date),
  );
  return purchases.map(purchase => ({
    ...purchase,
    products: JSON.parse(purchase.products),
  }));
}
