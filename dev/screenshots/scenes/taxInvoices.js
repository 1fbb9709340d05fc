const uninvoicedSale = buyerCondition => async phone => {
  const { id } = await phone.first(
    `SELECT d.id FROM documents d JOIN clients c ON c.id = d.clientId
     WHERE d.kind = 'sale' AND d.status = 'posted' AND d.taxInvoiceId IS NULL
       AND ${buyerCondition}
     ORDER BY d.at DESC`,
  );
  return { docId: id };
};

const withRegNo = uninvoicedSale('c.regNo IS NOT NULL');

const latestInvoice = async phone => {
  const { id } = await phone.first(
    'SELECT id FROM taxInvoices ORDER BY issuedAt DESC',
  );
  return { invoiceId: id };
};

export const scenes = [
  { name: 'list-empty', screen: 'TaxInvoices', business: 'empty' },
  { name: 'issue', screen: 'IssueTaxInvoice', params: withRegNo },
  {
    name: 'issue-no-number',
    screen: 'IssueTaxInvoice',
    params: uninvoicedSale('c.regNo IS NULL'),
  },
  {
    name: 'detail',
    screen: 'IssueTaxInvoice',
    shows: 'TaxInvoice',
    params: withRegNo,
    async act(phone) {
      await phone.tap('Issue');
      await phone.see('Share PDF');
      await phone.sync();
    },
  },
  {
    name: 'detail-end',
    screen: 'TaxInvoice',
    params: latestInvoice,
    act: phone =>
      phone.page
        .getByText(phone.worded('Cancel invoice'))
        .scrollIntoViewIfNeeded(),
  },
  { name: 'month-end', screen: 'TaxMonthEnd' },
  {
    name: 'list',
    screen: 'TaxMonthEnd',
    shows: 'TaxInvoices',
    async act(phone) {
      await phone.tap('Issue * invoices');
      await phone.tap('Issue');
      await phone.see('Hometax sheets');
      await phone.sync();
    },
  },
  {
    name: 'select',
    screen: 'TaxInvoices',
    act: phone => phone.tap('Select invoices'),
  },
  {
    name: 'hometax',
    screen: 'TaxInvoices',
    act: phone => phone.tap('Hometax sheets'),
  },
  {
    name: 'hometax-sent',
    screen: 'TaxInvoices',
    async act(phone) {
      await phone.tap('Hometax sheets');
      await phone.tap('* tax invoices');
      await phone.see('Sent');
      await phone.perform(
        'cancelTaxInvoice',
        await phone.first(
          `SELECT id FROM taxInvoices JOIN hometaxExports ON invoiceId = id
           WHERE amendsId IS NULL`,
        ),
      );
      await phone.see('It was issued');
    },
  },
];
