import { anInvoicingBusiness } from '../../test/invoicing.js';
import { sumOf } from '../amounts.js';

let shop;
beforeEach(async () => {
  shop = await anInvoicingBusiness();
});

test('voiding a sale cancels its unfiled invoice', async () => {
  const sale = await shop.sell(3);
  await shop.issue(sale);

  await shop.voidDocument(sale);

  expect(await shop.invoices()).toMatchObject([{ state: 'cancelled' }]);
});

test('voiding a sale amends its filed invoice', async () => {
  const sale = await shop.sell(3);
  const id = await shop.issue(sale);
  await shop.file(id);

  await shop.voidDocument(sale);

  expect(await shop.invoices()).toMatchObject([
    { state: 'issued' },
    {
      amendsId: id,
      amendReason: 'void',
      supplyTotal: -3000,
      vatTotal: -300,
      filedAt: null,
    },
  ]);
});

test("voiding one sale of an unfiled month issues the month's other sales again", async () => {
  const sales = [await shop.sell(3), await shop.sell(4)];
  await shop.issueMonth(sales);

  await shop.voidDocument(sales[0]);

  expect(await shop.invoices()).toMatchObject([
    { state: 'cancelled' },
    { state: 'issued', docIds: [sales[1]], supplyTotal: 4000 },
  ]);
});

test('a return is a negative invoice dated the day the goods came back', async () => {
  const sale = await shop.sell(3);
  const id = await shop.issue(sale);

  await shop.takeBack(1, { originalId: sale, date: '2027-02-02' });

  expect((await shop.invoices())[1]).toMatchObject({
    amendsId: id,
    date: '2027-02-02',
    supplyTotal: -1000,
  });
});

test('a cancelled invoice is kept, and its sale can be invoiced again', async () => {
  const sale = await shop.sell(3);
  await shop.cancel(await shop.issue(sale));

  await shop.issue(sale);

  expect(await shop.invoices()).toMatchObject([
    { number: '20270108-001', state: 'cancelled' },
    { number: '20270108-002', state: 'issued' },
  ]);
});

test('cancelling a filed invoice issues its opposite, to be filed too', async () => {
  const id = await shop.issue(await shop.sell(3));
  await shop.file(id);

  await shop.cancel(id);

  expect((await shop.invoices())[1]).toMatchObject({
    amendReason: 'cancel',
    supplyTotal: -3000,
    filedAt: null,
  });
});

test('an invoice filed on one phone while another cancelled it is offset', async () => {
  const id = await shop.issue(await shop.sell(3));
  await shop.cancel(id);

  await shop.file(id);

  expect((await shop.invoices())[1]).toMatchObject({
    amendsId: id,
    supplyTotal: -3000,
  });
});

test('a filed mark made by mistake can be taken back', async () => {
  const id = await shop.issue(await shop.sell(3));
  await shop.file(id);

  await shop.perform('markTaxInvoiceUnfiled', { id });

  expect(await shop.invoices()).toMatchObject([{ filedAt: null }]);
});

test('cancelling an invoice keeps the offset of an amendment that Hometax has', async () => {
  const sale = await shop.sell(3);
  const id = await shop.issue(sale);
  await shop.voidDocument(await shop.takeBack(1, { originalId: sale }));
  const [, amendment] = await shop.invoices();
  await shop.file(amendment.id);

  await shop.cancel(id);

  expect(
    await shop.store.find('taxInvoices', { state: 'issued' }),
  ).toMatchObject([{ amendReason: 'cancel', supplyTotal: 1000 }]);
});

test('a filed sale that is corrected next month is taken out of its own month', async () => {
  const inFebruary = { at: '2027-02-01T00:00:00.000Z' };
  const sale = await shop.sell(3);
  await shop.file(await shop.issueMonth([sale], inFebruary));

  await shop.issueMonth([await shop.correct(sale, 2, inFebruary)], inFebruary);

  const january = await shop.store.find('taxInvoices', { date: '2027-01-31' });
  expect(sumOf(january, 'supplyTotal')).toBe(2000);
});
