import { anId, TODAY } from '../../test/builders.js';
import { aShop } from '../../test/shop.js';
import { ONE } from '../amounts.js';

const [orderId, listId, stopId, correctsId] = [anId(), anId(), anId(), anId()];

let shop;
beforeEach(async () => {
  shop = await aShop();
  const { perform, product, client, driver } = shop;
  const lines = [
    { productId: product.id, qty: ONE, unitPrice: 1100, taxType: 'taxable' },
  ];
  const stops = [{ id: stopId, orderId }];
  await perform('addOrder', {
    id: orderId,
    clientId: client.id,
    deliveryDate: TODAY,
    lines,
  });
  await perform('saveLists', {
    lists: [{ id: listId, date: TODAY, driverId: driver.id, stops }],
  });
  await perform('completeStop', {
    stopId,
    sale: { id: correctsId, date: TODAY, lines },
  });
  await shop.void({ id: correctsId });
});

test('the correction of a sale at the door takes its place on the round and the order', async () => {
  const copy = await shop.sell({}, { correctsId });

  expect(copy).toMatchObject({ orderId, listId });
  expect((await shop.store.get('stops', stopId)).saleDocId).toBe(copy.id);
  expect((await shop.store.get('orders', orderId)).saleDocId).toBe(copy.id);
});

test('a second copy is an ordinary office sale', async () => {
  await shop.sell({}, { correctsId });

  expect((await shop.sell({}, { correctsId })).listId).toBeNull();
});

test('a copy made out to another client stays on the round, since the goods left its van', async () => {
  const { id: clientId } = await shop.add('clients');

  expect((await shop.sell({}, { correctsId, clientId })).listId).toBe(listId);
});
