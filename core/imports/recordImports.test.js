import { aBusiness, aProduct } from '../../test/builders.js';

test('products from several files are saved in one action', async () => {
  const { perform, store } = await aBusiness();
  const records = Array.from({ length: 2500 }, () => aProduct());

  await perform('importRecords', { kind: 'products', records });

  expect(await store.find('products')).toHaveLength(2500);
});

test('opening stock is a lot at its cost, and no purchase', async () => {
  const { perform, store, add } = await aBusiness();
  const { id: productId } = await add('products');

  await perform('importRecords', {
    kind: 'stock',
    records: [{ productId, qty: 3000, unitCost: 900 }],
  });

  expect(await store.find('lots')).toMatchObject([
    { qtyLeft: 3000, unitCost: 900 },
  ]);
  expect(await store.find('documents')).toEqual([]);
});

test('one bad record saves none of them', async () => {
  const { perform, store } = await aBusiness();
  const records = [aProduct(), aProduct({ sellPrice: -1 })];

  await expect(
    perform('importRecords', { kind: 'products', records }),
  ).rejects.toThrow('common.negative');
  expect(await store.find('products')).toEqual([]);
});
