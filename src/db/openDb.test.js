import { createSqlJsDatabase } from '../../dev/sqlJsDatabase.js';
import { aClient, anId, aProduct, TODAY } from '../../test/builders.js';
import { aPhoneBusiness } from '../../test/phone.js';
import { openConnection } from './openConnection.js';

async function aPhoneWithASale() {
  const { db, add } = await aPhoneBusiness();
  const productId = (await add('products')).id;
  const sale = {
    id: anId(),
    clientId: (await add('clients')).id,
    date: TODAY,
    lines: [{ productId, qty: 1000, unitPrice: 1000, taxType: 'exempt' }],
  };
  return { db, sell: () => db.perform('postSale', sale) };
}

const COUNTS = `SELECT (SELECT count(*) FROM documents) AS documents,
  (SELECT count(*) FROM outbox) AS outbox`;

test('a screen never reads half of an action', async () => {
  const { db, sell } = await aPhoneWithASale();

  const selling = sell();
  const seen = [];
  for (let reads = 0; reads < 100; reads += 1) {
    seen.push(await db.first(COUNTS));
  }
  await selling;

  expect(seen.filter(({ documents, outbox }) => documents !== outbox)).toEqual(
    [],
  );
});

test('an action that fails midway leaves nothing behind', async () => {
  const { db, sell } = await aPhoneWithASale();
  await db.run(
    "CREATE TRIGGER noRoom BEFORE INSERT ON moves BEGIN SELECT raise(ABORT, 'disk full'); END",
  );

  await expect(sell()).rejects.toThrow('disk full');

  expect(await db.first(COUNTS)).toEqual({ documents: 0, outbox: 0 });
});

test('a sale saved twice by a double tap is kept once', async () => {
  const { db, sell } = await aPhoneWithASale();

  await Promise.allSettled([sell(), sell()]);

  expect(await db.first(COUNTS)).toEqual({ documents: 1, outbox: 1 });
});

test('an action too large for the server is refused before it can block the outbox', async () => {
  const { db } = await aPhoneBusiness();
  const clients = [aClient({ note: '가'.repeat(2_600_000) })];

  await expect(db.perform('saveClients', { clients })).rejects.toThrow(
    'sync.tooLarge',
  );
});

test('a driver’s phone refuses what only the office may do', async () => {
  const { db } = await aPhoneBusiness({ role: 'driver' });

  await expect(
    db.perform('saveProducts', { products: [aProduct()] }),
  ).rejects.toThrow('common.notAllowed');
});

test('provisional numbers count up within a day', async () => {
  const { db } = await aPhoneBusiness();

  const first = await db.nextProvisionalNumber('2027-01-08');

  expect(first).toMatch(/^P270108-\w{4}-01$/);
  expect(await db.nextProvisionalNumber('2027-01-08')).toBe(
    first.replace(/01$/, '02'),
  );
});

test('provisional numbers differ between phones', async () => {
  const numberOnANewPhone = async () =>
    (await aPhoneBusiness()).db.nextProvisionalNumber(TODAY);

  expect(await numberOnANewPhone()).not.toBe(await numberOnANewPhone());
});

test('an updated app runs only the migrations that its database lacks', async () => {
  const database = createSqlJsDatabase();
  const released = [
    'CREATE TABLE notes (text)',
    "INSERT INTO notes VALUES ('kept')",
  ];
  await (await openConnection(database, 'db', [released])).close();

  const updated = await openConnection(database, 'db', [
    released,
    ['ALTER TABLE notes ADD author'],
  ]);

  expect(await updated.execute('SELECT * FROM notes')).toEqual([
    { text: 'kept', author: null },
  ]);
});

test('work that outlives its session never reaches the closed database', async () => {
  const { db } = await aPhoneBusiness();

  await db.close();

  await expect(db.all('SELECT 1')).rejects.toThrow('sync.sessionOver');
});
