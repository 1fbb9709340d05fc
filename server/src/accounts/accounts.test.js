import {
  aSharedServer,
  onBothStores,
  outcomeOf,
} from '../../../test/server/sharedServer.js';
import { BUSINESS_DETAILS } from '../../../test/server/startServer.js';
import { aTradingBusiness, rowsOf } from '../../../test/server/trade.js';

const CONFIRMED = { confirmation: BUSINESS_DETAILS.name };

onBothStores(server => {
  test('whoever creates a business is its owner', async () => {
    const { user } = await server.anOwner({ representative: '한대표' });

    expect(user).toMatchObject({ role: 'owner', displayName: '한대표' });
  });

  test('a double tap creates one business', async () => {
    const newcomer = await server.signIn();
    const create = () =>
      server.as(newcomer).post('/business').send(BUSINESS_DETAILS);

    const replies = await Promise.all([create(), create()]);

    expect(replies.map(outcomeOf).sort()).toEqual([
      '201',
      '409 signIn.alreadyMember',
    ]);
  });

  test('a deleted account is signed out on every phone', async () => {
    const { driver } = await server.aTeam();
    const secondPhone = await server.signIn(driver.email);

    await server.as(driver).delete('/account');

    expect(outcomeOf(await server.as(secondPhone).get('/sync/pull'))).toBe(
      '401 signIn.signedOut',
    );
  });

  test('a deleted account leaves a name on the records, and no e-mail', async () => {
    const { owner, driver } = await server.aTeam();

    await server.as(driver).delete('/account');

    expect(await rowsOf(server, owner, 'users')).toContainEqual(
      expect.objectContaining({
        displayName: '김기사',
        email: null,
        active: false,
      }),
    );
  });

  test('of two owners who delete their accounts together, one has to stay', async () => {
    const owner = await server.anOwner();
    const partner = await server.anEmployee(owner, 'owner');

    const replies = await Promise.all(
      [owner, partner].map(person => server.as(person).delete('/account')),
    );

    expect(replies.map(outcomeOf).sort()).toEqual([
      '204',
      '400 employees.lastOwner',
    ]);
  });

  test('deleting a business needs its name typed', async () => {
    const owner = await server.anOwner();

    const reply = await server
      .as(owner)
      .delete('/business')
      .send({ confirmation: '삭제' });

    expect(outcomeOf(reply)).toBe('400 settings.wrongConfirmation');
  });

  test("an employee's phone hears that the business was deleted", async () => {
    const { owner, driver } = await server.aTeam();

    await server.as(owner).delete('/business').send(CONFIRMED);

    expect(outcomeOf(await server.as(driver).get('/sync/pull'))).toBe(
      '401 signIn.businessDeleted',
    );
  });

  test('a business that the database has lost is not said to be deleted', async () => {
    const owner = await server.anOwner();

    await server.store.deleteBusiness(owner.user.businessId);

    expect(outcomeOf(await server.as(owner).get('/sync/pull'))).toBe(
      '401 signIn.signedOut',
    );
  });

  test('the employees of a deleted business are newcomers again', async () => {
    const { owner, driver } = await server.aTeam();

    await server.as(owner).delete('/business').send(CONFIRMED);

    expect((await server.signIn(driver.email)).user).toBeNull();
  });
});

describe('deleting a business', () => {
  const server = aSharedServer();

  async function tablesHolding({ user }) {
    const { knex } = server.database;
    const tables = await knex('information_schema.columns')
      .where({ column_name: 'business_id' })
      .pluck('table_name');
    const holding = [];
    for (const table of tables) {
      if (await knex(table).where({ business_id: user.businessId }).first()) {
        holding.push(table);
      }
    }
    return holding;
  }

  test('leaves no row of it in any table', async () => {
    const { owner } = await aTradingBusiness(server);
    await server.anInvite(owner);
    await server.as(owner).post('/backups');

    await server.as(owner).delete('/business').send(CONFIRMED);

    expect(await tablesHolding(owner)).toEqual([]);
  });

  test('takes nothing from its neighbour', async () => {
    const { owner } = await aTradingBusiness(server);
    const { owner: neighbour } = await aTradingBusiness(server);
    const before = await tablesHolding(neighbour);

    await server.as(owner).delete('/business').send(CONFIRMED);

    expect(await tablesHolding(neighbour)).toEqual(before);
  });
});
