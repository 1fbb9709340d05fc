import { anInvoicingBusiness } from '../../../test/invoicing.js';
import { aPhoneBusiness } from '../../../test/phone.js';
import {
  invoicesForHometax,
  invoicesToFile,
  taxInvoiceList,
  uninvoicedByClient,
} from './taxInvoices.js';

let shop;
beforeEach(async () => {
  shop = await anInvoicingBusiness(aPhoneBusiness);
});

const uninvoiced = () => uninvoicedByClient(shop.db, { month: '2027-01' });

test("month end lists only that month's live sales that have no invoice", async () => {
  const due = await shop.sell(1);
  await shop.sell(2, { date: '2026-12-31' });
  await shop.issue(await shop.sell(3));
  await shop.voidDocument(await shop.sell(4));

  expect(await uninvoiced()).toMatchObject([{ docIds: [due], total: 1100 }]);
});

test("month end shows a client's total after its returns", async () => {
  await shop.takeBack(2, { originalId: await shop.sell(10) });
  await shop.takeBack(1);

  expect(await uninvoiced()).toMatchObject([{ total: 7700 }]);
});

test('filed and cancelled invoices are no longer to be filed', async () => {
  await shop.issue(await shop.sell(1));
  await shop.file(await shop.issue(await shop.sell(2)));
  await shop.cancel(await shop.issue(await shop.sell(3)));

  expect(await invoicesToFile(shop.db)).toMatchObject({
    count: 1,
    supply: 1000,
  });
});

test("invoices are found by their client's name", async () => {
  const other = await shop.add('clients', {
    name: '우리마트',
    searchKey: '우리마트',
    regNo: '1168200276',
  });
  await shop.issue(await shop.sell(1));
  await shop.issue(await shop.sell(2, { clientId: other.id }));

  expect(
    await taxInvoiceList(shop.db, { terms: '마트', limit: 10, offset: 0 }),
  ).toMatchObject([{ clientName: '우리마트' }]);
});

test("a representative entered after the issue reaches Hometax's sheet", async () => {
  const client = await shop.add('clients', { regNo: '1168200276' });
  await shop.issue(await shop.sell(1, { clientId: client.id }));

  await shop.perform('saveClients', {
    clients: [{ ...client, representative: '박대표' }],
  });

  const [invoice] = await invoicesForHometax(shop.db, { ids: [] });
  expect(invoice.parties.client.representative).toBe('박대표');
});
