export const taxCollections = {
  taxInvoices: {
    clientId: 'text',
    number: 'text', // null until the server gives it
    state: 'text', // issued, cancelled
    date: 'day', // 작성일자, which decides the VAT period
    supplyDate: 'day', // the day of the last sale on it
    issuedAt: 'time',
    docIds: 'json',
    parties: 'json', // {business, client} as they were at issue
    lines: 'json', // [{name, spec, qty, unitPrice, taxType, supply, vat}]
    supplyTotal: 'won',
    vatTotal: 'won',
    paid: 'bool', // 영수 rather than 청구
    amendsId: 'text',
    amendReason: 'text', // return, void, cancel
    filedAt: 'time',
    cancelledAt: 'time',
  },
};
