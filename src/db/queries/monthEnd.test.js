import { spotPaymentIdOf } from '@dalguji/core/books/payments.js';
import { anInvoicingBusiness } from '../../../test/invoicing.js';
import { aPhoneBusiness } from '../../../test/phone.js';
import {
  clientsToInvoice,
  documentsToInvoice,
  monthEndTotals,
} from './monthEnd.js';

const JANUARY = { month: '2027-01', leftOutIds: [], limit: 10, offset: 0 };

let shop;
beforeEach(async () => {
  shop = await anInvoicingBusiness(aPhoneBusiness);
});

const ask = (query, args) => query(shop.db, { ...JANUARY, ...args });

async function sellToNew(fields) {
  const client = await shop.add('clients', { regNo: '1168200276', ...fields });
  await shop.sell(1, { clientId: client.id });
  return client;
}

test("month end takes only that month's live sales that have no invoice", async () => {
  const due = await shop.sell(1);
  await shop.sell(2, { date: '2026-12-31' });
  await shop.issue(await shop.sell(3));
  await shop.voidDocument(await shop.sell(4));

  expect(await ask(documentsToInvoice)).toEqual([[due]]);
});

test("a client's total is shown after its returns", async () => {
  await shop.takeBack(2, { originalId: await shop.sell(10) });
  await shop.takeBack(1);

  expect(await ask(clientsToInvoice)).toMatchObject([{ total: 7700 }]);
});

test('clients come a page at a time, by name', async () => {
  for (const name of ['다온식당', '가람국수', '나루횟집']) {
    await sellToNew({ name });
  }

  expect(await ask(clientsToInvoice, { limit: 2 })).toMatchObject([
    { name: '가람국수' },
    { name: '나루횟집' },
  ]);
});

test('a client with no number is counted apart from the totals', async () => {
  await shop.sell(2);
  await shop.sell(3);
  await sellToNew({ regNo: null });

  expect(await ask(monthEndTotals)).toEqual({
    withoutRegNo: 1,
    clientCount: 1,
    saleCount: 2,
    total: 5500,
  });
});

test('the clients with no number can be listed alone', async () => {
  await shop.sell(1);
  const { id } = await sellToNew({ regNo: null });

  expect(await ask(clientsToInvoice, { onlyWithoutRegNo: true })).toMatchObject(
    [{ id }],
  );
});

test("an unticked client's sales are not issued", async () => {
  const due = await shop.sell(1);
  const { id } = await sellToNew();

  expect(await ask(documentsToInvoice, { leftOutIds: [id] })).toEqual([[due]]);
});

test('month end says how many of a client’s sales were paid by card', async () => {
  await shop.sell(1, { payment: { method: 'card', amount: 1100 } });
  await shop.sell(1, { payment: { method: 'cash', amount: 1100 } });

  expect(await ask(clientsToInvoice)).toMatchObject([{ cardCount: 1 }]);
});

test('a card sale that was corrected still counts as paid by card', async () => {
  const payment = { method: 'card', amount: 1100 };

  await shop.correct(await shop.sell(2, { payment }), 1);

  expect(await ask(clientsToInvoice)).toMatchObject([{ cardCount: 1 }]);
});

test('a card payment that was reversed does not count', async () => {
  const payment = { method: 'card', amount: 1100 };
  const id = spotPaymentIdOf(await shop.sell(1, { payment }));

  await shop.perform('reversePayment', { id });

  expect(await ask(clientsToInvoice)).toMatchObject([{ cardCount: 0 }]);
});
