import { anId, TODAY } from '../../../test/builders.js';
import { anInvoicingBusiness } from '../../../test/invoicing.js';
import { aPhoneBusiness } from '../../../test/phone.js';
import {
  deliveryProgress,
  driverHome,
  officeHome,
  recentActivity,
} from './home.js';

let business;
let client;

beforeEach(async () => {
  business = await aPhoneBusiness();
  client = await business.add('clients');
});

async function addStop(result, { order, ...list } = {}) {
  const { add, driver } = business;
  const { id: orderId } =
    order ?? (await add('orders', { clientId: client.id, state: 'assigned' }));
  const { id: listId, date } = await add('deliveryLists', {
    date: TODAY,
    driverId: driver.id,
    state: 'planned',
    ...list,
  });
  return add('stops', { listId, orderId, clientId: client.id, date, result });
}

const addPayment = fields =>
  business.add('payments', {
    clientId: client.id,
    userId: business.driver.id,
    date: TODAY,
    direction: 'receivable',
    method: 'cash',
    ...fields,
  });

const progress = () => deliveryProgress(business.db, { today: TODAY });
const home = () =>
  driverHome(business.db, { userId: business.driver.id, today: TODAY });

test("the donut counts the day's orders by how far they have got", async () => {
  await addStop('done');
  await addStop('pending');
  await addStop('done', { date: '2027-01-07' });
  await business.add('orders', { state: 'confirmed' });
  await business.add('orders', { state: 'cancelled' });

  expect(await progress()).toEqual({
    delivered: 1,
    withDriver: 1,
    noDriver: 1,
    failed: 0,
    planned: 3,
  });
});

test('a failed order is not also counted as having no driver', async () => {
  await addStop('failed', {
    order: await business.add('orders', { state: 'confirmed' }),
  });

  expect(await progress()).toMatchObject({
    failed: 1,
    noDriver: 0,
    planned: 1,
  });
});

test('an order that failed and went out again is with a driver', async () => {
  const order = await business.add('orders', { state: 'assigned' });
  await addStop('failed', { order });
  await addStop('pending', { order });

  expect(await progress()).toMatchObject({
    withDriver: 1,
    failed: 0,
    planned: 1,
  });
});

test('a driver is shown the round under way before the one that is planned', async () => {
  await addStop('pending', { state: 'planned' });
  const { listId } = await addStop('pending', { state: 'inProgress' });

  expect((await home()).round.id).toBe(listId);
});

test("a driver with nothing today is shown tomorrow's round", async () => {
  await addStop('done', { state: 'closed', date: '2027-01-07' });
  await addStop('pending', { date: '2027-01-09' });

  expect((await home()).round.date).toBe('2027-01-09');
});

test("cash collected is the driver's own, of today, apart from transfers", async () => {
  await addPayment({ amount: 5000 });
  await addPayment({ amount: 700, method: 'transfer' });
  await addPayment({ amount: 30, date: '2027-01-07' });
  await addPayment({ amount: 1, userId: business.owner.id });

  expect((await home()).collected).toEqual({ cash: 5000, other: 700 });
});

test('cash that the office reversed is no longer counted as collected', async () => {
  const { id } = await addPayment({ amount: 400_000 });
  await addPayment({
    id: `${id}:reversal`,
    reversesId: id,
    amount: -400_000,
    userId: business.owner.id,
  });

  expect((await home()).collected.cash).toBe(0);
});

test('a sale paid on the spot is one line of recent activity', async () => {
  const product = await business.add('products');
  await business.perform('postSale', {
    id: anId(),
    clientId: client.id,
    date: TODAY,
    lines: [
      { productId: product.id, qty: 3000, unitPrice: 1000, taxType: 'taxable' },
    ],
    payment: { method: 'cash', amount: 3300 },
  });

  expect(await recentActivity(business.db)).toMatchObject([
    { kind: 'sale', amount: 3300 },
  ]);
});

test('money handed back is a refund in the recent activity', async () => {
  await addPayment({ amount: -5000 });

  expect(await recentActivity(business.db)).toMatchObject([{ kind: 'refund' }]);
});

describe("the reminder of January's month end", () => {
  let shop, saleId;

  beforeEach(async () => {
    shop = await anInvoicingBusiness(aPhoneBusiness);
    saleId = await shop.sell(1);
  });

  const showsOn = async today =>
    (await officeHome(shop.db, { userId: shop.owner.id, today })).monthEndDue;

  test.each([
    ['2027-01-31', false],
    ['2027-02-01', true],
    ['2027-02-10', true],
    ['2027-02-11', false],
  ])('shows on %s: %s', async (today, shows) => {
    expect(await showsOn(today)).toBe(shows);
  });

  test('stays when a correction only amends one of January’s invoices', async () => {
    await shop.file(await shop.issue(saleId));

    await shop.correct(saleId, 2, { at: '2027-02-01T01:00:00.000Z' });

    expect(await showsOn('2027-02-01')).toBe(true);
  });

  test('goes once it is done, even with a sale left out', async () => {
    await shop.sell(2);
    await shop.issueMonth([saleId], { at: '2027-02-01T01:00:00.000Z' });

    expect(await showsOn('2027-02-01')).toBe(false);
  });
});
