import {
  MAX_DAYS_LATE,
  MIN_RHYTHM_DAYS,
  rhythmOf,
} from '@dalguji/core/calendar/rhythm.js';

const BATCH = 50;

const withRhythm = ({ days, ...client }, today) => ({
  ...client,
  ...rhythmOf(JSON.parse(days ?? '[]'), today),
});

export async function clientRhythm(db, { clientId, today }) {
  const client = await db.first(
    `SELECT c.id, c.name, c.phone, r.days
     FROM clients c LEFT JOIN clientRhythms r ON r.clientId = c.id WHERE c.id = ?`,
    [clientId],
  );
  return client && withRhythm(client, today);
}

// The index narrows the clients down, and their rhythms decide.
const mayBeLate = (db, today, offset) =>
  db.all(
    `SELECT c.id, c.name, c.phone, r.days
     FROM clientRhythms r CROSS JOIN clients c ON c.id = r.clientId
     WHERE r.dueAround < julianday(?) AND r.dueAround >= julianday(?) - ${MAX_DAYS_LATE}
       AND json_array_length(r.days) >= ${MIN_RHYTHM_DAYS}
       AND c.archived = 0 AND c.deleted = 0
     ORDER BY r.dueAround DESC LIMIT ${BATCH} OFFSET ?`,
    [today, today, offset],
  );

/** Clients who are late against their own rhythm. Those a call can still win come first. */
export async function lateClients(db, { today, limit, offset = 0 }) {
  const late = [];
  let rows;
  let readCount = 0;
  do {
    rows = await mayBeLate(db, today, readCount);
    readCount += rows.length;
    late.push(
      ...rows
        .map(client => withRhythm(client, today))
        .filter(client => client.daysLate > 0),
    );
  } while (rows.length === BATCH && late.length < offset + limit);
  return late
    .sort((a, b) => a.daysLate - b.daysLate)
    .slice(offset, offset + limit);
}
