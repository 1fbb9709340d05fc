import { aDatabase } from '../postgres.js';
import { simulate } from './simulate.js';

let database;

beforeAll(async () => {
  database = await aDatabase();
});
afterAll(() => database.drop());

test.each([1, 2, 3])(
  'after a day of faults the phones and the books agree (seed %i)',
  async seed => {
    const { actions } = await simulate(database.store, seed);

    expect(actions.length).toBeGreaterThan(50);
  },
);

test('the simulation catches a phone that keeps no before-images', async () => {
  const tamper = phone =>
    phone.db.run(
      `CREATE TRIGGER planted BEFORE INSERT ON beforeImages
       BEGIN SELECT raise(IGNORE); END`,
    );

  await expect(simulate(database.store, 1, { tamper })).rejects.toThrow(
    'differ from the server’s',
  );
});

test('the simulation catches a server that forgets what it has answered', async () => {
  const { store } = database;
  const forgetful = {
    ...store,
    writeBusiness: (id, work) =>
      store.writeBusiness(id, (business, parts) =>
        work({ ...business, recordOutcome: async () => {} }, parts),
      ),
  };

  await expect(simulate(forgetful, 1)).rejects.toThrow('several outcomes');
});
