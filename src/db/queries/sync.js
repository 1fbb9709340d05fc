import { describeAction } from '@dalguji/core/attention/describe.js';
import { namesOf } from '@dalguji/core/attention/names.js';
import { MAX_LINES } from '@dalguji/core/fields.js';

async function described(db, rows) {
  const flaggedNames = await namesOf(db.store, rows);
  const results = [];
  for (const [index, { payload, ...row }] of rows.entries()) {
    const about = await describeAction(db.store, { op: row.op, payload });
    const name = about.name ?? flaggedNames[index];
    results.push({ ...row, about: { ...about, name } });
  }
  return results;
}

/** What this phone has not sent yet, oldest first. */
export async function unsentActions(db, { limit, offset }) {
  const rows = await db.all(
    'SELECT id, op, at, payload FROM outbox ORDER BY seq LIMIT ? OFFSET ?',
    [limit, offset],
  );
  return described(
    db,
    rows.map(row => ({ ...row, payload: JSON.parse(row.payload) })),
  );
}

// Refused work comes first, in the order it was done: a sale can only be applied
// after the client that was added for it.
const OPEN = "state = 'open' ORDER BY kind DESC, at, attention.id";
const DEALT_WITH = "state <> 'open' ORDER BY at DESC, attention.id DESC";

/** Needs attention: what is `open`, or what has been dealt with. */
export async function attentionEntries(db, { open, limit, offset }) {
  // A flagged document is large, and its client is all that is needed of it.
  const rows = await db.rows(
    'attention',
    `SELECT attention.*, users.displayName AS userName,
       (SELECT clientId FROM documents WHERE refCollection = 'documents' AND id = refId) AS clientId
     FROM attention LEFT JOIN users ON users.id = attention.userId
     WHERE ${open ? OPEN : DEALT_WITH} LIMIT ? OFFSET ?`,
    [limit, offset],
  );
  return described(db, rows);
}

/** The open flags, as many as one action can dismiss. */
export async function openFlagIds(db) {
  const rows = await db.all(
    "SELECT id FROM attention WHERE state = 'open' AND kind = 'flagged' LIMIT ?",
    [MAX_LINES],
  );
  return rows.map(row => row.id);
}
