import { newId } from '../../src/db/newId.js';
import { onBothStores } from '../server/sharedServer.js';
import {
  answers,
  isPush,
  losesReply,
  losesRequest,
  repeatsRequest,
  showsAPage,
} from './lines.js';
import { aPhoneFor } from './syncedPhone.js';
import { aSyncedTeam, stockOn, syncAll } from './team.js';

onBothStores(server => {
  test('a provisional number becomes final, and stays on the document', async () => {
    const { owner, sell, today } = await aSyncedTeam(server);
    const sale = await sell(owner);
    const { provisionalNumber } = await owner.get('documents', sale.id);

    await owner.sync();

    expect(await owner.get('documents', sale.id)).toMatchObject({
      number: `${today.replaceAll('-', '')}-001`,
      provisionalNumber,
    });
  });

  test('a row whose reply was lost gets the stored result and number', async () => {
    const { owner, sell } = await aSyncedTeam(server);
    await sell(owner);
    const [row] = await owner.outbox();
    const rows = [{ ...row, payload: JSON.parse(row.payload) }];

    const first = await owner.api.post('/sync/push', { rows });
    const second = await owner.api.post('/sync/push', { rows });

    expect(first.data.results[0].number).toMatch(/-001$/);
    expect(second.data).toEqual(first.data);
  });

  test('a lost reply and two overlapping retries make one sale, number, deduction and receivable', async () => {
    const { owner, books, sell, buy } = await aSyncedTeam(server);
    await buy(owner, 10);
    await sell(owner, 3);

    await expect(owner.sync(losesReply)).rejects.toThrow('common.offline');
    await owner.sync(repeatsRequest);

    expect(await books.find('documents', { kind: 'sale' })).toMatchObject([
      { number: expect.stringMatching(/-002$/) },
    ]);
    expect(await stockOn(books)).toBe(7);
    expect(
      await books.find('ledger', { direction: 'receivable' }),
    ).toHaveLength(1);
  });

  test('two offline phones that sell 3 and 4 out of 10 leave 3 everywhere', async () => {
    const { owner, clerk, books, sell, buy } = await aSyncedTeam(server);
    await buy(owner, 10);
    await syncAll(owner, clerk);

    await sell(owner, 3);
    await sell(clerk, 4);
    await syncAll(owner, clerk);

    expect(await Promise.all([books, owner, clerk].map(stockOn))).toEqual([
      3, 3, 3,
    ]);
  });

  test.each([
    ['the network is down', losesRequest],
    ['the server fails', answers(500)],
  ])(
    'when %s a row stays in the outbox, one attempt older each time',
    async (_when, line) => {
      const { owner, sell } = await aSyncedTeam(server);
      await sell(owner);

      await expect(owner.sync(line)).rejects.toThrow();
      await expect(owner.sync(line)).rejects.toThrow();

      expect(await owner.outbox()).toMatchObject([
        { op: 'postSale', attempts: 2 },
      ]);
    },
  );

  test('a proxy’s page in place of the reply counts as being offline', async () => {
    const { owner, sell } = await aSyncedTeam(server);
    await sell(owner);

    await expect(owner.sync(showsAPage)).rejects.toThrow('common.offline');
  });

  test('a failed push is not followed by a pull', async () => {
    const { owner, sell } = await aSyncedTeam(server);
    await sell(owner);
    const line = jest.fn(answers(500));

    await expect(owner.sync(line)).rejects.toThrow('common.serverError');

    expect(line.mock.calls.map(([, request]) => isPush(request))).toEqual([
      true,
    ]);
  });

  test('more rows than one push holds arrive in the order they were done', async () => {
    const { owner, books, product } = await aSyncedTeam(server);
    for (let sellPrice = 1; sellPrice <= 120; sellPrice += 1) {
      await owner.perform('saveProducts', {
        products: [{ ...product, sellPrice }],
      });
    }

    await owner.sync();

    expect(await books.get('products', product.id)).toMatchObject({
      sellPrice: 120,
    });
  });

  test('a sale that is pushed beside a refused row is made once', async () => {
    const { owner, books, sell, today } = await aSyncedTeam(server);
    await sell(owner);
    const [sale] = await owner.outbox();
    const rows = [
      { ...sale, payload: JSON.parse(sale.payload) },
      { id: newId(), op: 'voidDocument', payload: { id: newId() } },
    ];

    await owner.api.post('/sync/push', { rows });

    expect(await books.find('documents')).toMatchObject([
      { number: `${today.replaceAll('-', '')}-001` },
    ]);
  });

  test('of two edits the one that arrives last wins, whatever the clocks say', async () => {
    const { owner, clerk, client } = await aSyncedTeam(server);
    const rename = (phone, name) =>
      phone.perform('saveClients', { clients: [{ ...client, name }] });
    await rename(clerk, '먼저 고침');
    await rename(owner, '나중에 고침');

    await syncAll(owner, clerk);

    expect(await owner.get('clients', client.id)).toMatchObject({
      name: '먼저 고침',
    });
  });

  test('a sale at dawn in Seoul is numbered by that day, whenever it is synced', async () => {
    const { owner, sell } = await aSyncedTeam(server);
    const clock = { now: () => new Date('2026-07-01T05:30:00+09:00') };
    const phone = await aPhoneFor(server, owner, { clock });
    await phone.sync();

    const sale = await sell(phone, 1, { date: '2026-07-01' });
    await phone.sync();

    expect(await phone.get('documents', sale.id)).toMatchObject({
      number: '20260701-001',
      date: '2026-07-01',
      at: '2026-06-30T20:30:00.000Z',
    });
  });

  test('an import of 2,000 orders goes up as one row', async () => {
    const { owner, books, aDocument, today } = await aSyncedTeam(server);
    const orders = Array.from({ length: 2000 }, () => ({
      ...aDocument(1),
      deliveryDate: today,
    }));

    await owner.perform('importOrders', {
      id: newId(),
      fileName: '발주서.xlsx',
      orders,
    });
    await owner.sync();

    expect(await books.find('orders')).toHaveLength(2000);
  });
});
