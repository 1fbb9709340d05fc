import { anInvoicingBusiness } from '../../../test/invoicing.js';
import { aPhoneBusiness } from '../../../test/phone.js';
import {
  invoicesForHometax,
  invoicesToFile,
  taxInvoiceList,
} from './taxInvoices.js';

let shop;
beforeEach(async () => {
  shop = await anInvoicingBusiness(aPhoneBusiness);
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
    await taxInvoiceList(shop.db, {
      terms: { text: '마트' },
      limit: 10,
      offset: 0,
    }),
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

test('invoices that were issued together are listed by number', async () => {
  await shop.issue(await shop.sell(1));
  const [invoice] = await shop.invoices();
  for (const number of ['20270131-002', '20270131-003', '20270131-001']) {
    await shop.add('taxInvoices', { ...invoice, id: number, number });
  }

  const rows = await taxInvoiceList(shop.db, { limit: 3, offset: 0 });

  expect(rows.map(row => row.number)).toEqual([
    '20270131-003',
    '20270131-002',
    '20270131-001',
  ]);
});
