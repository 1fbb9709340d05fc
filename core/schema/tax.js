export const taxCollections = {
  taxInvoices: {
    clientId: 'text',
    number: 'text',
    state: 'text', // issued, cancelled
    date: 'day',
    supplyDate: 'day',
    issuedAt: 'time',
    docIds: 'json',
    parties: 'json',
    lines: 'json',
    supplyTotal: 'won',
    vatTotal: 'won',
    amendsId: 'text',
    filedAt: 'time',
    cancelledAt: 'time',
  },
};
