import { aBusiness, aProduct } from '../../test/builders.js';

let shop;
beforeEach(async () => {
  shop = await aBusiness();
});

const save = (...products) => shop.perform('saveProducts', { products });
const stored = ({ id }) => shop.store.get('products', id);

test('the later of two products with one code gets a suffix and a flag', async () => {
  const later = aProduct({ code: 'RC' });
  await save(aProduct({ code: 'RC' }));

  await save(later);

  expect((await stored(later)).code).toMatch(/^RC-\w{4}$/);
  expect(await shop.flags()).toEqual(['products.codeTaken']);
});

test('saving a product again keeps its own code', async () => {
  const rice = aProduct({ code: 'RC' });
  await save(rice);

  await save({ ...rice, sellPrice: 2000 });

  expect(await stored(rice)).toMatchObject({ code: 'RC', sellPrice: 2000 });
});

test('a stale form does not bring an archived product back', async () => {
  const rice = await shop.add('products');
  await shop.perform('archiveProduct', { id: rice.id, archived: true });

  await save(rice);

  expect((await stored(rice)).archived).toBe(true);
});

test('an unused product can be deleted', async () => {
  const rice = await shop.add('products');

  await shop.perform('deleteProduct', rice);

  expect((await stored(rice)).deleted).toBe(true);
});

test('a product with stock lots cannot be deleted', async () => {
  const rice = await shop.add('products');
  await shop.add('lots', { productId: rice.id });

  await expect(shop.perform('deleteProduct', rice)).rejects.toThrow(
    'products.inUse',
  );
});

test('a product on an open order cannot be deleted', async () => {
  const rice = await shop.add('products');
  await shop.add('orders', { lines: [{ productId: rice.id, qty: 1000 }] });

  await expect(shop.perform('deleteProduct', rice)).rejects.toThrow(
    'products.inUse',
  );
});
