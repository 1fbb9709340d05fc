/** Owners, then the office, then drivers, and last those who no longer work here. */
export const employees = (db, { limit, offset }) =>
  db.rows(
    'users',
    `SELECT * FROM users ORDER BY active DESC, role DESC, displayName, id
     LIMIT ? OFFSET ?`,
    [limit, offset],
  );

/** How many deliveries still wait on someone's lists. */
export async function countStopsLeft(db, { userId }) {
  const { count } = await db.first(
    `SELECT count(*) AS count
     FROM deliveryLists list INDEXED BY deliveryListsByState
     CROSS JOIN stops ON stops.listId = list.id
     WHERE list.state IN ('planned', 'inProgress') AND list.driverId = ?
       AND stops.result = 'pending'`,
    [userId],
  );
  return count;
}
