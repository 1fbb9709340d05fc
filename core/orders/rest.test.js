import { anId, TODAY } from '../../test/builders.js';
import { aDeliveryDay } from '../../test/deliveryDay.js';
import { ONE } from '../amounts.js';

let day, order;

async function aShortDelivery() {
  const ordered = await day.addOrder();
  const { stops } = await day.assign([ordered]);
  await day.deliver(stops[0], { units: 2 });
  return ordered;
}

async function orderTheRest(client = day.client) {
  const id = anId();
  await day.perform('addOrder', {
    id,
    clientId: client.id,
    deliveryDate: TODAY,
    lines: [{ productId: day.rice.id, qty: ONE }],
    restOf: order.id,
  });
  return id;
}

beforeEach(async () => {
  day = await aDeliveryDay();
  order = await aShortDelivery();
});

test('ordering the rest closes that delivery’s flag, and no other', async () => {
  const other = await aShortDelivery();

  await orderTheRest();

  expect(await day.store.find('attention', { state: 'open' })).toMatchObject([
    { refId: other.id },
  ]);
});

test('the rest cannot be ordered twice', async () => {
  await orderTheRest();

  await expect(orderTheRest()).rejects.toThrow('orders.restAlreadyOrdered');
});

test('it can be ordered anew once its order is cancelled', async () => {
  await day.perform('cancelOrders', { ids: [await orderTheRest()] });

  const restOrderId = await orderTheRest();

  expect(await day.stored('orders', order)).toMatchObject({ restOrderId });
});

test('an order that was made out to another client is not the rest', async () => {
  await orderTheRest(await day.add('clients'));

  expect(await day.stored('orders', order)).toMatchObject({
    restOrderId: null,
  });
});
