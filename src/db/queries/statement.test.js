import { TODAY } from '../../../test/builders.js';
import { aPhoneBusiness } from '../../../test/phone.js';
import { aShop } from '../../../test/shop.js';
import { clientStatement } from './statement.js';

let shop;
let account;
beforeEach(async () => {
  shop = await aShop(await aPhoneBusiness());
  account = { clientId: shop.client.id, direction: 'receivable' };
});

const january = () =>
  clientStatement(shop.db, { ...account, from: '2027-01-01', to: TODAY });

test('a statement opens with what was owed before its period', async () => {
  await shop.sell({ unitPrice: 7000 }, { date: '2026-12-31' });
  await shop.pay(4000);

  expect(await january()).toMatchObject({
    opening: 7000,
    paid: 4000,
    closing: 3000,
  });
});

test('each sale, return and payment shows the balance after it', async () => {
  await shop.returnPartOf(await shop.sell({ qty: 3 }), { qty: 1 });
  await shop.pay(1500);

  const { rows } = await january();

  expect(rows.map(row => row.balance)).toEqual([3000, 2000, 500]);
});

test('an opening balance dated within the period does not count as sales', async () => {
  await shop.perform('openBalances', {
    date: '2027-01-02',
    rows: [{ ...account, amount: 300_000 }],
  });
  await shop.sell({ unitPrice: 7000 });

  expect(await january()).toMatchObject({
    opening: 300_000,
    billed: 7000,
    closing: 307_000,
  });
});

test('an adjustment counts as neither sales nor money received', async () => {
  await shop.sell({ unitPrice: 7180 });
  await shop.adjustBalance(-180);

  expect(await january()).toMatchObject({
    billed: 7180,
    paid: 0,
    adjusted: -180,
    closing: 7000,
  });
});
