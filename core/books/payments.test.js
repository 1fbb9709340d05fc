import { aShop } from '../../test/shop.js';
import { previewPayment } from './ledger/settle.js';

let shop;
beforeEach(async () => {
  shop = await aShop();
});

test('a payment settles the oldest bills first', async () => {
  const newer = await shop.sell({ unitPrice: 2000 });
  const older = await shop.sell({ unitPrice: 3300 }, { date: '2027-01-02' });

  await shop.pay(4000);

  expect((await shop.entryOf(older)).state).toBe('settled');
  expect(await shop.entryOf(newer)).toMatchObject({
    paid: 700,
    state: 'partial',
  });
});

test('the preview shows what each bill would get and have left', async () => {
  await shop.sell({ unitPrice: 3300 });
  await shop.sell({ unitPrice: 2000 });

  const { bills } = previewPayment(await shop.store.find('ledger'), 4000);

  expect(bills).toMatchObject([
    { gets: 3300, left: 0 },
    { gets: 700, left: 1300 },
  ]);
});

test('paying too much leaves an advance that the next sale uses up', async () => {
  await shop.sell({ unitPrice: 97_900 });

  await shop.pay(100_000);
  expect(await shop.balance()).toBe(-2100);

  const next = await shop.sell({ unitPrice: 55_000 });
  expect((await shop.entryOf(next)).paid).toBe(2100);
  expect(await shop.balance()).toBe(52_900);
});

test('what a client pays does not touch what it is owed as a supplier', async () => {
  await shop.buy({ unitPrice: 8000 });

  await shop.pay(3000);

  expect(await shop.balance('payable')).toBe(8000);
});

test('a mistyped payment is reversed, entered again, and all three stay in the history', async () => {
  const first = await shop.sell({ unitPrice: 33_000 });
  await shop.sell({ unitPrice: 20_000 });

  await shop.reverse(await shop.pay(400_000));
  await shop.pay(40_000);

  expect((await shop.entryOf(first)).state).toBe('settled');
  expect(
    await shop.store.find('ledger', { state: ['open', 'partial'] }),
  ).toMatchObject([{ amount: 20_000, paid: 7000 }]);
  expect(await shop.store.find('payments')).toMatchObject([
    { amount: 400_000 },
    { amount: -400_000 },
    { amount: 40_000 },
  ]);
});

test('a reversal reopens the very bills that were paid, at their own age', async () => {
  const sale = await shop.sell({ unitPrice: 5000 }, { date: '2026-10-01' });

  await shop.reverse(await shop.pay(5000));

  expect(await shop.entryOf(sale)).toMatchObject({ paid: 0, state: 'open' });
});

test('a payment reversed on two phones is reversed once', async () => {
  const payment = await shop.pay(5000);

  await shop.reverse(payment);
  await shop.reverse(payment);

  expect(await shop.balance()).toBe(0);
});

test.each([
  [0, 'common.notPositive'],
  [-100, 'common.negative'],
  [1e12, 'common.tooLarge'],
])('a payment of %d is refused', async (amount, code) => {
  await expect(shop.pay(amount)).rejects.toThrow(code);
});

test('a payment on the spot that is entered again stays with its sale', async () => {
  const payment = { method: 'cash', amount: 10_000 };
  const sale = await shop.sell({}, { payment });
  const [mistake] = await shop.store.find('payments');
  await shop.reverse(mistake);

  const again = await shop.pay(1000, { correctsId: mistake.id });

  expect(again.docId).toBe(sale.id);
});

test('a driver cannot put money that he took under another’s name', async () => {
  const { driver, client } = shop;
  await shop.add('stops', { driverId: driver.id, clientId: client.id });
  const owners = await shop.pay(1000);

  const his = await shop.pay(1000, { correctsId: owners.id, as: driver });

  expect(his.userId).toBe(driver.id);
});
