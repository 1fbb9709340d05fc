import { newId } from '../../src/db/newId.js';
import { aClient, aProduct } from '../builders.js';
import { onBothStores } from '../server/sharedServer.js';
import { losesReply } from './lines.js';
import { aSyncedTeam, syncAll } from './team.js';

onBothStores(server => {
  /** A team whose client 새손님 and product 새상품 are newer than its backup. */
  async function withNewRecords() {
    const team = await aSyncedTeam(server);
    const { owner, clerk, driver } = team;
    const backupId = await team.backUp();
    const client = aClient({ name: '새손님' });
    const product = aProduct({ name: '새상품' });
    await owner.perform('saveClients', { clients: [client] });
    await owner.perform('saveProducts', { products: [product] });
    await syncAll(owner, clerk);

    const [line] = team.aDocument(1).lines;
    const deal = team.aDocument(1, {
      clientId: client.id,
      lines: [{ ...line, productId: product.id }],
    });

    async function restore() {
      await team.restore(backupId);
      await syncAll(clerk, driver, owner);
    }

    async function applyAll() {
      for (const { id } of await owner.find('attention', { kind: 'refused' })) {
        await owner.perform('applyAttention', { id });
      }
      await owner.sync();
    }

    return { ...team, client, product, deal, restore, applyAll };
  }

  test('a restore takes a client added since the backup off the list', async () => {
    const { owner, restore } = await withNewRecords();

    await restore();

    expect(await owner.find('clients', { deleted: false })).toHaveLength(1);
  });

  test('an unsent sale of a new product to a new client can be applied after a restore', async () => {
    const { clerk, books, deal, restore, applyAll } = await withNewRecords();
    await clerk.perform('postSale', deal);
    await restore();

    await applyAll();

    expect(await books.get('documents', deal.id)).toMatchObject({
      parties: { client: { name: '새손님' } },
      lines: [{ name: '새상품' }],
    });
  });

  test('an unsent delivery to a new client, and its payment, can be applied after a restore', async () => {
    const team = await withNewRecords();
    const { owner, driver, books, deal, today } = team;
    const { clientId, lines } = deal;
    const order = { id: newId(), clientId, lines, deliveryDate: today };
    await owner.perform('addOrder', order);
    const stop = await team.putOnList(order.id);
    await driver.perform('completeStop', {
      stopId: stop.id,
      clientId,
      sale: deal,
    });
    await driver.perform('recordPayment', {
      id: newId(),
      clientId,
      listId: stop.listId,
      direction: 'receivable',
      date: today,
      method: 'cash',
      amount: 500,
    });
    await team.restore();

    await team.applyAll();

    expect(await books.get('ledger', deal.id)).toMatchObject({ paid: 500 });
  });

  test('an applied order brings its client back with the prices agreed', async () => {
    const team = await withNewRecords();
    const { owner, clerk, books, client, product, deal, today } = team;
    const price = { clientId: client.id, productId: product.id };
    await owner.perform('setClientPrices', {
      prices: [{ ...price, finalUnitPrice: 900 }],
    });
    await owner.sync();
    await clerk.perform('addOrder', { ...deal, deliveryDate: today });
    await team.restore();

    await team.applyAll();

    expect(await books.get('clients', client.id)).toMatchObject({
      deleted: false,
    });
    expect(await books.find('clientPrices', price)).toMatchObject([
      { finalUnitPrice: 900 },
    ]);
  });

  test('a price set since the backup for an old client and product is undone', async () => {
    const { owner, books, client, product, backUp, restore } =
      await aSyncedTeam(server);
    const backupId = await backUp();
    await owner.perform('setClientPrices', {
      prices: [
        { clientId: client.id, productId: product.id, finalUnitPrice: 9 },
      ],
    });
    await owner.sync();

    await restore(backupId);

    expect(await books.find('clientPrices')).toEqual([]);
  });

  test('an unsent draft for a new client can be applied after a restore', async () => {
    const { clerk, books, deal, restore, applyAll } = await withNewRecords();
    await clerk.perform('saveDraft', { ...deal, kind: 'sale' });
    await restore();

    await applyAll();

    expect(await books.find('documents')).toMatchObject([{ status: 'draft' }]);
  });

  test('applying the save of a client that a restore took away lists it again', async () => {
    const { clerk, books, restore, applyAll } = await withNewRecords();
    const client = aClient();
    await clerk.perform('saveClients', { clients: [client] });
    await clerk.sync(losesReply).catch(() => {});
    await restore();

    await applyAll();

    expect(await books.get('clients', client.id)).toMatchObject({
      deleted: false,
    });
  });

  test('a product that comes back gives up a code that was used meanwhile', async () => {
    const { owner, clerk, books, product, deal, restore, applyAll } =
      await withNewRecords();
    await clerk.perform('postSale', deal);
    await restore();
    const namesake = aProduct({ code: product.code });
    await owner.perform('saveProducts', { products: [namesake] });

    await applyAll();

    expect(await books.find('products', { code: product.code })).toMatchObject([
      { id: namesake.id },
    ]);
  });
});
