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
    FROM orders o INDEXED BY ordersByState, json_each(o.lines) line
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
