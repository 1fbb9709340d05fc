import { anId, TODAY } from '../../test/builders.js';
import { aShop } from '../../test/shop.js';
import { sumOf, toQty } from '../amounts.js';
import { addDays, timeAt } from '../days.js';

let shop, purchase, sale;

beforeEach(async () => {
  shop = await aShop();
  purchase = await shop.buy({ qty: 20 });
  sale = await shop.sell({ qty: 10, unitPrice: 1000 });
});

const onHand = async () => sumOf(await shop.lots(), 'qtyLeft') / toQty(1);

test('a corrected sale is owed in place of its original', async () => {
  await shop.correct(sale, { qty: 4 });

  expect(await shop.balance()).toBe(4000);
});

test('a corrected purchase is in stock in place of its original', async () => {
  await shop.correct(await shop.buy({ qty: 50 }), { qty: 5 });

  expect(await onHand()).toBe(15);
});

test('a purchase’s corrected price becomes the cost of what was sold from it', async () => {
  await shop.buy({ qty: 20, unitPrice: 5000 });

  await shop.correct(purchase, { qty: 20, unitPrice: 1200 });

  expect(await shop.costOf(sale)).toBe(12_000);
});

test('a purchase that is corrected twice still goes out before a later one', async () => {
  await shop.buy({ qty: 20, unitPrice: 5000 });
  const copy = await shop.correct(purchase, { qty: 20, unitPrice: 1200 });

  await shop.correct(copy, { qty: 20, unitPrice: 1100 });

  expect(await shop.costOf(await shop.sell({ qty: 1 }))).toBe(1100);
});

describe('of a sale from which three came back', () => {
  beforeEach(() => shop.returnPartOf(sale, { qty: 3 }));

  test('the three are still credited, at the corrected price', async () => {
    await shop.correct(sale, { qty: 10, unitPrice: 900 });

    expect(await shop.balance()).toBe(7 * 900);
  });

  test('the three are still in stock', async () => {
    await shop.correct(sale, { qty: 12 });

    expect(await onHand()).toBe(20 - 12 + 3);
  });

  test('whoever bought the three next still has them at their cost', async () => {
    await shop.sell({ qty: 10 });
    const resale = await shop.sell({ qty: 3 });
    await shop.buy({ qty: 10, unitPrice: 5000 });

    await shop.correct(sale, { qty: 10, unitPrice: 900 });

    expect(await shop.costOf(resale)).toBe(3000);
  });

  test('a copy for two is refused', async () => {
    await expect(shop.correct(sale, { qty: 2 })).rejects.toThrow(
      'documents.lessThanReturned',
    );
  });

  test('a copy for another client is refused', async () => {
    const { id: clientId } = await shop.add('clients');

    await expect(shop.correct(sale, { qty: 10 }, { clientId })).rejects.toThrow(
      'documents.returnedByAnother',
    );
  });
});

test('a refund is not paid out again with its return', async () => {
  await shop.returnPartOf(
    sale,
    { qty: 3 },
    { payment: { method: 'cash', amount: 3000 } },
  );
  const before = await shop.balance();

  await shop.correct(sale, { qty: 10 });

  expect(await shop.balance()).toBe(before);
});

describe('cash paid on a sale to the wrong client', () => {
  let wrong, right, mistake;

  beforeEach(async () => {
    [wrong, right] = [await shop.add('clients'), await shop.add('clients')];
    const payment = { method: 'cash', amount: 2000 };
    mistake = await shop.sell({ qty: 2 }, { clientId: wrong.id, payment });
  });

  const makeOutTo = ({ id }, original) =>
    shop.correct(original, { qty: 2 }, { clientId: id });

  const balancesOf = (...clients) =>
    Promise.all(clients.map(({ id }) => shop.balance('receivable', id)));

  test('moves to the right one', async () => {
    await makeOutTo(right, mistake);

    expect(await balancesOf(wrong, right)).toEqual([0, 0]);
  });

  test('moves although the sale has been corrected before', async () => {
    const copy = await makeOutTo(wrong, mistake);

    await makeOutTo(right, copy);

    expect(await balancesOf(wrong, right)).toEqual([0, 0]);
  });

  test('moves again if the second client was wrong too', async () => {
    const second = await shop.add('clients');
    const copy = await makeOutTo(second, mistake);

    await makeOutTo(right, copy);

    expect(await balancesOf(second, right)).toEqual([0, 0]);
  });
});

test('cash that moves to another client a day later keeps the day it was taken', async () => {
  const payment = { method: 'cash', amount: 2000 };
  const mistake = await shop.sell({ qty: 2 }, { payment });
  const { id: clientId } = await shop.add('clients');
  const at = timeAt(addDays(TODAY, 1), '09:00');

  await shop.correct(mistake, { qty: 2 }, { clientId, at });

  expect(await shop.store.find('payments', { clientId })).toMatchObject([
    { date: TODAY },
  ]);
});

test('a sale cannot be corrected into a purchase', async () => {
  await expect(
    shop.correct(sale, { qty: 10 }, { kind: 'purchase' }),
  ).rejects.toThrow('common.invalid');
});

test('of a correction that a restore undid, only the copy gets its former number', async () => {
  await shop.returnPartOf(sale, { qty: 3 });
  const formerNumber = '20270108-077';
  const { id } = await shop.add('attention', {
    kind: 'refused',
    state: 'open',
    details: { formerNumber },
    op: 'correctDocument',
    payload: { ...sale, id: anId(), correctsId: sale.id },
    userId: shop.clerk.id,
    at: sale.at,
  });

  await shop.perform('applyAttention', { id });

  expect(
    await shop.store.find('documents', { number: formerNumber }),
  ).toMatchObject([{ kind: 'sale' }]);
});
