import { collections } from '@dalguji/core/schema/index.js';
import { render, waitFor } from '@testing-library/react-native';
import { openDb } from '../src/db/openDb.js';
import { createSqliteStore } from '../src/db/sqliteStore.js';
import { usePhone } from '../src/hooks/usePhone.js';
import { navigationRef } from '../src/navigation/navigationRef.js';
import { updateSyncState } from '../src/sync/syncState.js';
import { aBusiness } from './builders.js';
import { createFakeDevice } from './fakeDevice.js';

/** Leaves the device as a first sync would: the data, and a session to resume. */
async function signIn(device, business, user) {
  const db = await openDb({ database: device.database }, user);
  const store = createSqliteStore(db.all);
  for (const collection of Object.keys(collections)) {
    await store.insert(collection, await business.store.find(collection));
  }
  const cursor = { epoch: 1, role: user.role, since: 0 };
  await updateSyncState(db.all, { ready: true, cursor });
  await db.close();
  await device.keychain.set('session', JSON.stringify({ token: 'test', user }));
}

/**
 * What renderApp and renderScreen share. `seed` fills a business as the server
 * would; `draw({device, probe, seeded})` gives what to render for the user `as`
 * ('owner', 'clerk', 'driver', or null for nobody), with `probe` somewhere in it.
 */
export async function renderSignedIn({ as = 'owner', seed, ...options }, draw) {
  const { device, controls } = createFakeDevice(options);
  const business = await aBusiness();
  const { owner, clerk, driver, details } = business;
  const users = { owner, clerk, driver };
  const seeded = await seed?.({ ...business, users, device, controls });
  if (as) {
    await signIn(device, business, { ...users[as], businessId: details.id });
  }

  let phone;
  function Probe() {
    phone = usePhone();
    return null;
  }

  render(draw({ device, seeded, probe: <Probe /> }));
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));

  function route() {
    const { name, params } = navigationRef.getCurrentRoute();
    return { name, params };
  }

  return { db: phone.db, device, controls, users, seeded, route };
}
