// One contract for the three forms of the store that actions run against.
import { randomUUID } from 'node:crypto';
import { createMemoryStore } from '../dev/memoryStore.js';
import { aClient, aProduct } from './builders.js';
import { aPhoneBusiness } from './phone.js';
import { aDatabase } from './postgres.js';

let postgres;

beforeAll(async () => {
  postgres = await aDatabase();
});
afterAll(() => postgres.drop());

const FORMS = {
  memory: work => work(createMemoryStore()),
  SQLite: async work => work((await aPhoneBusiness()).store),
  PostgreSQL: work =>
    postgres.store.createBusiness(randomUUID(), ({ store }) => work(store)),
};

const idsOf = rows => rows.map(row => row.id);

const someClients = [
  aClient({ id: 'c', name: 'a', termsDays: 30, archived: true }),
  aClient({ id: 'a', name: '가', termsDays: null }),
  aClient({ id: 'd', name: 'B', termsDays: 7 }),
  aClient({ id: 'b', name: 'a', termsDays: 0 }),
];

describe.each(Object.keys(FORMS))('the store on %s', form => {
  const withStore = work => () => FORMS[form](work);
  const findAmongClients = (...args) =>
    FORMS[form](async store => {
      await store.insert('clients', someClients);
      return idsOf(await store.find('clients', ...args)).join('');
    });

  test(
    'gives back text, large amounts and coordinates exactly',
    withStore(async store => {
      const client = aClient({
        name: `"똠" '양' \\ {a,b} ? :id 🍚`,
        code: '007',
        note: 'NULL',
        creditLimit: Number.MAX_SAFE_INTEGER,
        lat: 37.566535123456786,
        lng: 127,
      });
      await store.insert('clients', [client]);

      expect(await store.get('clients', client.id)).toMatchObject(client);
    }),
  );

  test(
    'gives back days, times and lines exactly',
    withStore(async store => {
      const order = {
        id: 'o',
        clientId: 'a',
        state: 'new',
        deliveryDate: '2027-07-01',
        createdAt: '2027-06-30T20:30:00.120Z',
        lines: [{ qty: 1150, productId: 'p', note: '"1"', more: null }],
      };
      await store.insert('clients', someClients);
      await store.insert('orders', [order]);

      expect(await store.get('orders', 'o')).toMatchObject(order);
    }),
  );

  test(
    'stores a missing field as null, or false, and drops an unknown one',
    withStore(async store => {
      await store.insert('clients', [aClient({ id: 'a', extra: 1 })]);
      const stored = await store.get('clients', 'a');

      expect(stored).toMatchObject({ phone: null, deleted: false });
      expect(stored).not.toHaveProperty('extra');
    }),
  );

  test(
    'leaves out ids that it does not have',
    withStore(async store => {
      await store.insert('clients', someClients);

      expect(await store.get('clients', 'x')).toBeNull();
      expect([
        ...(await store.getMany('clients', ['b', 'x', 'a', 'b'])).keys(),
      ]).toEqual(['a', 'b']);
    }),
  );

  test('refuses to insert an id twice', async () => {
    const insertTwice = withStore(async store => {
      await store.insert('clients', [aClient({ id: 'a' })]);
      await store.insert('clients', [aClient({ id: 'a' })]);
    });

    await expect(insertTwice()).rejects.toThrow('sync.alreadyRecorded');
  });

  test(
    'changes only the fields that each patch names',
    withStore(async store => {
      await store.insert('clients', someClients);

      await store.update('clients', [
        { id: 'c', termsDays: null, name: undefined },
        { id: 'd', archived: true },
        { id: 'x', name: 'nobody' },
      ]);

      expect(
        await store.find('clients', { id: ['c', 'd', 'x'] }),
      ).toMatchObject([
        { name: 'a', termsDays: null, archived: true },
        { name: 'B', termsDays: 7, archived: true },
      ]);
    }),
  );

  test(
    'lets the later of two patches to one row win',
    withStore(async store => {
      await store.insert('clients', someClients);

      await store.update('clients', [
        { id: 'a', name: 'first', note: 'kept' },
        { id: 'a', name: 'second' },
      ]);

      expect(await store.get('clients', 'a')).toMatchObject({
        name: 'second',
        note: 'kept',
      });
    }),
  );

  test(
    'writes and reads thousands of rows in one call',
    withStore(async store => {
      const products = Array.from({ length: 5000 }, () => aProduct());

      await store.insert('products', products);
      await store.update(
        'products',
        products.map(({ id }) => ({ id, sellPrice: 1 })),
      );

      expect(
        await store.find('products', { id: idsOf(products), sellPrice: 1 }),
      ).toHaveLength(5000);
    }),
  );

  test.each([
    [{}, 'abcd'],
    [{ name: 'a', archived: false }, 'b'],
    [{ termsDays: null }, 'a'],
    [{ termsDays: undefined }, ''],
    [{ termsDays: [0, 7] }, 'bd'],
    [{ termsDays: [null, 7] }, 'ad'],
    [{ termsDays: [] }, ''],
    [{ termsDays: { gt: 0, lte: 30 } }, 'cd'],
    [{ termsDays: { gte: 0, lt: 30 } }, 'bd'],
    [{ termsDays: { not: 7 } }, 'abc'],
    [{ termsDays: { not: null } }, 'bcd'],
  ])('finds %j', async (where, ids) => {
    expect(await findAmongClients(where)).toBe(ids);
  });

  test.each([
    ['text by code point, and ties by id', { orderBy: ['name'] }, 'dbca'],
    ['null before any value', { orderBy: ['termsDays'] }, 'abdc'],
    ['downwards, up to a limit', { orderBy: ['-termsDays'], limit: 3 }, 'cdb'],
    ['ties as it is told to', { orderBy: ['name', '-id'] }, 'dcba'],
  ])('sorts %s', async (_how, options, ids) => {
    expect(await findAmongClients({}, options)).toBe(ids);
  });

  test('lets no unknown field into a query', async () => {
    await expect(findAmongClients({ '1 = 1 or id': 1 })).rejects.toThrow(
      'has no field',
    );
  });
});
