import { aBusiness, aClient, anId, TODAY } from '../../test/builders.js';
import { describeAction } from './describe.js';

test('a delivery is told by its client, total and lines', async () => {
  const { store, add } = await aBusiness();
  const client = await add('clients', { name: '바다횟집' });
  const product = await add('products', { name: '간장' });
  const stop = await add('stops', { clientId: client.id });
  const lines = [
    { productId: product.id, qty: 3000, unitPrice: 1000, taxType: 'taxable' },
  ];
  const payload = { stopId: stop.id, sale: { id: anId(), date: TODAY, lines } };

  expect(
    await describeAction(store, { op: 'completeStop', payload }),
  ).toMatchObject({
    name: '바다횟집',
    amount: 3300,
    lines: [{ name: '간장', qty: 3000 }],
  });
});

test('a void is told by the document that it names', async () => {
  const { store, add } = await aBusiness();
  const client = await add('clients', { name: '바다횟집' });
  const { id } = await add('documents', { clientId: client.id, total: 5500 });

  expect(
    await describeAction(store, { op: 'voidDocument', payload: { id } }),
  ).toMatchObject({
    name: '바다횟집',
    amount: 5500,
  });
});

test('a refund is told as money going the other way', async () => {
  const { store, add } = await aBusiness();
  const payload = {
    id: anId(),
    clientId: (await add('clients')).id,
    date: TODAY,
    direction: 'receivable',
    method: 'cash',
    amount: 5000,
    isRefund: true,
  };

  expect(
    await describeAction(store, { op: 'recordPayment', payload }),
  ).toMatchObject({ amount: -5000 });
});

test('a stock count is told by what was counted', async () => {
  const { store, add } = await aBusiness();
  const product = await add('products', { name: '간장' });
  const payload = {
    id: anId(),
    productId: product.id,
    qty: 7000,
    reason: '실사',
  };

  expect(
    await describeAction(store, { op: 'countStock', payload }),
  ).toMatchObject({ lines: [{ name: '간장', qty: 7000 }] });
});

test('a bulk save is told by its first record and its count', async () => {
  const { store } = await aBusiness();
  const payload = {
    clients: [aClient({ name: '첫째' }), aClient(), aClient()],
  };

  expect(
    await describeAction(store, { op: 'saveClients', payload }),
  ).toMatchObject({ name: '첫째', count: 3 });
});

test('a payload that makes no sense tells nothing', async () => {
  const { store } = await aBusiness();

  expect(
    await describeAction(store, { op: 'postSale', payload: { lines: 7 } }),
  ).toMatchObject({
    name: null,
    lines: [],
  });
});

test('a delivery keeps its name when its client has left the phone', async () => {
  const { store } = await aBusiness();
  const lines = [
    { productId: anId(), qty: 1000, unitPrice: 1000, taxType: 'exempt' },
  ];
  const payload = {
    stopId: anId(),
    clientId: anId(),
    subjectName: '바다횟집',
    sale: { id: anId(), date: TODAY, lines },
  };

  expect(
    await describeAction(store, { op: 'completeStop', payload }),
  ).toMatchObject({ name: '바다횟집' });
});
