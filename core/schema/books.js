export const bookCollections = {
  lots: {
    productId: 'text',
    receivedAt: 'time',
    qtyIn: 'qty',
    qtyLeft: 'qty',
    unitCost: 'won',
    purchaseId: 'text',
    negative: 'bool',
  },
  moves: {
    productId: 'text',
    lotId: 'text',
    qty: 'qty', // negative for out
    value: 'won', // what the move adds to the stock's worth
    kind: 'text',
    refId: 'text',
    lineNo: 'int',
    date: 'day',
    at: 'time',
    reason: 'text',
  },
  documents: {
    kind: 'text', // sale, purchase, saleReturn, purchaseReturn
    status: 'text', // draft, posted, voided
    clientId: 'text',
    number: 'text', // null until the server gives it
    provisionalNumber: 'text',
    date: 'day',
    at: 'time',
    parties: 'json', // {business, client} as they were that day
    lines: 'json', // [{productId, name, spec, unit, qty, unitPrice, taxType, supply, vat}]
    supplyTotal: 'won', // a return's quantities and amounts are negative
    vatTotal: 'won',
    total: 'won',
    previousBalance: 'won', // as printed
    paidAmount: 'won', // paid on the spot
    paidMethod: 'text',
    originalId: 'text', // what a return takes back
    orderId: 'text',
    listId: 'text',
    signature: 'text', // SVG path data
    photoFileId: 'text',
    taxInvoiceId: 'text', // the live invoice
    note: 'text',
    createdBy: 'text',
    voidedAt: 'time',
    deleted: 'bool', // a discarded draft
  },
  ledger: {
    clientId: 'text',
    docId: 'text',
    direction: 'text', // receivable, payable
    date: 'day',
    at: 'time',
    amount: 'won',
    paid: 'won',
    dueDate: 'day',
    state: 'text', // open, partial, settled, cancelled
  },
  payments: {
    clientId: 'text',
    direction: 'text', // receivable (money in), payable (money out)
    amount: 'won', // negative for a reversal
    method: 'text', // cash, transfer, card
    date: 'day',
    at: 'time',
    previousBalance: 'won', // as printed
    docId: 'text',
    listId: 'text',
    reversesId: 'text',
    note: 'text',
    userId: 'text',
  },
  allocations: {
    paymentId: 'text',
    ledgerId: 'text',
    amount: 'won',
  },
};
