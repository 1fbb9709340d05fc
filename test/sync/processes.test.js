import { eventually } from '../../dev/world/eventually.js';
import { aSharedServer } from '../server/sharedServer.js';
import { aServerProcess } from './serverProcess.js';
import { aSyncedTeam, stockOn, syncAll } from './team.js';

const server = aSharedServer();
const processes = [];

afterEach(() => Promise.all(processes.splice(0).map(({ kill }) => kill())));

async function startProcess() {
  const url = new URL(server.database.url);
  url.searchParams.set('application_name', server.database.name);
  processes.push(await aServerProcess(url.href));
  return processes.at(-1);
}

function syncThrough({ url }, phone) {
  phone.api.defaults.baseURL = url;
  return phone.sync();
}

async function sellTen({ sell }, phone) {
  for (let count = 0; count < 10; count += 1) {
    await sell(phone);
  }
}

const countsOf = documents =>
  documents.map(({ number }) => Number(number.slice(-3))).sort((a, b) => a - b);
const upTo = length => Array.from({ length }, (_, index) => index + 1);

/**
 * Starts a push of ten sales, a purchase and ten more, and calls `strike` while
 * the purchase is half written: it waits on a lock that the test holds.
 */
async function strikeMidPush(team, through, strike) {
  const { knex, name } = server.database;
  const connections = () =>
    knex('pg_stat_activity').where({ application_name: name });
  await sellTen(team, team.owner);
  await team.owner.perform(
    'postPurchase',
    team.aDocument(50, { payment: { method: 'cash', amount: 1 } }),
  );
  await sellTen(team, team.owner);

  return knex.transaction(async lock => {
    await lock.raw('lock table payments in share mode');
    const failure = syncThrough(through, team.owner).catch(problem => problem);
    await eventually('the push to wait', () =>
      connections().where({ wait_event: 'relation' }).first(),
    );
    await strike(connections);
    return failure;
  });
}

test('phones that push to two processes at once get one unbroken run of numbers', async () => {
  const team = await aSyncedTeam(server);
  const { owner, clerk, books } = team;
  const [first, second] = [await startProcess(), await startProcess()];
  await sellTen(team, owner);
  await sellTen(team, clerk);

  await Promise.all([syncThrough(first, owner), syncThrough(second, clerk)]);
  await syncAll(owner, clerk);

  expect(countsOf(await books.find('documents'))).toEqual(upTo(20));
  expect(await owner.find('documents')).toEqual(await clerk.find('documents'));
});

test('the same rows sent to two processes at once are run once', async () => {
  const team = await aSyncedTeam(server);
  const { owner, books } = team;
  await sellTen(team, owner);
  const rows = (await owner.outbox()).map(row => ({
    ...row,
    payload: JSON.parse(row.payload),
  }));
  const both = [await startProcess(), await startProcess()];

  const [first, second] = await Promise.all(
    both.map(({ url }) =>
      owner.api.post('/sync/push', { rows }, { baseURL: url }),
    ),
  );

  expect(second.data).toEqual(first.data);
  expect(await stockOn(books)).toBe(-10);
});

test('killing a process mid-push loses nothing and doubles nothing', async () => {
  const team = await aSyncedTeam(server);
  const doomed = await startProcess();

  const failure = await strikeMidPush(team, doomed, () => doomed.kill());
  await syncThrough(server, team.owner);

  expect(failure.code).toBe('common.offline');
  expect(countsOf(await team.owner.find('documents'))).toEqual(upTo(21));
  expect(await stockOn(team.books)).toBe(30);
});

test('dropped database connections refuse no row, and the same process carries on', async () => {
  const team = await aSyncedTeam(server);
  const survivor = await startProcess();
  const { knex } = server.database;

  const failure = await strikeMidPush(team, survivor, connections =>
    connections().select(knex.raw('pg_terminate_backend(pid)')),
  );
  await syncThrough(survivor, team.owner);

  expect(failure.status).toBe(503);
  expect(countsOf(await team.owner.find('documents'))).toEqual(upTo(21));
  expect(await team.owner.find('attention')).toEqual([]);
});
