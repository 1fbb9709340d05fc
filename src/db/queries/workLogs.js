import { clockOf, monthRange } from '@dalguji/core/days.js';
import { hoursByPerson } from '@dalguji/core/team/hours.js';

const countOfStops = results => `(
  SELECT count(*) FROM stops
  WHERE stops.listId = list.id AND stops.result IN (${results}))`;

const STOP_COUNTS = `
  ${countOfStops("'pending', 'done', 'failed'")} AS stopCount,
  ${countOfStops("'done'")} AS doneCount,
  ${countOfStops("'failed'")} AS failedCount`;

const ENTRIES = `
  SELECT log.*, users.displayName, users.role, ${STOP_COUNTS}
  FROM workLogs log
  LEFT JOIN users ON users.id = log.userId
  LEFT JOIN deliveryLists list ON list.id = log.deliveryListId`;

/** With no `userId`, everyone's. */
function ofMonth({ month, userId }) {
  const { from, to } = monthRange(month);
  const sql = 'NOT log.deleted AND log.date BETWEEN ? AND ?';
  return userId
    ? { sql: `${sql} AND log.userId = ?`, params: [from, to, userId] }
    : { sql, params: [from, to] };
}

export function workLogsOfMonth(db, { limit, offset, ...filter }) {
  const { sql, params } = ofMonth(filter);
  return db.all(
    `${ENTRIES} WHERE ${sql}
     ORDER BY log.date DESC, log.id DESC LIMIT ? OFFSET ?`,
    [...params, limit, offset],
  );
}

export async function hoursOfMonth(db, filter) {
  const { sql, params } = ofMonth(filter);
  const entries = await db.all(
    `SELECT log.userId, users.displayName, log.date, log.startTime, log.endTime
     FROM workLogs log LEFT JOIN users ON users.id = log.userId
     WHERE ${sql}`,
    params,
  );
  return hoursByPerson(entries);
}

/** The lists that an entry of this person and day can be linked to. */
export const listsDrivenOn = (db, { userId, date }) =>
  db.all(
    `SELECT list.id, ${STOP_COUNTS} FROM deliveryLists list
     WHERE list.driverId = ? AND list.date = ? AND NOT list.deleted
     ORDER BY list.id`,
    [userId, date],
  );

/** What a round says about its driver's day. */
async function entryFromRound(db, list) {
  const stops = await db.all(
    `SELECT stops.result, stops.arrivedAt, clients.name
     FROM stops LEFT JOIN clients ON clients.id = stops.clientId
     WHERE stops.listId = ? ORDER BY stops.seq`,
    [list.id],
  );
  // The planned departure is too late for a driver who set out early.
  const [startedAt] = [
    list.departAt,
    list.closedAt,
    ...stops.map(stop => stop.arrivedAt),
  ]
    .filter(Boolean)
    .sort();
  return {
    date: list.date,
    deliveryListId: list.id,
    startTime: startedAt ? clockOf(startedAt) : null,
    endTime: list.closedAt && clockOf(list.closedAt),
    missedClients: stops
      .filter(stop => stop.result === 'failed')
      .map(stop => stop.name),
  };
}

/**
 * What the form opens with: the entry named, or else one for the round. That is
 * the one already written for it, the one begun that morning and not yet ended,
 * or a new one.
 */
export async function workLogToOpen(db, { workLogId, listId, userId }) {
  if (workLogId) {
    return db.first(`${ENTRIES} WHERE log.id = ?`, [workLogId]);
  }
  const list = listId && (await db.store.get('deliveryLists', listId));
  if (list?.driverId !== userId) {
    return null;
  }
  const written = await db.first(
    `SELECT * FROM workLogs WHERE userId = ? AND date = ? AND NOT deleted
       AND (deliveryListId = ? OR (deliveryListId IS NULL AND endTime IS NULL))
     ORDER BY deliveryListId IS NULL`,
    [userId, list.date, listId],
  );
  if (written?.endTime) {
    return written;
  }
  const { startTime, ...fromRound } = await entryFromRound(db, list);
  return { startTime, ...written, ...fromRound };
}
