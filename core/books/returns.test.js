import { aShop } from '../../test/shop.js';

let shop;
beforeEach(async () => {
  shop = await aShop();
});

describe('from a client', () => {
  test('a return of 1.15 kg at 1,290 gives back the 1,484 that was charged', async () => {
    const sale = await shop.sell({ qty: 1.15, unitPrice: 1290 });

    const returned = await shop.returnPartOf(sale, { qty: 1.15 });

    expect([sale.total, returned.total]).toEqual([1484, -1484]);
  });

  test('a return is at the original’s price, whatever the payload says', async () => {
    const sale = await shop.sell({ unitPrice: 700 });

    const returned = await shop.returnPartOf(sale, { unitPrice: 9000 });

    expect(returned.total).toBe(-700);
  });

  test('returns in parts add up to exactly what was charged', async () => {
    const sale = await shop.sell({
      qty: 3,
      unitPrice: 1005,
      taxType: 'taxable',
    });

    await shop.returnPartOf(sale, { qty: 1 });
    await shop.returnPartOf(sale, { qty: 1 });
    await shop.returnPartOf(sale, { qty: 1 });

    expect(await shop.balance()).toBe(0);
  });

  test('goods come back at the cost of their own sale', async () => {
    await shop.buy([
      { unitPrice: 1000 },
      { unitPrice: 2000 },
      { unitPrice: 6000 },
    ]);
    await shop.sell({});
    const second = await shop.sell({});
    await shop.sell({});

    await shop.returnPartOf(second, {});

    expect(await shop.stockValue()).toBe(2000);
  });

  test('no more can come back than was sold', async () => {
    const sale = await shop.sell({ qty: 3 });
    await shop.returnPartOf(sale, { qty: 2 });

    await expect(shop.returnPartOf(sale, { qty: 2 })).rejects.toThrow(
      'documents.returnsTooMuch',
    );
  });

  test('nothing can come back from a voided sale', async () => {
    const sale = await shop.sell({});
    await shop.void(sale);

    await expect(shop.returnPartOf(sale, {})).rejects.toThrow(
      'documents.originalNotPosted',
    );
  });

  test('a return whose sale was corrected meanwhile is posted and flagged', async () => {
    const sale = await shop.sell({ qty: 30 });
    await shop.void(sale);
    await shop.sell({ qty: 3 }, { correctsId: sale.id });

    await shop.returnPartOf(sale, { qty: 1 });

    expect(await shop.balance()).toBe(2000);
    expect(await shop.flags()).toEqual(['documents.originalGone']);
  });

  test('a return whose sale a restore took is still credited', async () => {
    await shop.takeBack({ originalLineNo: 1 }, { originalId: 'lost' });

    expect(await shop.balance()).toBe(-1000);
  });

  test('a return lowers its own sale’s bill, not an older one', async () => {
    const older = await shop.sell({ qty: 5 });
    const sale = await shop.sell({ qty: 3 });

    await shop.returnPartOf(sale, { qty: 1 });

    expect((await shop.entryOf(older)).paid).toBe(0);
    expect((await shop.entryOf(sale)).paid).toBe(1000);
  });

  test('without an original, goods come back at the latest cost', async () => {
    await shop.buy({ qty: 1, unitPrice: 800 });
    await shop.buy({ qty: 1, unitPrice: 1300 });
    await shop.sell({ qty: 2 });

    await shop.takeBack({ qty: 2, unitPrice: 2000 });

    expect(await shop.stockValue()).toBe(2600);
  });

  test('scrapped goods are credited but not restocked', async () => {
    await shop.buy({ qty: 10 });
    const sale = await shop.sell({ qty: 4 });

    await shop.returnPartOf(sale, { qty: 1, scrapped: true });

    expect(await shop.balance()).toBe(3000);
    expect(await shop.stockValue()).toBe(6000);
  });

  test('a refund on the spot leaves a paid-up client with no advance', async () => {
    const payment = { method: 'cash', amount: 1000 };
    const sale = await shop.sell({}, { payment });

    await shop.returnPartOf(sale, {}, { payment });

    expect(await shop.balance()).toBe(0);
  });

  test('a refund cannot be more than the return', async () => {
    const payment = { method: 'cash', amount: 1001 };

    await expect(
      shop.takeBack({ unitPrice: 1000 }, { payment }),
    ).rejects.toThrow('documents.refundsTooMuch');
  });
});

describe('to a supplier', () => {
  test('goods go back out of the lot they came in with', async () => {
    const second = await shop.add('clients');
    await shop.buy({ qty: 10, unitPrice: 1000 });
    const purchase = await shop.buy(
      { unitPrice: 5000 },
      { clientId: second.id },
    );

    await shop.returnPartOf(purchase, {});

    expect(await shop.stockValue()).toBe(10_000);
    expect(await shop.balance('payable', second.id)).toBe(0);
  });

  test('sales that had taken that lot move to the next one', async () => {
    const purchase = await shop.buy({ qty: 10, unitPrice: 1000 });
    await shop.buy({ qty: 10, unitPrice: 1200 });
    const sale = await shop.sell({ qty: 9 });

    await shop.returnPartOf(purchase, { qty: 3 });

    expect(await shop.costOf(sale)).toBe(7 * 1000 + 2 * 1200);
  });

  test('without an original, the newest goods go back', async () => {
    await shop.buy({ qty: 10, unitPrice: 1000 });
    await shop.buy({ qty: 10, unitPrice: 1200 });

    await shop.sendBack({ qty: 2 });

    expect(await shop.lotsLeft()).toEqual([10, 8]);
  });
});
