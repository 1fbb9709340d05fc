import { aShop } from '../../test/shop.js';

let shop;
beforeEach(async () => {
  shop = await aShop();
  await shop.buy({ qty: 2, unitPrice: 1000 });
  await shop.buy({ qty: 2, unitPrice: 1500 });
});

test('goods that are gone leave the oldest lots', async () => {
  await shop.adjust(-3);

  expect(await shop.lotsLeft()).toEqual([0, 1]);
});

test('goods that are found come in at the latest cost', async () => {
  await shop.adjust(1);

  expect(await shop.stockValue()).toBe(5000 + 1500);
});

test('a voided purchase is not the latest cost', async () => {
  await shop.void(await shop.buy({ unitPrice: 90_000 }));

  await shop.adjust(1);

  expect(await shop.stockValue()).toBe(5000 + 1500);
});

test('an adjustment of nothing is refused', async () => {
  await expect(shop.adjust(0)).rejects.toThrow('common.notPositive');
});

test('one count sent by two phones of version 1.0.0 applies once', async () => {
  await shop.count({ difference: -1, earlierCounts: 0 });

  await shop.count({ difference: -1, earlierCounts: 0 });

  expect(await shop.lotsLeft()).toEqual([1, 2]);
});

test('a later count of version 1.0.0 that knows of the first applies in full', async () => {
  await shop.count({ difference: -1, earlierCounts: 0 });

  await shop.count({ difference: -1, earlierCounts: -1 });

  expect(await shop.lotsLeft()).toEqual([0, 2]);
});
