import { applyPage } from './pages.js';

export const addToInbox = (execute, page) =>
  execute('INSERT INTO inbox (cursor, page) VALUES (?, ?)', [
    JSON.stringify(page.cursor),
    JSON.stringify(page),
  ]);

export const emptyInbox = execute => execute('DELETE FROM inbox');

/** Where the waiting pages end, or null if there are none. */
export async function inboxCursor(execute) {
  const [last] = await execute(
    'SELECT cursor FROM inbox ORDER BY seq DESC LIMIT 1',
  );
  return last ? JSON.parse(last.cursor) : null;
}

/** Applies the waiting pages, one in memory at a time. True if any held rows. */
export async function applyInbox(execute) {
  let changed = false;
  for (const { seq } of await execute('SELECT seq FROM inbox ORDER BY seq')) {
    const [row] = await execute('SELECT page FROM inbox WHERE seq = ?', [seq]);
    changed = (await applyPage(execute, JSON.parse(row.page))) || changed;
  }
  await emptyInbox(execute);
  return changed;
}
