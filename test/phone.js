import { createSqlJsDatabase } from '../dev/sqlJsDatabase.js';
import { openDb } from '../src/db/openDb.js';
import { createSqliteStore } from '../src/db/sqliteStore.js';
import { updateSyncState } from '../src/sync/syncState.js';
import { aBusiness } from './builders.js';

const clock = { now: () => new Date() };

/**
 * `aBusiness` on a phone's real database, as if just synced. Its `perform` and
 * `add` stand for the server; `db.perform` is the phone's own, with its outbox.
 */
export async function aPhoneBusiness({
  role = 'owner',
  database = createSqlJsDatabase(),
} = {}) {
  const db = await openDb(
    { database, clock },
    { id: role, businessId: 'test' },
  );
  const business = await aBusiness({ store: createSqliteStore(db.all) });
  const { owner, clerk, driver, details } = business;
  const user = { owner, office: clerk, driver }[role];
  db.user = { ...user, businessId: details.id };
  await updateSyncState(db.all, {
    ready: true,
    cursor: { epoch: 1, role, since: 0 },
  });
  return { ...business, db };
}
