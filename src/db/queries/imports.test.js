import { anId, TODAY } from '../../../test/builders.js';
import { aPhoneBusiness } from '../../../test/phone.js';
import { ordersAlreadyThere } from './imports.js';

const [listId, stopId] = [anId(), anId()];

let business, clientId, line;

beforeEach(async () => {
  business = await aPhoneBusiness();
  clientId = (await business.add('clients')).id;
  line = { productId: (await business.add('products')).id, qty: 2000 };
  const order = await business.add('orders', { clientId, lines: [line] });
  const stops = [{ id: stopId, orderId: order.id }];
  await business.perform('saveLists', {
    lists: [{ id: listId, date: TODAY, driverId: business.driver.id, stops }],
  });
});

const earlierOrders = () =>
  ordersAlreadyThere(business.db, { clientDays: [[clientId, TODAY]] });

test('an earlier order is in the van once its round has started', async () => {
  await business.perform('startRound', {
    listId,
    load: [{ id: stopId, loadedLines: [line] }],
  });

  expect(await earlierOrders()).toMatchObject([{ isInVan: 1 }]);
});

test('a delivered order tells what was sold at the door', async () => {
  const lines = [{ ...line, qty: 3000, unitPrice: 1100, taxType: 'taxable' }];
  await business.perform('completeStop', {
    stopId,
    sale: { id: anId(), date: TODAY, lines },
  });

  expect(await earlierOrders()).toMatchObject([{ soldLines: [{ qty: 3000 }] }]);
});
