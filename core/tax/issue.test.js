import { anInvoicingBusiness } from '../../test/invoicing.js';

let shop;
beforeEach(async () => {
  shop = await anInvoicingBusiness();
});

const IN_FEBRUARY = { at: '2027-02-05T00:00:00.000Z' };

test("an invoice is numbered at once, dated the sale's day and still to be filed", async () => {
  await shop.issue(await shop.sell(3, { date: '2027-01-04' }));

  expect(await shop.invoices()).toMatchObject([
    {
      number: '20270104-001',
      date: '2027-01-04',
      supplyTotal: 3000,
      vatTotal: 300,
      filedAt: null,
    },
  ]);
});

test('a buyer with no registration number gets no invoice', async () => {
  const stall = await shop.add('clients');
  const sale = await shop.sell(3, { clientId: stall.id });

  await expect(shop.issue(sale)).rejects.toThrow('taxInvoices.noRegNo');
});

test('a number entered after the sale goes on its invoice', async () => {
  const stall = await shop.add('clients');
  const sale = await shop.sell(3, { clientId: stall.id });
  await shop.perform('saveClients', {
    clients: [{ ...stall, regNo: '116-82-00276' }],
  });

  await shop.issue(sale);

  expect(await shop.invoices()).toMatchObject([
    { parties: { client: { regNo: '1168200276' } } },
  ]);
});

test('a voided sale cannot be invoiced', async () => {
  const sale = await shop.sell(3);
  await shop.voidDocument(sale);

  await expect(shop.issue(sale)).rejects.toThrow('taxInvoices.notPosted');
});

test('only the owner issues invoices', async () => {
  await expect(
    shop.issue(await shop.sell(3), { as: shop.clerk }),
  ).rejects.toThrow('common.notAllowed');
});

test("a second invoice of one sale gets the first one's result", async () => {
  const sale = await shop.sell(3);
  const first = await shop.issue(sale);

  expect(await shop.issue(sale)).toBe(first);
  expect(await shop.invoices()).toHaveLength(1);
});

test('only a sale that is paid in full is invoiced as received', async () => {
  await shop.issue(
    await shop.sell(3, { payment: { method: 'cash', amount: 3300 } }),
  );
  await shop.issue(
    await shop.sell(3, { payment: { method: 'cash', amount: 1000 } }),
  );

  expect(await shop.invoices()).toMatchObject([
    { paid: true },
    { paid: false },
  ]);
});

test("a client's month is one invoice, dated the month's last day", async () => {
  const sales = [
    await shop.sell(3),
    await shop.sell(4, { date: '2027-01-20' }),
  ];

  await shop.issueMonth(sales, IN_FEBRUARY);

  expect(await shop.invoices()).toMatchObject([
    { date: '2027-01-31', supplyDate: '2027-01-20', supplyTotal: 7000 },
  ]);
});

test('a month closed early is not dated in the future', async () => {
  await shop.issueMonth([await shop.sell(3)], {
    at: '2027-01-15T00:00:00.000Z',
  });

  expect(await shop.invoices()).toMatchObject([{ date: '2027-01-15' }]);
});

test('month end leaves out a sale that was invoiced meanwhile', async () => {
  const sales = [await shop.sell(3), await shop.sell(4)];
  await shop.issue(sales[0]);

  await shop.issueMonth(sales);

  expect(await shop.invoices()).toMatchObject([
    { supplyTotal: 3000 },
    { supplyTotal: 4000 },
  ]);
});

test('sales of two months cannot share an invoice', async () => {
  const sales = [
    await shop.sell(3, { date: '2026-12-31' }),
    await shop.sell(4),
  ];

  await expect(shop.issueMonth(sales)).rejects.toThrow(
    'taxInvoices.mixedSales',
  );
});

test("a month's total is less that month's returns", async () => {
  const sale = await shop.sell(10);
  await shop.takeBack(2, { originalId: sale });
  const atTheDoor = await shop.takeBack(1);

  await shop.issueMonth([sale, atTheDoor]);

  expect(await shop.invoices()).toMatchObject([
    { supplyTotal: 7000, vatTotal: 700 },
  ]);
});

test("a return in the next month amends the month's total on its own day", async () => {
  const sale = await shop.sell(10);
  await shop.takeBack(2, { originalId: sale, date: '2027-02-02' });

  await shop.issueMonth([sale], IN_FEBRUARY);

  expect(await shop.invoices()).toMatchObject([
    { date: '2027-01-31', supplyTotal: 10_000 },
    { date: '2027-02-02', supplyTotal: -2000 },
  ]);
});
