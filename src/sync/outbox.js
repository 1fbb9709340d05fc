import { MAX_PUSH_ROWS } from '@dalguji/core/store/protocol.js';

// Small enough to get through a weak signal within the time-out.
const BATCH_CHARACTERS = 250_000;

export const appendToOutbox = (execute, row) =>
  execute(
    `INSERT INTO outbox (id, collection, op, payload, at, epoch)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [
      row.id,
      row.collection,
      row.op,
      JSON.stringify(row.payload),
      row.at,
      row.epoch,
    ],
  );

export async function countUnsent(execute) {
  const [{ count }] = await execute('SELECT count(*) AS count FROM outbox');
  return count;
}

/** The oldest rows that make one push. A very large row goes by itself. */
export async function nextBatch(execute) {
  const sizes = await execute(
    'SELECT length(payload) AS size FROM outbox ORDER BY seq LIMIT ?',
    [MAX_PUSH_ROWS],
  );
  let characters = 0;
  const fitting = sizes.filter(({ size }) => {
    characters += size;
    return characters <= BATCH_CHARACTERS;
  });
  const rows = await execute(
    `SELECT id, collection, op, payload, attempts, at, epoch
     FROM outbox ORDER BY seq LIMIT ?`,
    [Math.max(fitting.length, 1)],
  );
  return rows.map(row => ({ ...row, payload: JSON.parse(row.payload) }));
}

const AMONG_IDS = 'id IN (SELECT value FROM json_each(?))';
const idsOf = rows => [JSON.stringify(rows.map(row => row.id))];

export const removeAnswered = (execute, results) =>
  execute(`DELETE FROM outbox WHERE ${AMONG_IDS}`, idsOf(results));

export const countAttempt = (execute, rows) =>
  execute(
    `UPDATE outbox SET attempts = attempts + 1 WHERE ${AMONG_IDS}`,
    idsOf(rows),
  );
