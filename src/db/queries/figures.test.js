import { dayOf } from '@dalguji/core/days.js';
import { TODAY } from '../../../test/builders.js';
import { aPhoneBusiness } from '../../../test/phone.js';
import { aShop } from '../../../test/shop.js';
import { homeFigures, salesTrend } from './figures.js';
import { periodReport } from './reports.js';

let shop;
beforeEach(async () => {
  shop = await aShop(await aPhoneBusiness());
});

const figuresOn = (today = TODAY) => homeFigures(shop.db, { today });

test('today’s sales are less returns, and leave out drafts and voids', async () => {
  await shop.returnPartOf(await shop.sell({ qty: 5 }), { qty: 1 });
  await shop.draft({ qty: 7 });
  await shop.void(await shop.sell({ qty: 9 }));

  expect(await figuresOn()).toMatchObject({ salesToday: 4000, salesCount: 1 });
});

test('a sale at 05:30 on 1 July in Seoul belongs to July, on Home and for VAT', async () => {
  const at = '2027-06-30T20:30:00.000Z';
  await shop.sell({ taxType: 'taxable' }, { date: dayOf(at), at });

  const july = await periodReport(shop.db, {
    from: '2027-07-01',
    to: '2027-07-31',
  });

  expect((await figuresOn('2027-07-01')).salesToday).toBe(1100);
  expect(july.vat.onSales.vat).toBe(100);
});

test('a bill is overdue from the day after it is due', async () => {
  const { id } = await shop.add('clients', { termsDays: 7 });
  await shop.sell({}, { clientId: id, date: '2027-01-01' });

  expect((await figuresOn('2027-01-08')).overdue).toBe(0);
  expect((await figuresOn('2027-01-09')).overdue).toBe(1000);
});

test.each([
  ['at its reorder level', 1, { reorderLevel: 3000 }, 3],
  ['above its reorder level', 0, { reorderLevel: 3000 }, 4],
  ['below zero', 1, { reorderLevel: 0 }, -1],
  ['that is archived', 0, { archived: true }, -1],
])('a product %s makes %d low in stock', async (_, count, fields, onHand) => {
  const { id } = await shop.add('products', fields);
  await shop.adjust(onHand, id);

  expect((await figuresOn()).lowStockCount).toBe(count);
});

test('the sales trend has the days without sales too', async () => {
  await shop.sell({}, { date: '2027-01-07' });

  const trend = await salesTrend(shop.db, {
    from: '2027-01-06',
    to: '2027-01-08',
  });

  expect(trend.map(day => day.total)).toEqual([0, 1000, 0]);
});

test('rows that sync takes back leave the totals too', async () => {
  const before = await figuresOn();
  await shop.sell({});

  for (const table of ['documents', 'ledger', 'lots', 'moves']) {
    await shop.db.run(`DELETE FROM ${table}`);
  }

  expect(await figuresOn()).toEqual(before);
});
