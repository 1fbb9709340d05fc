import { aShop } from '../../test/shop.js';

let shop;
beforeEach(async () => {
  shop = await aShop();
});

test('letting a remainder go settles its bill', async () => {
  const sale = await shop.sell({ unitPrice: 407_180 });
  await shop.pay(407_000);

  await shop.adjustBalance(-180);

  expect(await shop.entryOf(sale)).toMatchObject({ state: 'settled' });
});

test('a balance that is raised is paid off like a bill', async () => {
  const raise = await shop.adjustBalance(5000);

  await shop.pay(2000);

  expect(await shop.entryOf(raise)).toMatchObject({ paid: 2000 });
});

test('an adjustment of what is owed to a supplier leaves what he owes alone', async () => {
  await shop.sell({ unitPrice: 47_030 });
  await shop.buy({ unitPrice: 30_000 });

  await shop.adjustBalance(-30_000, { direction: 'payable' });

  expect(await shop.balance('payable')).toBe(0);
  expect(await shop.balance('receivable')).toBe(47_030);
});
