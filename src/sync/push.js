import { TIMEOUT_MS } from '../api/createApi.js';
import { countAttempt, nextBatch, removeAnswered } from './outbox.js';

// A bulk import cannot be split, so each further megabyte of it gets its own
// time-out. Otherwise a weak signal would hold up every row behind it for good.
const timeoutFor = rows =>
  TIMEOUT_MS * Math.ceil(JSON.stringify(rows).length / 1_000_000);

async function pushBatch({ db, api, clock, signal }, rows) {
  try {
    const options = { signal, timeout: timeoutFor(rows) };
    const sentAt = clock.now().toISOString();
    const { data } = await api.post('/sync/push', { rows, sentAt }, options);
    await db.transaction(execute => removeAnswered(execute, data.results));
  } catch (error) {
    await db.transaction(execute => countAttempt(execute, rows));
    throw error;
  }
}

/**
 * Sends the outbox, oldest first, until it is empty. A row leaves it only once
 * the server has answered for it; a refused one is then in Needs attention.
 */
export async function pushAll(link) {
  const { db } = link;
  let rows = await db.transaction(nextBatch);
  while (rows.length > 0) {
    await pushBatch(link, rows);
    db.announce('progress');
    rows = await db.transaction(nextBatch);
  }
}
