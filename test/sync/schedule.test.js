import { INTERVAL_MS } from '../../src/store/syncSaga.js';
import { aBareDevice } from './bareDevice.js';
import { answers, isPush } from './lines.js';
import { launch } from './runningPhone.js';

const user = { id: 'owner', businessId: 'shop', role: 'owner' };
const cursor = { epoch: 1, role: 'owner', since: 1 };

// When sync runs is all that matters here, so the server only ever agrees.
async function agrees(_send, request) {
  const data = isPush(request)
    ? { results: JSON.parse(request.data).rows }
    : { changes: {}, views: {}, cursor, latest: 1 };
  return { status: 200, data };
}

async function anApp(options) {
  const app = await launch(aBareDevice(), options);
  const server = jest.fn(agrees);
  app.phone.api.defaults.adapter = request => server(null, request);
  jest.useFakeTimers();
  await app.signIn({ token: 'token', user });
  server.mockClear();

  const callsWithin = async ms => {
    await jest.advanceTimersByTimeAsync(ms);
    return server.mock.calls.map(([, request]) => request.url);
  };
  return { ...app, server, callsWithin };
}

afterEach(() => jest.useRealTimers());

test('an action is pushed at once, and then the news is pulled', async () => {
  const app = await anApp();

  await app.addProduct();

  expect(await app.callsWithin(0)).toEqual(['/sync/push', '/sync/pull']);
  expect(app.badge()).toBe('synced');
});

test('an idle app pulls at intervals', async () => {
  const app = await anApp();

  expect(await app.callsWithin(2.5 * INTERVAL_MS)).toHaveLength(2);
});

test('an app that comes to the foreground pulls at once', async () => {
  const app = await anApp();

  app.device.appState.set(true);

  expect(await app.callsWithin(0)).toEqual(['/sync/pull']);
});

test('with no network nothing is tried, and the badge says offline', async () => {
  const app = await anApp();
  app.device.network.set(false);

  await app.addProduct();

  expect(await app.callsWithin(10 * INTERVAL_MS)).toEqual([]);
  expect(app.badge()).toBe('offline');
});

test('what was done offline goes up on reconnecting', async () => {
  const app = await anApp();
  app.device.network.set(false);
  await app.addProduct();

  app.device.network.set(true);

  expect(await app.callsWithin(0)).toContain('/sync/push');
});

test('a failing server is tried less and less often, and the badge says pending', async () => {
  const app = await anApp();
  app.server.mockImplementation(answers(500));

  await app.addProduct();

  // After about 0, 2, 6, 14, 30 and 62 seconds.
  expect(await app.callsWithin(63_000)).toHaveLength(6);
  expect(app.badge()).toBe('pending');
});

test('more work does not cut a back-off short, but Sync now does', async () => {
  const app = await anApp();
  app.server.mockImplementationOnce(answers(500));
  await app.addProduct();
  await app.callsWithin(0);

  await app.addProduct();

  expect(await app.callsWithin(1000)).toHaveLength(1);
  expect(await app.syncNow()).toBe(true);
});

test('a request is given 15 seconds', async () => {
  const app = await anApp();

  await app.addProduct();
  await app.callsWithin(0);

  expect(app.server.mock.calls.map(([, { timeout }]) => timeout)).toEqual([
    15_000, 15_000,
  ]);
});

test('jobs run after a good sync only', async () => {
  const job = jest.fn(async () => {});
  const app = await anApp({ jobs: [job] });
  app.server.mockImplementationOnce(answers(500));
  job.mockClear();

  await app.syncNow();
  await app.syncNow();

  expect(job).toHaveBeenCalledTimes(1);
});

test('a job that breaks is reported and stops no other', async () => {
  const bug = new TypeError('bug');
  const next = jest.fn(async () => {});

  const app = await anApp({ jobs: [() => Promise.reject(bug), next] });
  await app.callsWithin(0);

  expect(app.device.crashes.reported).toEqual([bug]);
  expect(next).toHaveBeenCalled();
});
