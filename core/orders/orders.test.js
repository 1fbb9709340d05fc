import { aBusiness, anId, TODAY } from '../../test/builders.js';

let business, client, rice;

beforeEach(async () => {
  business = await aBusiness();
  client = await business.add('clients');
  rice = await business.add('products');
});

const riceLine = qty => ({ productId: rice.id, qty });

async function add(fields, options) {
  const order = {
    id: anId(),
    clientId: client.id,
    deliveryDate: TODAY,
    lines: [riceLine(1000)],
    ...fields,
  };
  await business.perform('addOrder', order, options);
  return business.store.get('orders', order.id);
}

test('an order entered by hand is confirmed unless it is held back', async () => {
  expect((await add()).state).toBe('confirmed');
  expect((await add({ state: 'new' })).state).toBe('new');
});

test('two lines of one product become one', async () => {
  const order = await add({ lines: [riceLine(1000), riceLine(500)] });

  expect(order.lines).toEqual([riceLine(1500)]);
});

test('an order needs a line', async () => {
  await expect(add({ lines: [] })).rejects.toThrow('common.noLines');
});

test('a driver cannot enter an order', async () => {
  await expect(add({}, { as: business.driver })).rejects.toThrow(
    'common.notAllowed',
  );
});

test('an order brings back a client that was deleted meanwhile', async () => {
  await business.perform('deleteClient', { id: client.id });

  await add();

  expect((await business.store.get('clients', client.id)).deleted).toBe(false);
});

test('a stale form does not undo a move to another day', async () => {
  const order = await add();
  await business.perform('moveOrders', {
    ids: [order.id],
    deliveryDate: '2027-01-11',
  });

  await business.perform('editOrder', { ...order, lines: [riceLine(3000)] });

  expect(await business.store.get('orders', order.id)).toMatchObject({
    deliveryDate: '2027-01-11',
    lines: [riceLine(3000)],
  });
});

test('a delivered order cannot be edited', async () => {
  const { id } = await business.add('orders', { state: 'delivered' });

  await expect(
    business.perform('editOrder', { id, lines: [riceLine(1000)] }),
  ).rejects.toThrow('orders.alreadyDelivered');
});
