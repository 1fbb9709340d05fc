import { aPhoneBusiness } from '../../../test/phone.js';
import { aShop } from '../../../test/shop.js';
import { productLots, productMoves } from './stock.js';

let shop;
beforeEach(async () => {
  shop = await aShop(await aPhoneBusiness());
});

const firstPage = query =>
  query(shop.db, { productId: shop.product.id, limit: 10, offset: 0 });

test('a sale is one entry in the history, however many lots it has drawn on', async () => {
  await shop.buy({ qty: 2 });
  await shop.sell({ qty: 5 });
  await shop.buy({ qty: 9 });

  expect(await firstPage(productMoves)).toMatchObject([
    { kind: 'purchase', qty: 9000 },
    { kind: 'sale', qty: -5000 },
    { kind: 'purchase', qty: 2000 },
  ]);
});

test('of the lots that ran out, only the latest is listed', async () => {
  await shop.buy([{ unitPrice: 100 }, { unitPrice: 200 }, { unitPrice: 300 }]);
  await shop.sell({ qty: 2 });

  expect(await firstPage(productLots)).toMatchObject([
    { unitCost: 200, qtyLeft: 0 },
    { unitCost: 300, qtyLeft: 1000 },
  ]);
});
