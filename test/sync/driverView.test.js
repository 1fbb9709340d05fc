import { addDays } from '@dalguji/core/days.js';
import { newId } from '../../src/db/newId.js';
import { documentPaper } from '../../src/db/queries/papers.js';
import { roundSummary } from '../../src/db/queries/round.js';
import { aClient } from '../builders.js';
import { onBothStores } from '../server/sharedServer.js';
import { aSyncedTeam, syncAll } from './team.js';

const DAY_MS = 24 * 60 * 60 * 1000;

onBothStores(server => {
  test('a driver gets only his own lists, with their orders and clients', async () => {
    const { owner, clerk, driver, client, aStop } = await aSyncedTeam(server);
    await owner.perform('saveClients', { clients: [aClient()] });
    await aStop({ to: clerk });

    const stop = await aStop();

    expect(await driver.find('deliveryLists')).toMatchObject([
      { id: stop.listId },
    ]);
    expect(await driver.find('orders')).toMatchObject([{ id: stop.orderId }]);
    expect(await driver.find('clients')).toMatchObject([{ id: client.id }]);
  });

  test('a driver’s phone holds no buy price, lot, move or purchase', async () => {
    const { owner, driver, buy, aStop, deliver } = await aSyncedTeam(server);
    await buy(owner, 10);

    await deliver(driver, await aStop());
    await driver.sync();

    expect(await driver.find('products')).toMatchObject([{ buyPrice: null }]);
    expect(await driver.find('lots')).toEqual([]);
    expect(await driver.find('moves')).toEqual([]);
    expect(await driver.find('documents')).toMatchObject([{ kind: 'sale' }]);
  });

  test('a driver sees what his client owes, never what it is owed', async () => {
    const { owner, driver, buy, sell, aStop } = await aSyncedTeam(server);
    await buy(owner, 10);
    await sell(owner, 1);

    await aStop();

    expect(await driver.find('ledger')).toMatchObject([
      { direction: 'receivable', amount: 1210 },
    ]);
  });

  test('a driver sees an adjusted balance, but not the office’s reason for it', async () => {
    const { owner, driver, client, today, aStop } = await aSyncedTeam(server);
    await owner.perform('adjustBalance', {
      id: newId(),
      clientId: client.id,
      direction: 'receivable',
      date: today,
      amount: 5000,
      reason: '기사 수금 누락 의심',
    });

    await aStop();

    expect(await driver.find('ledger')).toMatchObject([
      { amount: 5000, reason: null, adjustedBy: null },
    ]);
  });

  describe('once the office has billed his cash sale to another client', () => {
    let driver, stop, other;

    beforeEach(async () => {
      const { owner, aDocument, ...team } = await aSyncedTeam(server);
      driver = team.driver;
      stop = await team.aStop();
      other = aClient();
      const payment = { method: 'cash', amount: 1210 };
      const sale = await team.deliver(driver, stop, { payment });
      await syncAll(driver, owner);
      await owner.perform('saveClients', { clients: [other] });
      await owner.perform(
        'correctDocument',
        aDocument(1, { kind: 'sale', correctsId: sale.id, clientId: other.id }),
      );
      await syncAll(owner, driver);
    });

    test('his round still has the cash to hand in', async () => {
      expect((await roundSummary(driver.db, stop)).received.cash).toBe(1210);
    });

    test('its goods are not expected back', async () => {
      expect((await roundSummary(driver.db, stop)).comingBack).toEqual([]);
    });

    test('he can print the corrected receipt', async () => {
      const { saleDocId: id } = await driver.get('stops', stop.id);

      expect(await documentPaper(driver.db, { id })).toMatchObject({
        total: 1210,
      });
    });

    test('that client’s record does not reach him', async () => {
      expect(await driver.get('clients', other.id)).toBeNull();
    });

    test('its payment comes without its balance', async () => {
      expect(
        await driver.find('payments', { clientId: other.id }),
      ).toMatchObject([{ previousBalance: null }]);
    });
  });

  test('a driver sees neither his colleagues nor the office’s flags', async () => {
    const { driver, aStop, deliver } = await aSyncedTeam(server);

    await deliver(driver, await aStop(), { unitPrice: 1 });
    await driver.sync();

    expect(await driver.find('users')).toMatchObject([{ id: driver.user.id }]);
    expect(await driver.find('attention')).toEqual([]);
  });

  test('collections of his view that have not changed are not sent again', async () => {
    const { owner, driver, client, aStop } = await aSyncedTeam(server);
    await aStop();
    await owner.perform('saveClients', {
      clients: [{ ...client, note: '뒷문' }],
    });
    await owner.sync();
    const line = jest.fn(send => send());

    await driver.sync(line);

    const { data } = await line.mock.results[0].value;
    expect(Object.keys({ ...data.changes, ...data.views })).toEqual([
      'clients',
    ]);
  });

  test('an open list stays on his phone however old it is', async () => {
    const { driver, aStop, today } = await aSyncedTeam(server);

    await aStop({ date: addDays(today, -30) });

    expect(await driver.find('deliveryLists')).toHaveLength(1);
  });

  test('a closed list leaves his phone after seven days, and its client with it', async () => {
    const { owner, driver, aStop } = await aSyncedTeam(server);
    const { listId } = await aStop();
    await driver.perform('closeRound', { listId, reason: '시간 부족' });
    await syncAll(driver, owner);

    server.clock.advance(9 * DAY_MS);
    await driver.sync().finally(() => server.clock.advance(-9 * DAY_MS));

    expect(await driver.find('deliveryLists')).toEqual([]);
    expect(await driver.find('clients')).toEqual([]);
  });
});
