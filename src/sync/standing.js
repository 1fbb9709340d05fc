import { countUnsent } from './outbox.js';
import { readSyncState } from './syncState.js';

/** What the whole app shows of a database: whose it is, and how far it is synced. */
export async function readStanding(db) {
  const { cursor, ready, progress, lastSyncAt } = await readSyncState(db.all);
  const me = await db.store.get('users', db.user.id);
  const open = await db.first(
    "SELECT count(*) AS count FROM attention WHERE state = 'open'",
  );
  return {
    ready,
    progress,
    lastSyncAt,
    pending: await countUnsent(db.all),
    attention: open.count,
    business: await db.store.get('business', db.user.businessId),
    user: {
      ...db.user,
      displayName: me?.displayName ?? db.user.displayName,
      // A new role begins when the data that goes with it does.
      role: cursor?.role ?? db.user.role,
    },
  };
}
