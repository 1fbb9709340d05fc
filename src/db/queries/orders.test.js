import { TODAY } from '../../../test/builders.js';
import { aPhoneBusiness } from '../../../test/phone.js';
import { dayEvents, monthDots } from './calendar.js';
import { orderStart } from './orderEntry.js';
import { dayNeeds, shortagesBySupplier } from './orderNeeds.js';
import { dayOrderTotals, orderDetail, ordersOfDay } from './orders.js';

const DAY = { date: TODAY, limit: 10 };

let business, db, clientId, rice;

beforeEach(async () => {
  business = await aPhoneBusiness();
  db = business.db;
  clientId = (await business.add('clients')).id;
  rice = await business.add('products', { name: '쌀', sellPrice: 1100 });
});

const order = (product, qty, fields) =>
  business.add('orders', {
    clientId,
    lines: [{ productId: product.id, qty }],
    ...fields,
  });

const stock = (product, qty) =>
  business.perform('openStock', {
    date: TODAY,
    rows: [{ productId: product.id, qty, unitCost: 1 }],
  });

test('an order is worth its client’s own price, with VAT', async () => {
  await order(rice, 2000);
  await business.perform('setClientPrices', {
    prices: [{ clientId, productId: rice.id, finalUnitPrice: 900 }],
  });

  expect(await ordersOfDay(db, DAY)).toMatchObject([{ total: 1980 }]);
});

test('a day’s total counts a delivered order at what it was sold for', async () => {
  const sale = await business.add('documents', { clientId, total: 5000 });
  await order(rice, 1000, { state: 'delivered', saleDocId: sale.id });
  await order(rice, 1000);

  expect(await dayOrderTotals(db, DAY)).toMatchObject({ total: 6210 });
});

test('a day’s totals leave out what was cancelled or undone', async () => {
  await order(rice, 1000);
  await order(rice, 1000, { state: 'cancelled' });
  await order(rice, 1000, { deleted: true });

  expect(await dayOrderTotals(db, DAY)).toMatchObject({
    count: 1,
    total: 1210,
  });
});

test('an order’s history runs from its entry to its latest change', async () => {
  const { id } = await order(rice, 1000);
  await business.perform('cancelOrders', { ids: [id] });
  await business.perform('reopenOrders', { ids: [id] });

  const { history } = await orderDetail(db, { orderId: id });

  expect(history.map(event => event.kind)).toEqual([
    'added',
    'cancelled',
    'reopened',
  ]);
});

describe('what a day needs', () => {
  test('lists shortages first', async () => {
    const onions = await business.add('products', { name: '양파' });
    await stock(rice, 5000);
    await stock(onions, 1000);
    await order(rice, 2000);
    await order(onions, 3000);

    expect(await dayNeeds(db, DAY)).toMatchObject([
      { name: '양파', short: 2000 },
      { name: '쌀', short: 0 },
    ]);
  });

  test('is bought in a quantity that leaves enough after earlier orders', async () => {
    await order(rice, 4000, { deliveryDate: '2027-01-07' });
    await order(rice, 3000);

    expect(await shortagesBySupplier(db, DAY)).toMatchObject([
      { products: [{ qty: 7000 }] },
    ]);
  });

  test('does not count stock that an earlier order is waiting for', async () => {
    await stock(rice, 5000);
    await order(rice, 4000, { deliveryDate: '2027-01-07' });
    await order(rice, 3000);

    expect(await dayNeeds(db, DAY)).toMatchObject([
      { needed: 3000, short: 2000 },
    ]);
  });
});

describe('same as last time', () => {
  const repeated = async () =>
    (await orderStart(db, { clientId, repeatLast: true })).lines;

  test('passes over a cancelled order', async () => {
    await order(rice, 2000, { deliveryDate: '2027-01-04' });
    await order(rice, 9000, { state: 'cancelled' });

    expect(await repeated()).toEqual([{ productId: rice.id, qty: 2000 }]);
  });

  test('leaves out a product that has been archived since', async () => {
    await order(rice, 2000);
    await business.perform('archiveProduct', { id: rice.id, archived: true });

    expect(await repeated()).toEqual([]);
  });
});

test('the rest of an order is what its sale fell short of it', async () => {
  const sale = await business.add('documents', {
    lines: [{ productId: rice.id, qty: 18_000 }],
  });
  const { id } = await order(rice, 25_000, { saleDocId: sale.id });

  expect((await orderStart(db, { restOf: id })).lines).toEqual([
    { productId: rice.id, qty: 7000 },
  ]);
});

describe('a client’s calendar', () => {
  beforeEach(async () => {
    const other = await business.add('clients');
    await order(rice, 1000);
    await order(rice, 1000, { clientId: other.id });
    await order(rice, 1000, { clientId: other.id, deliveryDate: '2027-01-20' });
  });

  test('has dots on its own days only', async () => {
    expect(
      (await monthDots(db, { month: '2027-01', clientId })).delivery,
    ).toEqual([TODAY]);
  });

  test('lists its own events only', async () => {
    expect(
      await dayEvents(db, { day: TODAY, clientId, limit: 10 }),
    ).toHaveLength(1);
  });
});
