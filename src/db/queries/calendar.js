import { weeksOf } from '@dalguji/core/calendar/weeks.js';

// What counts as each type of event, and the indexes that find a day's.
const SOURCES = {
  sale: {
    table: 'documents',
    day: 'date',
    counts: "e.kind = 'sale' AND e.status = 'posted'",
    amount: 'e.total',
    columns: 'json_array_length(e.lines) AS lineCount',
  },
  delivery: {
    table: 'orders',
    day: 'deliveryDate',
    counts: "e.deleted = 0 AND e.state <> 'cancelled'",
    amount: 'NULL',
    columns: 'json_array_length(e.lines) AS lineCount, e.state',
  },
  collection: {
    table: 'payments',
    day: 'date',
    counts: "e.direction = 'receivable'",
    amount: 'e.amount',
    columns: 'e.method, e.reversesId',
  },
};

export const EVENT_TYPES = Object.keys(SOURCES);

/** FROM and WHERE for one type's events on the day that `daySql` gives. */
function eventsOn(type, daySql, clientId) {
  const { table, day, counts } = SOURCES[type];
  const index = `${table}By${clientId ? 'Client' : 'Date'}`;
  return {
    sql: `FROM ${table} e INDEXED BY ${index}
      WHERE e.${day} = ${daySql} AND ${counts} ${clientId ? 'AND e.clientId = ?' : ''}`,
    params: clientId ? [clientId] : [],
  };
}

/** For each type of event, the days of the month that have one. */
export async function monthDots(db, { month, clientId }) {
  const days = JSON.stringify(weeksOf(month).flat());
  const dots = {};
  for (const type of EVENT_TYPES) {
    const { sql, params } = eventsOn(type, 'days.value', clientId);
    const rows = await db.all(
      `SELECT value FROM json_each(?) days WHERE EXISTS (SELECT 1 ${sql})`,
      [days, ...params],
    );
    dots[type] = rows.map(row => row.value);
  }
  return dots;
}

/** For each type of event, the day's {count, amount}. */
export async function dayFigures(db, { day, clientId }) {
  const figures = {};
  for (const type of EVENT_TYPES) {
    const { sql, params } = eventsOn(type, '?', clientId);
    figures[type] = await db.first(
      `SELECT count(*) AS count, coalesce(sum(${SOURCES[type].amount}), 0) AS amount ${sql}`,
      [day, ...params],
    );
  }
  return figures;
}

export async function dayEvents(
  db,
  { day, clientId, types = EVENT_TYPES, limit, offset = 0 },
) {
  const events = [];
  for (const type of types) {
    const { sql, params } = eventsOn(type, '?', clientId);
    const rows = await db.all(
      `SELECT e.id, ${SOURCES[type].amount} AS amount, ${SOURCES[type].columns},
         (SELECT name FROM clients WHERE id = e.clientId) AS clientName
       ${sql} LIMIT ?`,
      [day, ...params, offset + limit - events.length],
    );
    events.push(...rows.map(row => ({ ...row, type })));
  }
  return events.slice(offset);
}
