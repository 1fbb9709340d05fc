// One contract for the two forms of the server's store of businesses.
import { randomUUID } from 'node:crypto';
import { createFakeStore } from '../dev/fake/store.js';
import { migrate } from '../server/src/migrations/index.js';
import { connectToPostgres } from '../server/src/store/connect.js';
import { aClient, aProduct, TODAY } from './builders.js';
import { aDatabase, anEmptyDatabase } from './postgres.js';

let postgres;

beforeAll(async () => {
  postgres = await aDatabase();
});
afterAll(() => postgres.drop());

const FORMS = { memory: createFakeStore, PostgreSQL: () => postgres.store };

const addClient =
  id =>
  ({ store }) =>
    store.insert('clients', [aClient({ id })]);
const findClients = ({ store }) => store.find('clients');
const takeNumber = business => business.nextNumber('documents', TODAY);

describe.each(Object.keys(FORMS))('a business on %s', form => {
  async function aStoredBusiness() {
    const store = FORMS[form]();
    const id = randomUUID();
    await store.createBusiness(id, addClient('first'));
    return {
      store,
      id,
      write: work => store.writeBusiness(id, work),
      read: work => store.readBusiness(id, work),
    };
  }

  test('keeps nothing of work that fails', async () => {
    const { write, read } = await aStoredBusiness();

    await expect(
      write(async business => {
        await addClient('second')(business);
        throw new Error('midway');
      }),
    ).rejects.toThrow('midway');

    expect(await read(findClients)).toHaveLength(1);
  });

  test('gives writers that come together versions of their own', async () => {
    const { store, id, write } = await aStoredBusiness();

    await Promise.all([...'abcdefgh'].map(name => write(addClient(name))));

    expect(await store.headOf(id)).toEqual({ id, epoch: 1, version: 9 });
  });

  test('shows a reader nothing that is written while he reads', async () => {
    const { write, read } = await aStoredBusiness();

    const seen = await read(async business => {
      await write(addClient('second'));
      return findClients(business);
    });

    expect(seen).toHaveLength(1);
  });

  test('lists changes by page, a rewritten row in its later place', async () => {
    const { write, read } = await aStoredBusiness();
    const options = { collections: ['clients', 'products'], limit: 2 };
    await write(addClient('second'));
    await write(({ store }) =>
      store.insert('products', [aProduct({ id: 'rice' })]),
    );
    await write(({ store }) =>
      store.update('clients', [{ id: 'first', note: '!' }]),
    );

    const page = await read(business => business.changesSince(0, options));
    const next = await read(business =>
      business.changesSince(page.lastVersion, options),
    );

    expect(page.changes).toMatchObject({
      clients: [{ id: 'second' }],
      products: [{ id: 'rice' }],
    });
    expect(next).toMatchObject({
      count: 1,
      changes: { clients: [{ id: 'first' }] },
    });
  });

  test('counts each day and series from one', async () => {
    const { write } = await aStoredBusiness();

    const numbers = await write(async ({ nextNumber }) => [
      await nextNumber('documents', '2027-01-08'),
      await nextNumber('documents', '2027-01-08'),
      await nextNumber('documents', '2027-01-09'),
      await nextNumber('taxInvoices', '2027-01-08'),
    ]);

    expect(numbers).toEqual([
      '20270108-001',
      '20270108-002',
      '20270109-001',
      '20270108-001',
    ]);
  });

  test('raises a counter but never lowers it', async () => {
    const { write } = await aStoredBusiness();
    const raiseTo = count =>
      write(business =>
        business.raiseCounters([{ series: 'documents', day: TODAY, count }]),
      );

    await raiseTo(999);
    await raiseTo(5);

    expect(await write(takeNumber)).toBe('20270108-1000');
  });

  test('keeps only its users in a new epoch', async () => {
    const { store, id, write, read } = await aStoredBusiness();
    const user = {
      id: 'u',
      displayName: '한대표',
      role: 'owner',
      active: true,
    };
    await write(business => business.store.insert('users', [user]));

    await write(business => business.startEpoch());

    expect(await store.headOf(id)).toMatchObject({ epoch: 2 });
    expect(await read(findClients)).toEqual([]);
    expect(await store.findUser(id, 'u')).toMatchObject(user);
  });

  test('is gone once deleted', async () => {
    const { store, id, read } = await aStoredBusiness();

    await store.deleteBusiness(id);

    expect(await store.businessIds()).not.toContain(id);
    await expect(read(findClients)).rejects.toThrow('common.notFound');
  });
});

test('two processes that start together migrate the database once', async () => {
  const database = await anEmptyDatabase();
  const second = connectToPostgres(database.url);
  try {
    await Promise.all([migrate(database.knex), migrate(second)]);

    expect(
      await second('knex_migrations').where({ name: 'businesses' }),
    ).toHaveLength(1);
  } finally {
    await second.destroy();
    await database.drop();
  }
});
