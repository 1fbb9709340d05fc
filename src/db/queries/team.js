/** Owners, then the office, then drivers, and last those who no longer work here. */
export const employees = (db, { limit, offset }) =>
  db.rows(
    'users',
    `SELECT * FROM users ORDER BY active DESC, role DESC, displayName, id
     LIMIT ? OFFSET ?`,
    [limit, offset],
  );
