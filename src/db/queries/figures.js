import { daysOf } from '@dalguji/core/books/periods.js';

const SALES = "kind IN ('sale', 'saleReturn')";

/** Sales are with VAT and less returns. One client's advance does not offset another's debt. */
export const homeFigures = (db, { today }) =>
  db.first(
    `SELECT * FROM
      (SELECT
         coalesce(sum(supply + vat), 0) AS salesToday,
         coalesce(sum(count) FILTER (WHERE kind = 'sale'), 0) AS salesCount
       FROM dayTotals WHERE date = ? AND ${SALES}),
      (SELECT
         coalesce(sum(owed), 0) AS receivable,
         coalesce(sum(owed) FILTER (WHERE dueDate < ?), 0) AS overdue
       FROM dayDebts WHERE direction = 'receivable'),
      (SELECT coalesce(sum(owed), 0) AS payable
       FROM dayDebts WHERE direction = 'payable'),
      (SELECT count(*) AS lowStockCount FROM stockLevels WHERE low = 1)`,
    [today, today],
  );

export async function salesTrend(db, { from, to }) {
  const rows = await db.all(
    `SELECT date, sum(supply + vat) AS total FROM dayTotals
     WHERE date BETWEEN ? AND ? AND ${SALES} GROUP BY date`,
    [from, to],
  );
  const totals = new Map(rows.map(({ date, total }) => [date, total]));
  return daysOf({ from, to }).map(date => ({
    date,
    total: totals.get(date) ?? 0,
  }));
}

/** What a client owes and is owed. A negative figure is an advance. */
export const clientBalance = (db, { clientId = null, today = null }) =>
  db.first(
    `SELECT
       coalesce(sum(amount - paid) FILTER (WHERE direction = 'receivable'), 0) AS receivable,
       coalesce(sum(amount - paid) FILTER (WHERE direction = 'payable'), 0) AS payable,
       coalesce(sum(amount - paid) FILTER (
         WHERE direction = 'receivable' AND amount > 0 AND dueDate < ?
       ), 0) AS overdue
     FROM ledger
     WHERE clientId = ? AND direction IN ('receivable', 'payable')
       AND state IN ('open', 'partial')`,
    [today, clientId],
  );

export async function stockOnHand(db, { productIds }) {
  const rows = await db.all(
    `SELECT productId, onHand FROM stockLevels
     WHERE productId IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(productIds)],
  );
  return Object.fromEntries(rows.map(row => [row.productId, row.onHand]));
}
