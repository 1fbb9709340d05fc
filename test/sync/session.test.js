import { Problem } from '@dalguji/core/Problem.js';
import { eventually } from '../../dev/world/eventually.js';
import { dbNameOf } from '../../src/db/openDb.js';
import { signOut } from '../../src/store/session.js';
import { settingChanged } from '../../src/store/settings.js';
import { aSharedServer } from '../server/sharedServer.js';
import { aBareDevice } from './bareDevice.js';
import { anOwnersApp, launch } from './runningPhone.js';
import { booksOf } from './team.js';

const server = aSharedServer();

const isSignedOut = ({ session }) => session.status === 'signedOut';
const productsOf = ({ user }) =>
  booksOf(server, user.businessId).find('products');

async function withOneUnsentRow() {
  const app = await anOwnersApp(server);
  app.device.network.set(false);
  await app.addProduct();
  return app;
}

async function refusedWithOneUnsentRow() {
  const app = await withOneUnsentRow();
  await server.as(app.owner).post('/auth/sign-out');
  app.device.network.set(true);
  await app.until(isSignedOut);
  return app;
}

test('a user is still signed in when the app is reopened offline', async () => {
  const app = await anOwnersApp(server);
  app.device.network.set(false);

  const { state } = await app.relaunch();

  expect(state().session).toMatchObject({
    status: 'ready',
    business: { name: '한빛식자재' },
  });
});

test('a 401 with a full outbox leads to Sign in, with the unsent count', async () => {
  const app = await refusedWithOneUnsentRow();

  expect(app.state().session).toMatchObject({
    unsent: 1,
    ended: { code: 'signIn.signedOut' },
  });
  expect(await app.device.keychain.get('session')).toBeNull();
});

test('the unsent count is still shown when the app is reopened', async () => {
  const app = await refusedWithOneUnsentRow();

  const { state } = await app.relaunch();

  expect(state().session).toMatchObject({ status: 'signedOut', unsent: 1 });
});

test('sync resumes after signing in again', async () => {
  const app = await refusedWithOneUnsentRow();

  await app.signIn(await server.signIn(app.owner.email));
  await app.until(({ sync }) => sync.pending === 0);

  expect(await productsOf(app.owner)).toHaveLength(1);
});

test('the next user of a phone neither sees nor sends the last one’s work', async () => {
  const app = await refusedWithOneUnsentRow();
  const next = await server.anOwner();

  await app.signIn(next);

  expect(await app.phone.db.store.find('products')).toEqual([]);
  expect(await productsOf(next)).toEqual([]);
});

/** The status of the first request with this token that the server turns down. */
async function refusalOf(person) {
  const pull = () => server.as(person).get('/sync/pull');
  await eventually('the token to be refused', async () => !(await pull()).ok);
  return (await pull()).status;
}

async function signedOutOffline() {
  const app = await anOwnersApp(server);
  app.device.network.set(false);
  const post = jest.spyOn(app.phone.api, 'post');
  post.mockRejectedValue(new Problem('common.offline'));
  app.dispatch(signOut());
  await eventually('a try at signing out', () => post.mock.lastCall);
  post.mockRestore();
  return app;
}

test('signing out ends the session on the server', async () => {
  const app = await anOwnersApp(server);

  app.dispatch(signOut());

  expect(await refusalOf(app.owner)).toBe(401);
});

test('signing out offline ends the session when the network is back', async () => {
  const app = await signedOutOffline();

  app.device.network.set(true);

  expect(await refusalOf(app.owner)).toBe(401);
});

test('signing out offline ends the session when the app is next opened', async () => {
  const app = await signedOutOffline();

  await app.relaunch();

  expect(await refusalOf(app.owner)).toBe(401);
});

test('a user who asks to be forgotten leaves no data on the phone', async () => {
  const app = await withOneUnsentRow();
  app.dispatch(signOut({ forget: true }));
  await app.until(isSignedOut);
  app.device.network.set(true);

  await app.signIn(await server.signIn(app.owner.email));

  expect(await app.phone.db.store.find('products')).toEqual([]);
});

test('a phone erases its copy on hearing that the business was deleted', async () => {
  const app = await withOneUnsentRow();
  await server
    .as(app.owner)
    .delete('/business')
    .send({ confirmation: '한빛식자재' });
  const remove = jest.spyOn(app.device.database, 'remove');

  app.device.network.set(true);

  await eventually('a database to be removed', () => remove.mock.lastCall);
  expect(remove).toHaveBeenCalledWith(dbNameOf(app.owner.user));
});

test('a call with a token of its own does not end the session when refused', async () => {
  const { phone, syncNow } = await anOwnersApp(server);
  const headers = { Authorization: 'Bearer another' };

  await expect(phone.api.get('/invites', { headers })).rejects.toMatchObject({
    status: 401,
  });

  expect(await syncNow()).toBe(true);
});

test('an employee’s screens follow his new role', async () => {
  const boss = await anOwnersApp(server);
  const employee = await server.anEmployee(boss.owner, 'driver');
  const app = await launch(aBareDevice({ apiUrl: server.url }));
  await app.signIn(employee);
  await boss.syncNow();

  await boss.phone.db.perform('setRole', {
    id: employee.user.id,
    role: 'office',
  });
  await boss.syncNow();
  await app.syncNow();

  expect(app.state().session).toMatchObject({
    status: 'ready',
    user: { role: 'office' },
  });
});

test('a setting is remembered with nobody signed in', async () => {
  const app = await launch(aBareDevice());
  app.dispatch(settingChanged({ key: 'language', value: 'en' }));

  const { state } = await app.relaunch();

  expect(state().settings.language).toBe('en');
});
