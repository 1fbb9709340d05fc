// Sales here are without VAT and less returns. Cost is FIFO, on the sale's own day.
import { marginOf, totalMarginOf } from '@dalguji/core/books/reports.js';

const SALES = "('sale', 'saleReturn')";
const PURCHASES = "('purchase', 'purchaseReturn')";
const IN_PERIOD = 'date BETWEEN ?1 AND ?2';
const SOLD = `d.kind IN ${SALES} AND d.${IN_PERIOD} AND d.status = 'posted'`;

const withMargins = rows => rows.map(row => ({ ...row, ...marginOf(row) }));

const marginByDay = (db, { from, to }) =>
  db
    .all(
      `SELECT
         date AS id, date, sum(supply) AS sales, -coalesce(sum(value), 0) AS cost,
         sum(count) AS count
       FROM dayTotals LEFT JOIN dayMoves USING (date, kind)
       WHERE ${IN_PERIOD} AND kind IN ${SALES} AND count > 0
       GROUP BY date ORDER BY date DESC`,
      [from, to],
    )
    .then(withMargins);

export const marginByProduct = (db, { from, to, limit = -1, offset = 0 }) =>
  db
    .all(
      `SELECT sold.*, p.code, p.name, p.spec, p.unit
       FROM (
         SELECT id, sum(qty) AS qty, sum(sales) AS sales, sum(cost) AS cost
         FROM (
           SELECT
             value ->> 'productId' AS id, value ->> 'supply' AS sales,
             0 AS qty, 0 AS cost
           FROM documents d, json_each(d.lines) WHERE ${SOLD}
           UNION ALL
           SELECT m.productId, 0, -m.qty, -m.value
           FROM documents d JOIN moves m ON m.refId = d.id AND m.kind = d.kind
           WHERE ${SOLD}
         )
         GROUP BY id ORDER BY sales DESC, id LIMIT ?3 OFFSET ?4
       ) sold JOIN products p USING (id)
       ORDER BY sales DESC, id`,
      [from, to, limit, offset],
    )
    .then(withMargins);

export const marginByClient = (db, { from, to, limit = -1, offset = 0 }) =>
  db
    .all(
      `SELECT sold.*, c.name
       FROM (
         SELECT
           d.clientId AS id, count(*) AS count, sum(d.supplyTotal) AS sales,
           -sum((
             SELECT total(value) FROM moves WHERE refId = d.id AND kind = d.kind
           )) AS cost
         FROM documents d INDEXED BY documentsByDate WHERE ${SOLD}
         GROUP BY d.clientId ORDER BY sales DESC, d.clientId LIMIT ?3 OFFSET ?4
       ) sold JOIN clients c USING (id)
       ORDER BY sales DESC, id`,
      [from, to, limit, offset],
    )
    .then(withMargins);

const vatOf = (db, kinds, { from, to }) =>
  db.first(
    `SELECT
       total(supply - exempt) AS taxable, total(exempt) AS exempt,
       total(supply) AS supply, total(vat) AS vat
     FROM dayTotals WHERE ${IN_PERIOD} AND kind IN ${kinds}`,
    [from, to],
  );

// Adjustments, scrapped returns, and what suppliers refunded below cost.
async function writeOffsOf(db, { from, to }) {
  const { writeOffs } = await db.first(
    `SELECT
       (SELECT total(supply) FROM dayTotals
        WHERE ${IN_PERIOD} AND kind = 'purchaseReturn') -
       (SELECT total(value) FROM dayMoves
        WHERE ${IN_PERIOD} AND kind IN ('adjust', 'scrap', 'purchaseReturn'))
     AS writeOffs`,
    [from, to],
  );
  return writeOffs;
}

export async function periodReport(db, period) {
  const days = await marginByDay(db, period);
  const onSales = await vatOf(db, SALES, period);
  const onPurchases = await vatOf(db, PURCHASES, period);
  const stock = await db.first('SELECT total(value) AS value FROM stockLevels');
  return {
    period,
    days,
    ...totalMarginOf(days),
    purchases: onPurchases.supply,
    writeOffs: await writeOffsOf(db, period),
    stockValue: stock.value,
    vat: { onSales, onPurchases, due: onSales.vat - onPurchases.vat },
  };
}
