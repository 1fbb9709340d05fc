import { onBothStores } from '../server/sharedServer.js';
import { losesReply } from './lines.js';
import { aSyncedTeam, stockOn, syncAll } from './team.js';

onBothStores(server => {
  async function giveRole(owner, phone, role) {
    await owner.perform('setRole', { id: phone.user.id, role });
    await owner.sync();
  }

  test('a clerk who becomes a driver loses the costs from her phone', async () => {
    const { owner, clerk, buy } = await aSyncedTeam(server);
    await buy(clerk, 10);
    await clerk.sync();

    await giveRole(owner, clerk, 'driver');
    await clerk.sync();

    expect(await clerk.find('lots')).toEqual([]);
    expect(await clerk.find('documents')).toEqual([]);
    expect(await clerk.find('products')).toMatchObject([{ buyPrice: null }]);
  });

  test('a driver who becomes a clerk pushes first, then gets the office’s data', async () => {
    const { owner, driver, buy, aStop, deliver } = await aSyncedTeam(server);
    await buy(owner, 10);
    await deliver(driver, await aStop());

    await giveRole(owner, driver, 'office');
    await driver.sync();

    expect(await stockOn(driver)).toBe(9);
  });

  test('unsent work that the new role may not do waits in Needs attention', async () => {
    const { owner, clerk, buy } = await aSyncedTeam(server);
    await buy(clerk, 10);

    await giveRole(owner, clerk, 'driver');
    await syncAll(clerk, owner);

    expect(await owner.find('attention')).toMatchObject([
      { op: 'postPurchase', code: 'common.notAllowed' },
    ]);
  });

  test('a restore makes every phone load the data afresh', async () => {
    const { owner, clerk, driver, aStop, backUp, restore } =
      await aSyncedTeam(server);
    const backupId = await backUp();
    await aStop();
    await clerk.sync();

    await restore(backupId);
    await syncAll(owner, clerk, driver);

    expect(await clerk.find('orders')).toEqual([]);
    expect(await driver.find('orders')).toEqual([]);
    expect(await clerk.find('clients')).toHaveLength(1);
  });

  test('rows from before a restore go to Needs attention', async () => {
    const { clerk, sell, backUp, restore } = await aSyncedTeam(server);
    await sell(clerk);

    await restore(await backUp());
    await clerk.sync();

    expect(await clerk.find('documents')).toEqual([]);
    expect(await clerk.find('attention')).toMatchObject([
      { op: 'postSale', code: 'sync.beforeRestore' },
    ]);
  });

  test('a resent row that a restore has undone is not taken for done', async () => {
    const { clerk, sell, backUp, restore } = await aSyncedTeam(server);
    const backupId = await backUp();
    await sell(clerk);
    await clerk.sync(losesReply).catch(() => {});

    await restore(backupId);
    await clerk.sync();

    expect(await clerk.find('attention')).toMatchObject([
      { code: 'sync.beforeRestore' },
    ]);
  });

  test('a sale that a restore has undone is applied under the number it had', async () => {
    const { owner, clerk, sell, backUp, restore } = await aSyncedTeam(server);
    const backupId = await backUp();
    await sell(clerk);
    await clerk.sync(losesReply).catch(() => {});
    await restore(backupId);
    await syncAll(clerk, owner);
    const [{ id }] = await owner.find('attention');

    await owner.perform('applyAttention', { id });
    await owner.sync();

    expect(await owner.find('documents')).toMatchObject([
      { number: expect.stringMatching(/-001$/) },
    ]);
  });

  test('a resent row that the backup already holds cannot be applied twice', async () => {
    const { owner, clerk, sell, backUp, restore } = await aSyncedTeam(server);
    await sell(clerk);
    await clerk.sync(losesReply).catch(() => {});
    await restore(await backUp());
    await syncAll(clerk, owner);
    const [{ id }] = await owner.find('attention');

    await expect(owner.perform('applyAttention', { id })).rejects.toThrow(
      'sync.alreadyRecorded',
    );
  });

  test('a number given before a restore is not given again', async () => {
    const { owner, sell, backUp, restore } = await aSyncedTeam(server);
    const backupId = await backUp();
    await sell(owner);
    await owner.sync();
    await restore(backupId);
    await owner.sync();

    await sell(owner);
    await owner.sync();

    expect(await owner.find('documents')).toMatchObject([
      { number: expect.stringMatching(/-002$/) },
    ]);
  });
});
