import { aShop } from '../../test/shop.js';

let shop;
beforeEach(async () => {
  shop = await aShop();
});

test('a void puts stock back in the same lots', async () => {
  await shop.buy({ qty: 10, unitPrice: 1000 });
  await shop.buy({ qty: 10, unitPrice: 1200 });
  const sale = await shop.sell({ qty: 15 });
  await shop.sell({ qty: 2 });

  await shop.void(sale);

  expect(await shop.lotsLeft()).toEqual([10, 8]);
});

test('what a void puts back fills later sales that ran short', async () => {
  await shop.buy({ qty: 5, unitPrice: 1500 });
  const first = await shop.sell({ qty: 5 });
  const second = await shop.sell({ qty: 2 });

  await shop.void(first);

  expect(await shop.costOf(second)).toBe(3000);
});

test('what was paid on a voided sale goes to the next bill', async () => {
  const voided = await shop.sell({ unitPrice: 3000 });
  const next = await shop.sell({ unitPrice: 5000 });
  await shop.pay(3000);

  await shop.void(voided);

  expect(await shop.entryOf(voided)).toMatchObject({
    paid: 0,
    state: 'cancelled',
  });
  expect(await shop.entryOf(next)).toMatchObject({
    paid: 3000,
    state: 'partial',
  });
});

test('voiding a purchase that was sold from moves those sales to the next lots', async () => {
  const first = await shop.buy({ qty: 10, unitPrice: 1000 });
  await shop.buy({ qty: 10, unitPrice: 1200 });
  await shop.buy({ qty: 10, unitPrice: 1500 });
  const sale = await shop.sell({ qty: 15 });

  await shop.void(first);

  expect(await shop.costOf(sale)).toBe(19_500);
  expect(await shop.lotsLeft()).toEqual([0, 0, 5]);
});

test('a mistyped cost does not live on in goods that came back', async () => {
  const mistyped = await shop.buy({ qty: 10, unitPrice: 100_000 });
  await shop.buy({ qty: 20, unitPrice: 1000 });
  await shop.returnPartOf(await shop.sell({ qty: 10 }), { qty: 5 });

  await shop.void(mistyped);

  expect(await shop.stockValue()).toBe(15_000);
});

test('a sale’s returns are voided with it', async () => {
  await shop.buy({ qty: 10 });
  const sale = await shop.sell({ qty: 4 });
  const returned = await shop.returnPartOf(sale, { qty: 1 });

  await shop.void(sale);

  expect((await shop.store.get('documents', returned.id)).status).toBe(
    'voided',
  );
  expect(await shop.lotsLeft()).toEqual([10, 0]);
  expect(await shop.balance()).toBe(0);
});

test('a second void changes nothing and gets the first one’s result', async () => {
  await shop.buy({ qty: 10 });
  const sale = await shop.sell({ qty: 4 });
  const first = await shop.void(sale);

  expect(await shop.void(sale)).toEqual(first);
  expect(await shop.lotsLeft()).toEqual([10]);
});

test('a driver cannot void', async () => {
  const sale = await shop.sell({});

  await expect(shop.void(sale, { as: shop.driver })).rejects.toThrow(
    'common.notAllowed',
  );
});

test.each([
  ['sale', 'sell'],
  ['purchase', 'buy'],
])('a %s corrected on two phones is flagged', async (_, post) => {
  const mistake = await shop[post]({ qty: 30 });
  await shop.void(mistake);

  await shop[post]({ qty: 3 }, { correctsId: mistake.id });
  await shop[post]({ qty: 3 }, { correctsId: mistake.id });

  expect(await shop.flags()).toEqual(['documents.correctedTwice']);
});
