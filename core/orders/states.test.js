import { aBusiness, TODAY } from '../../test/builders.js';

let business;

beforeEach(async () => {
  business = await aBusiness();
});

const anOrder = async state => (await business.add('orders', { state })).id;
const stateOf = async id => (await business.store.get('orders', id)).state;
const resultOf = async id => (await business.store.get('stops', id)).result;

async function anAssignedOrder() {
  const orderId = await anOrder('assigned');
  const list = await business.add('deliveryLists', { state: 'planned' });
  const stop = await business.add('stops', {
    orderId,
    listId: list.id,
    result: 'pending',
  });
  return { orderId, stopId: stop.id };
}

test('confirming a selection leaves its assigned orders assigned', async () => {
  const ids = [await anOrder('new'), await anOrder('assigned')];

  await business.perform('confirmOrders', { ids });

  expect(await Promise.all(ids.map(stateOf))).toEqual([
    'confirmed',
    'assigned',
  ]);
});

test('a late confirmation does not revive a cancelled order', async () => {
  const ids = [await anOrder('cancelled')];

  await expect(business.perform('confirmOrders', { ids })).rejects.toThrow(
    'orders.alreadyCancelled',
  );
});

test('cancelling an assigned order takes it off its list', async () => {
  const { orderId, stopId } = await anAssignedOrder();

  await business.perform('cancelOrders', { ids: [orderId] });

  expect(await stateOf(orderId)).toBe('cancelled');
  expect(await resultOf(stopId)).toBe('removed');
});

test('a delivered order cannot be cancelled', async () => {
  const ids = [await anOrder('delivered')];

  await expect(business.perform('cancelOrders', { ids })).rejects.toThrow(
    'orders.alreadyDelivered',
  );
});

test('a delivered order in a selection is flagged and the rest are cancelled', async () => {
  const ids = [await anOrder('delivered'), await anOrder('confirmed')];

  await business.perform('cancelOrders', { ids });

  expect(await Promise.all(ids.map(stateOf))).toEqual([
    'delivered',
    'cancelled',
  ]);
  expect(await business.flags()).toEqual(['orders.alreadyDelivered']);
});

test('an order cancelled on two phones is cancelled once', async () => {
  const ids = [await anOrder('confirmed')];

  await business.perform('cancelOrders', { ids });
  await business.perform('cancelOrders', { ids });

  expect(await business.store.find('orderEvents')).toHaveLength(1);
});

test('a cancellation can be taken back', async () => {
  const id = await anOrder('cancelled');

  await business.perform('reopenOrders', { ids: [id] });

  expect(await stateOf(id)).toBe('confirmed');
});

test('an assigned order moved to another day waits for a new list', async () => {
  const { orderId, stopId } = await anAssignedOrder();

  await business.perform('moveOrders', {
    ids: [orderId],
    deliveryDate: '2027-01-11',
  });

  expect(await stateOf(orderId)).toBe('confirmed');
  expect(await resultOf(stopId)).toBe('removed');
});

test('an order moved to its own day stays on its list', async () => {
  const { orderId, stopId } = await anAssignedOrder();

  await business.perform('moveOrders', { ids: [orderId], deliveryDate: TODAY });

  expect(await resultOf(stopId)).toBe('pending');
});
