import { newId } from '../../src/db/newId.js';
import { aProduct } from '../builders.js';
import { aSharedServer, outcomeOf } from '../server/sharedServer.js';
import { aSyncedTeam, syncAll } from './team.js';

const server = aSharedServer();

const aRow = fields => ({
  id: newId(),
  op: 'saveProducts',
  payload: { products: [aProduct()] },
  at: new Date().toISOString(),
  epoch: 1,
  ...fields,
});

const push = (phone, rows) =>
  server.as(phone).post('/sync/push').send({ rows });

const reasonsIn = reply => reply.body.results.map(result => result.reason);

test('of five rows with the second refused, four sync and one needs attention', async () => {
  const { owner, clerk, books, client, sell } = await aSyncedTeam(server);
  const addProduct = () =>
    clerk.perform('saveProducts', { products: [aProduct({ name: '새것' })] });
  await sell(owner);
  await owner.sync();

  await addProduct();
  await clerk.perform('deleteClient', { id: client.id });
  await addProduct();
  await addProduct();
  await addProduct();
  await clerk.sync();

  expect(await books.find('products', { name: '새것' })).toHaveLength(4);
  expect(await clerk.find('attention')).toMatchObject([
    { kind: 'refused', code: 'clients.hasHistory', payload: { id: client.id } },
  ]);
});

test('what the server refuses is undone on the phone', async () => {
  const { owner, clerk, client, sell } = await aSyncedTeam(server);
  await sell(owner);
  await clerk.perform('deleteClient', { id: client.id });

  await syncAll(owner, clerk);

  expect(await clerk.get('clients', client.id)).toMatchObject({
    deleted: false,
  });
});

test('a row that breaks a constraint is refused and does not block the next', async () => {
  const { owner } = await aSyncedTeam(server);
  await server.database.knex.raw(
    "alter table products add check (name <> '금지')",
  );
  const forbidden = aRow({
    payload: { products: [aProduct({ name: '금지' })] },
  });

  const reply = await push(owner, [forbidden, aRow()]);

  expect(reasonsIn(reply)).toEqual(['sync.failed', null]);
});

test('a refused action leaves none of its rows and uses no number', async () => {
  const { owner, books, sell } = await aSyncedTeam(server);
  await server.database.knex.raw('alter table moves add check (qty <> -13000)');

  await sell(owner, 13);
  await sell(owner, 1);
  await owner.sync();

  expect(await books.find('documents')).toMatchObject([
    { number: expect.stringMatching(/-001$/) },
  ]);
  expect(await books.find('ledger')).toHaveLength(1);
});

test.each([
  ['an unknown op', { op: 'fromTheFuture' }, 'common.unknownAction'],
  ['a payload of null', { payload: null }, 'common.invalid'],
  [
    'text that PostgreSQL cannot hold',
    { payload: '\0\ud800' },
    'common.invalid',
  ],
])(
  'a row with %s is refused, and still reaches its author',
  async (_what, fields, code) => {
    const { owner } = await aSyncedTeam(server);

    await push(owner, [aRow(fields)]).expect(200);
    await owner.sync();

    expect(await owner.find('attention')).toMatchObject([{ code }]);
  },
);

test.each([
  ['no rows', []],
  ['too many rows', Array.from({ length: 101 }, () => aRow())],
  ['an id that is no UUID', [aRow({ id: 'x' })]],
  ['a time that is no time', [aRow({ at: '0000-01-01T00:00:00.000Z' })]],
])('a push with %s is a bad request', async (_what, rows) => {
  const reply = await push(await server.anOwner(), rows);

  expect(reply.status).toBe(400);
});

test('a pull from a cursor that is no number is a bad request', async () => {
  const reply = await server
    .as(await server.anOwner())
    .get('/sync/pull?since=1e99');

  expect(outcomeOf(reply)).toBe('400 common.invalid');
});

describe('a deactivated user with unsent rows', () => {
  async function afterHisLastSync() {
    const team = await aSyncedTeam(server);
    const { owner, driver, aStop, deliver } = team;
    const sale = await deliver(driver, await aStop());
    await owner.perform('setActive', { id: driver.user.id, active: false });
    await owner.sync();
    const refusal = await driver.sync().catch(problem => problem);
    await owner.sync();
    return { ...team, sale, refusal };
  }

  test('has them parked in Needs attention', async () => {
    const { owner, driver } = await afterHisLastSync();

    expect(await driver.outbox()).toEqual([]);
    expect(await owner.find('documents')).toEqual([]);
    expect(await owner.find('attention')).toMatchObject([
      { op: 'completeStop', code: 'sync.deactivated', userId: driver.user.id },
    ]);
  });

  test('gets 403 for anything else', async () => {
    const { refusal } = await afterHisLastSync();

    expect(refusal.status).toBe(403);
  });

  test('is still the author of what the owner then applies', async () => {
    const { owner, driver, books, sale } = await afterHisLastSync();
    const [entry] = await owner.find('attention');

    await owner.perform('applyAttention', { id: entry.id });
    await owner.sync();

    expect(await books.get('documents', sale.id)).toMatchObject({
      status: 'posted',
      createdBy: driver.user.id,
    });
  });
});

test('a push behind a long restore is told to try again, not refused', async () => {
  const owner = await server.anOwner();

  const reply = await server.store.writeBusiness(owner.user.businessId, () =>
    push(owner, [aRow()]),
  );

  expect(outcomeOf(reply)).toBe('503 common.serverError');
});
