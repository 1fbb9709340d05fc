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
export const enteredSince = (db, { time }) =>
  db.first(
    `SELECT
       (SELECT count(*) FROM documents WHERE at > ?) AS documents,
       (SELECT count(*) FROM payments WHERE at > ?) AS payments,
       (SELECT count(*) FROM orders
        WHERE deliveryDate >= ? AND createdAt > ? AND NOT deleted) AS orders`,
    // No order is entered a year after its day, and the bound spares reading them all.
    [time, time, addDays(dayOf(time), -365), time],
  );
