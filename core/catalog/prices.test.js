import { aBusiness } from '../../test/builders.js';
import { priceFor } from './prices.js';

const rice = { sellPrice: 1100 };

test("a client's final price comes first", () => {
  expect(
    priceFor({ finalUnitPrice: 900, sellingUnitPrice: 1000 }, rice).unitPrice,
  ).toBe(900);
});

test("the client's selling price comes next", () => {
  expect(
    priceFor({ finalUnitPrice: null, sellingUnitPrice: 1000 }, rice).unitPrice,
  ).toBe(1000);
});

test("a client with no price list pays the product's price", () => {
  expect(priceFor(null, rice).unitPrice).toBe(1100);
});

test('a final price of zero means free', () => {
  expect(priceFor({ finalUnitPrice: 0 }, rice).unitPrice).toBe(0);
});

test('setting the final price leaves the selling price as it was', async () => {
  const shop = await aBusiness();
  const pair = {
    clientId: (await shop.add('clients')).id,
    productId: (await shop.add('products')).id,
  };
  await shop.perform('setClientPrices', {
    prices: [{ ...pair, sellingUnitPrice: 1000 }],
  });

  await shop.perform('setClientPrices', {
    prices: [{ ...pair, finalUnitPrice: 900 }],
  });

  expect(await shop.store.find('clientPrices')).toMatchObject([
    { finalUnitPrice: 900, sellingUnitPrice: 1000 },
  ]);
});
