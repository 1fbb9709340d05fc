import { anId, TODAY } from '../../test/builders.js';
import { aShop } from '../../test/shop.js';
import { fromQty, sumOf, toQty } from '../amounts.js';
import { addDays, timeAt } from '../days.js';
import { stockKnownUntil } from './counts.js';

const at = clock => ({ at: timeAt(TODAY, clock) });

let shop;
beforeEach(async () => {
  shop = await aShop();
  await shop.buy({ qty: 10, unitPrice: 1000 }, at('08:00'));
});

const aCount = units => ({
  id: anId(),
  productId: shop.product.id,
  qty: toQty(units),
  reason: '실사',
});

const count = (units, when) => shop.perform('countStock', aCount(units), when);

const onHand = async () => fromQty(sumOf(await shop.lots(), 'qtyLeft'));

test('a count stands although its phone had not heard of an earlier sale', async () => {
  await shop.sell({ qty: 3 }, at('09:00'));

  await count(6, at('10:00'));

  expect(await onHand()).toBe(6);
});

test('a sale made after a count comes off it, even if the count arrives last', async () => {
  await shop.sell({ qty: 3 }, at('11:00'));

  await count(9, at('10:00'));

  expect(await onHand()).toBe(6);
});

test('a sale made before a count but sent after it is not taken off twice', async () => {
  await count(7, at('10:00'));

  await shop.sell({ qty: 3 }, at('09:00'));

  expect(await onHand()).toBe(7);
});

test('goods that a count missed stop being a write-off when their sale arrives', async () => {
  await count(7, at('10:00'));

  const sale = await shop.sell({ qty: 3 }, at('09:00'));

  const adjustments = await shop.store.find('moves', { kind: 'adjust' });
  expect(sumOf(adjustments, 'value')).toBe(0);
  expect(await shop.costOf(sale)).toBe(3000);
});

test('a purchase made before a count but sent after it is not added twice', async () => {
  await count(15, at('10:00'));

  await shop.buy({ qty: 5 }, at('09:00'));

  expect(await onHand()).toBe(15);
});

test('of two counts the later one stands, whichever arrives last', async () => {
  await count(10, at('11:00'));

  await count(8, at('10:00'));

  expect(await onHand()).toBe(10);
});

test('a count on a slow clock still comes after the sales that its phone knew of', async () => {
  await shop.sell({ qty: 3 }, at('09:00'));
  const knownUntil = await stockKnownUntil(shop.store, shop.product.id);

  await shop.perform('countStock', { ...aCount(7), knownUntil }, at('08:30'));

  expect(await onHand()).toBe(7);
});

describe('after a count', () => {
  const NEXT_MORNING = { at: timeAt(addDays(TODAY, 1), '08:00') };

  const writtenOff = async () =>
    0 - sumOf(await shop.store.find('moves', { kind: 'adjust' }), 'value');

  let sale;
  beforeEach(async () => {
    sale = await shop.sell({ qty: 3 }, at('09:00'));
    await count(6, at('10:00'));
  });

  test('correcting an earlier sale leaves the stock as counted', async () => {
    await shop.correct(sale, { qty: 4 }, at('11:00'));

    expect(await onHand()).toBe(6);
  });

  test('correcting it a second time does too', async () => {
    const copy = await shop.correct(sale, { qty: 4 }, at('11:00'));

    await shop.correct(copy, { qty: 2 }, at('12:00'));

    expect(await onHand()).toBe(6);
  });

  test('goods that the correction explains stop being a write-off', async () => {
    await shop.correct(sale, { qty: 4 }, at('11:00'));

    expect(await writtenOff()).toBe(0);
  });

  test('correcting only a price writes nothing more off', async () => {
    await shop.buy({ qty: 10, unitPrice: 5000 }, at('10:30'));

    await shop.correct(sale, { qty: 3, unitPrice: 900 }, at('11:00'));

    expect(await writtenOff()).toBe(1000);
  });

  test('a later return is still on the shelf once its sale is corrected', async () => {
    await shop.returnPartOf(sale, { qty: 1 }, at('10:30'));

    await shop.correct(sale, { qty: 4 }, at('11:00'));

    expect(await onHand()).toBe(7);
  });

  test('voiding an earlier sale leaves the stock as counted', async () => {
    await shop.void(sale, at('11:00'));

    expect(await onHand()).toBe(6);
  });

  test('a void and its copy, sent apart, leave the stock as counted', async () => {
    await shop.void(sale, at('11:00'));

    await shop.sell({ qty: 4 }, { correctsId: sale.id, ...at('11:05') });

    expect(await onHand()).toBe(6);
  });

  test('correcting a later sale changes the stock', async () => {
    const later = await shop.sell({ qty: 1 }, at('11:00'));

    await shop.correct(later, { qty: 2 }, NEXT_MORNING);

    expect(await onHand()).toBe(4);
  });

  test('a forgotten purchase of the day before is not added twice', async () => {
    await shop.buy({ qty: 5 }, { date: addDays(TODAY, -1), ...at('11:00') });

    expect(await onHand()).toBe(6);
  });

  test('a purchase back-dated to the count’s own day comes on top', async () => {
    await shop.buy({ qty: 5 }, NEXT_MORNING);

    expect(await onHand()).toBe(11);
  });
});

test('a parked count from a clock that was a year fast does not swallow later sales', async () => {
  const { id } = await shop.add('attention', {
    id: anId(),
    kind: 'refused',
    state: 'open',
    code: 'sync.beforeRestore',
    op: 'countStock',
    payload: aCount(9),
    userId: shop.clerk.id,
    at: timeAt(addDays(TODAY, 365), '09:00'),
  });
  await shop.perform('applyAttention', { id }, at('10:00'));

  await shop.sell({ qty: 3 }, at('11:00'));

  expect(await onHand()).toBe(6);
});
