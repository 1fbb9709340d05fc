import { createSqlJsDatabase } from '../dev/sqlJsDatabase.js';
import { openDb } from '../src/db/openDb.js';
import { createSqliteStore } from '../src/db/sqliteStore.js';
import { createPhone } from '../src/store/createPhone.js';
import { SETTINGS_DB } from '../src/store/settingsSaga.js';
import { updateSyncState } from '../src/sync/syncState.js';
import { aBusiness } from './builders.js';
import { aBareDevice, until } from './sync/bareDevice.js';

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

/**
 * The same business on a phone that is running, signed in and offline. Hand
 * `phone` to DataProvider. `seed(business)` runs before the app opens.
 */
export async function aRunningPhone({ role, device, seed } = {}) {
  const files = createSqlJsDatabase();
  const userFile = await files.open('user');
  const database = {
    ...files,
    open: async name => (name === SETTINGS_DB ? files.open(name) : userFile),
  };
  const business = await aPhoneBusiness({ role, database });
  const seeded = await seed?.(business);

  const bare = aBareDevice({ online: false });
  const session = { token: 'offline', user: business.db.user };
  await bare.keychain.set('session', JSON.stringify(session));
  const { keychain, network } = bare;
  const phone = createPhone({
    device: { ...bare, ...device, database, keychain, network },
  });
  await Promise.race([
    phone.start().toPromise(),
    until(phone.store, state => state.session.status === 'ready'),
  ]);
  return { ...business, phone, db: phone.db, seeded };
}
