import { TODAY } from '../../../test/builders.js';
import { aPhoneBusiness } from '../../../test/phone.js';
import { aShop } from '../../../test/shop.js';
import { periodReport } from './reports.js';

let shop;
beforeEach(async () => {
  shop = await aShop(await aPhoneBusiness());
});

const reportOf = (day = TODAY) => periodReport(shop.db, { from: day, to: day });

test('the margin is sales without VAT less their FIFO cost', async () => {
  await shop.buy([
    { qty: 10, unitPrice: 1000 },
    { qty: 10, unitPrice: 1200 },
  ]);
  await shop.sell({ qty: 15, unitPrice: 1600, taxType: 'taxable' });

  expect(await reportOf()).toMatchObject({
    sales: 24_000,
    cost: 16_000,
    margin: 8000,
    rate: 33.3,
  });
});

test('a cost that is learned later goes to the day of its sale', async () => {
  await shop.sell({ qty: 5 }, { date: '2027-01-05' });

  await shop.buy({ qty: 20, unitPrice: 1200 });

  expect((await reportOf('2027-01-05')).cost).toBe(6000);
});

test('VAT to pay is that on sales less that on purchases', async () => {
  await shop.buy({ unitPrice: 20_000, taxType: 'taxable' });
  await shop.sell([
    { unitPrice: 50_000, taxType: 'taxable' },
    { unitPrice: 9000, taxType: 'exempt' },
  ]);

  expect((await reportOf()).vat).toMatchObject({
    onSales: { taxable: 50_000, exempt: 9000, vat: 5000 },
    due: 3000,
  });
});

test('write-offs are losses, scrapped returns and refunds below cost', async () => {
  await shop.buy({ qty: 10, unitPrice: 1000 });
  await shop.adjust(-2);
  await shop.returnPartOf(await shop.sell({}), { scrapped: true });
  await shop.sendBack({ unitPrice: 700 });

  expect((await reportOf()).writeOffs).toBe(2000 + 1000 + 300);
});

test('opening stock is not a purchase', async () => {
  const rows = [{ productId: shop.product.id, qty: 4000, unitCost: 700 }];
  await shop.perform('openStock', { date: TODAY, rows });

  expect(await reportOf()).toMatchObject({ purchases: 0, stockValue: 2800 });
});
