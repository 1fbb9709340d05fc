import { TODAY } from '../../test/builders.js';
import { aShop } from '../../test/shop.js';

let shop;
beforeEach(async () => {
  shop = await aShop();
});

const openStock = () =>
  shop.perform('openStock', {
    date: TODAY,
    rows: [{ productId: shop.product.id, qty: 4000, unitCost: 700 }],
  });

const openBalance = amount =>
  shop.perform('openBalances', {
    date: TODAY,
    rows: [{ clientId: shop.client.id, direction: 'receivable', amount }],
  });

test('opening stock is sold before that day’s purchases', async () => {
  await shop.buy({ unitPrice: 1000 });
  await openStock();

  expect(await shop.costOf(await shop.sell({}))).toBe(700);
});

test('a second opening stock for a product is refused', async () => {
  await openStock();

  await expect(openStock()).rejects.toThrow('inventory.alreadyOpened');
});

test('an opening balance is settled before that day’s sales', async () => {
  const sale = await shop.sell({});
  await openBalance(50_000);

  await shop.pay(50_000);

  expect((await shop.entryOf(sale)).state).toBe('open');
});

test('an opening advance settles what is already owed', async () => {
  const sale = await shop.sell({ unitPrice: 1000 });

  await openBalance(-3000);

  expect((await shop.entryOf(sale)).state).toBe('settled');
});

test('a second opening balance for a client is refused', async () => {
  await openBalance(1000);

  await expect(openBalance(2000)).rejects.toThrow('money.alreadyOpened');
});
