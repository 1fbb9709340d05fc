import { addDays, dayOf } from '@dalguji/core/days.js';

/** Owners, then the office, then drivers, and last those who no longer work here. */
export const employees = (db, { limit, offset }) =>
  db.rows(
    'users',
    `SELECT * FROM users ORDER BY active DESC, role DESC, displayName, id
     LIMIT ? OFFSET ?`,
    [limit, offset],
  );

/** How much has been entered since a time, and would go if its backup were restored. */
export function enteredSince(db, { time }) {
  // Nothing is back-dated by a year, and the bound spares reading older rows.
  const since = [addDays(dayOf(time), -365), time];
  return db.first(
    `SELECT
       (SELECT count(*) FROM documents
        WHERE kind IN ('sale', 'purchase', 'saleReturn', 'purchaseReturn')
          AND date >= ? AND at > ?) AS documents,
       (SELECT count(*) FROM payments WHERE date >= ? AND at > ?) AS payments,
       (SELECT count(*) FROM orders
        WHERE deliveryDate >= ? AND createdAt > ? AND NOT deleted) AS orders,
       (SELECT count(*) FROM taxInvoices
        WHERE date >= ? AND issuedAt > ?) AS taxInvoices,
       (SELECT count(*) FROM taxInvoices
        WHERE date >= ? AND filedAt > ?) AS filings`,
    [...since, ...since, ...since, ...since, ...since],
  );
}
