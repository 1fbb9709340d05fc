import { aBusiness, anId, TODAY } from '../../test/builders.js';

let business, sheet;

beforeEach(async () => {
  business = await aBusiness();
  const product = await business.add('products');
  const anOrder = async () => ({
    id: anId(),
    clientId: (await business.add('clients')).id,
    deliveryDate: TODAY,
    lines: [{ productId: product.id, qty: 2000 }],
  });
  sheet = {
    id: anId(),
    fileName: '발주서.xlsx',
    orders: [await anOrder(), await anOrder()],
  };
});

const liveOrders = () => business.store.find('orders', { deleted: false });

test('imported orders are confirmed', async () => {
  await business.perform('importOrders', sheet);

  expect((await liveOrders()).map(order => order.state)).toEqual([
    'confirmed',
    'confirmed',
  ]);
});

test('one order that cannot be saved stops the whole import', async () => {
  sheet.orders[1].clientId = anId();

  await expect(business.perform('importOrders', sheet)).rejects.toThrow(
    'common.notFound',
  );
  expect(await liveOrders()).toEqual([]);
});

test('undoing an import removes its orders and no others', async () => {
  const byHand = await business.add('orders');
  await business.perform('importOrders', sheet);

  await business.perform('undoImport', { id: sheet.id });

  expect(await liveOrders()).toEqual([byHand]);
});

test('an import cannot be undone once one of its orders has a driver', async () => {
  await business.perform('importOrders', sheet);
  await business.store.update('orders', [
    { id: sheet.orders[0].id, state: 'assigned' },
  ]);

  await expect(
    business.perform('undoImport', { id: sheet.id }),
  ).rejects.toThrow('imports.alreadyAssigned');
});
