import { aShop } from '../../test/shop.js';
import { clientPriceId } from '../catalog/prices.js';
import { dayOf } from '../days.js';

let shop;
beforeEach(async () => {
  shop = await aShop();
});

describe('stock', () => {
  test('a sale takes the oldest lots first', async () => {
    await shop.buy({ qty: 10, unitPrice: 1000 });
    await shop.buy({ qty: 10, unitPrice: 1200 });

    const sale = await shop.sell({ qty: 15 });

    expect(await shop.lotsLeft()).toEqual([0, 5]);
    expect(await shop.costOf(sale)).toBe(16_000);
  });

  test('two lines of one product do not take the same goods twice', async () => {
    await shop.buy({ qty: 10, unitPrice: 5000 });
    await shop.buy({ qty: 10, unitPrice: 3000 });

    const sale = await shop.sell([{ qty: 10 }, { qty: 10 }]);

    expect(await shop.costOf(sale)).toBe(80_000);
  });

  test('a sale without stock leaves a flagged lot at the buy price', async () => {
    const sale = await shop.sell({ qty: 5 });

    expect(await shop.lots()).toMatchObject([
      { qtyLeft: -5000, negative: true },
    ]);
    expect(await shop.costOf(sale)).toBe(5000);
  });

  test('the next purchase fills negative stock and sets its real cost', async () => {
    const sale = await shop.sell({ qty: 5 });

    await shop.buy({ qty: 20, unitPrice: 1200 });

    expect(await shop.costOf(sale)).toBe(6000);
    expect(await shop.lots()).toMatchObject([
      { qtyLeft: 0, negative: false },
      { qtyLeft: 15_000 },
    ]);
  });

  test('a small purchase goes to the oldest of the short sales', async () => {
    const first = await shop.sell({ qty: 5 });
    const second = await shop.sell({ qty: 5 });

    await shop.buy({ qty: 6, unitPrice: 2000 });

    expect(await shop.costOf(first)).toBe(10_000);
    expect(await shop.costOf(second)).toBe(6000);
  });

  test('a back-dated purchase is the oldest lot for later sales only', async () => {
    await shop.buy({ qty: 10, unitPrice: 1200 });
    const before = await shop.sell({ qty: 1 });

    await shop.buy({ qty: 10, unitPrice: 900 }, { date: '2027-01-02' });
    const after = await shop.sell({ qty: 1 });

    expect(await shop.costOf(before)).toBe(1200);
    expect(await shop.costOf(after)).toBe(900);
  });

  test('a lot sold off in fractions is worth nothing in the end', async () => {
    await shop.buy({ qty: 1, unitPrice: 1001 });

    await shop.sell({ qty: 0.5 });
    await shop.sell({ qty: 0.5 });

    expect(await shop.stockValue()).toBe(0);
  });
});

describe('the ledger', () => {
  test('a taxable sale opens a receivable for its total with VAT', async () => {
    const sale = await shop.sell({
      qty: 3,
      unitPrice: 1000,
      taxType: 'taxable',
    });

    expect(sale).toMatchObject({
      supplyTotal: 3000,
      vatTotal: 300,
      total: 3300,
    });
    expect(await shop.entryOf(sale)).toMatchObject({
      amount: 3300,
      state: 'open',
    });
  });

  test('a bill falls due after the client’s terms', async () => {
    const { id } = await shop.add('clients', { termsDays: 30 });

    const sale = await shop.sell({}, { clientId: id, date: '2027-01-08' });

    expect((await shop.entryOf(sale)).dueDate).toBe('2027-02-07');
  });

  test('a payment on the spot settles older bills first', async () => {
    const older = await shop.sell({ unitPrice: 2000 });

    const payment = { method: 'cash', amount: 5000 };
    const sale = await shop.sell({ unitPrice: 5000 }, { payment });

    expect((await shop.entryOf(older)).state).toBe('settled');
    expect(await shop.entryOf(sale)).toMatchObject({
      paid: 3000,
      state: 'partial',
    });
  });
});

describe('the document', () => {
  test('a sale at dawn in Seoul carries that day in its number', async () => {
    const at = '2027-06-30T20:30:00.000Z';

    const sale = await shop.sell({}, { date: dayOf(at), at });

    expect(sale.number).toBe('20270701-001');
  });

  test('it keeps the previous balance that was printed', async () => {
    await shop.sell({ unitPrice: 7000 });

    const sale = await shop.sell({}, { previousBalance: 0 });

    expect(sale.previousBalance).toBe(0);
  });

  test('it keeps the names of its day', async () => {
    const { id } = await shop.sell({});

    await shop.perform('saveProducts', {
      products: [{ ...shop.product, name: '현미' }],
    });

    expect((await shop.store.get('documents', id)).lines[0].name).toBe(
      '쌀 20kg',
    );
  });

  test('a sale to a deleted client posts and brings the client back', async () => {
    await shop.perform('deleteClient', { id: shop.client.id });

    await shop.sell({});

    expect((await shop.store.get('clients', shop.client.id)).deleted).toBe(
      false,
    );
  });

  test.each([
    ['no quantity', { qty: 0 }, 'common.notPositive'],
    ['a negative price', { unitPrice: -1 }, 'common.negative'],
    [
      'an absurd total',
      { qty: 1e6, unitPrice: 1e9 },
      'documents.totalTooLarge',
    ],
  ])('a sale with %s is refused', async (_, line, code) => {
    await expect(shop.sell(line)).rejects.toThrow(code);
  });
});

describe('prices', () => {
  const clientPrice = () =>
    shop.store.get(
      'clientPrices',
      clientPriceId(shop.client.id, shop.product.id),
    );

  test('a price changed on a sale is for that sale only', async () => {
    await shop.sell({ unitPrice: 950 });

    expect(await clientPrice()).toBeNull();
  });

  test('a price that is kept becomes the client’s final price', async () => {
    await shop.sell({ unitPrice: 950 }, { keepPrices: [shop.product.id] });

    expect((await clientPrice()).finalUnitPrice).toBe(950);
  });
});
