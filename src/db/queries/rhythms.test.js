import { anId } from '../../../test/builders.js';
import { aPhoneBusiness } from '../../../test/phone.js';
import { clientRhythm, lateClients } from './rhythms.js';

const MONDAYS = ['2026-12-07', '2026-12-14', '2026-12-21', '2026-12-28'];
const today = '2027-01-06';

let business, clientId;

beforeEach(async () => {
  business = await aPhoneBusiness();
  clientId = (await business.add('clients')).id;
  for (const deliveryDate of MONDAYS) {
    await business.add('orders', {
      clientId,
      deliveryDate,
      state: 'delivered',
    });
  }
});

const late = () => lateClients(business.db, { today, limit: 10 });

test('a client who missed its Monday is two days late on Wednesday', async () => {
  expect(await late()).toMatchObject([{ id: clientId, daysLate: 2 }]);
});

test('a new order takes a client off the late list', async () => {
  await business.add('orders', { clientId, deliveryDate: '2027-01-07' });

  expect(await late()).toEqual([]);
});

test('cancelling that order puts the client back on it', async () => {
  const order = await business.add('orders', {
    clientId,
    deliveryDate: '2027-01-07',
  });

  await business.perform('cancelOrders', { ids: [order.id] });

  expect(await late()).toHaveLength(1);
});

test('a sale over the counter counts as an order', async () => {
  const { id: productId } = await business.add('products');
  const lines = [{ productId, qty: 1000, unitPrice: 900, taxType: 'exempt' }];

  await business.perform('postSale', {
    id: anId(),
    clientId,
    date: '2027-01-04',
    lines,
  });

  expect(await clientRhythm(business.db, { clientId, today })).toMatchObject({
    expectedDay: '2027-01-11',
  });
});

test('an archived client is never late', async () => {
  await business.perform('archiveClient', { id: clientId, archived: true });

  expect(await late()).toEqual([]);
});
