export const bookCollections = {
  lots: {
    productId: 'text',
    receivedAt: 'time',
    qtyIn: 'qty', // 0 for a negative lot, and once its document is voided
    qtyLeft: 'qty',
    unitCost: 'won',
    valueLeft: 'won',
    purchaseId: 'text', // the purchase, or client's return, that brought it
    negative: 'bool', // stands in for goods that left before they were bought
  },
  moves: {
    productId: 'text',
    lotId: 'text',
    qty: 'qty', // negative for out
    value: 'won', // what the move adds to the stock's worth
    kind: 'text', // a document's kind, or adjust, scrap, opening
    refId: 'text',
    lineNo: 'int',
    date: 'day', // the document's, also when a later action moves its goods
    at: 'time',
    cause: 'text', // post, count, void, recost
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
    correctionId: 'text', // the latest copy made of a voided document
    deleted: 'bool', // a discarded draft
  },
  // One entry for each document, payment and opening balance, under the same id.
  // Payments and returns are negative, and are used up as they settle the others.
  ledger: {
    kind: 'text', // a document's kind, or payment, refund, reversal, opening, adjustment
    clientId: 'text',
    docId: 'text',
    direction: 'text', // receivable, payable
    date: 'day',
    at: 'time',
    amount: 'won',
    paid: 'won',
    dueDate: 'day',
    state: 'text', // open, partial, settled, cancelled
    reason: 'text', // an adjustment's
    adjustedBy: 'text',
  },
  payments: {
    clientId: 'text',
    direction: 'text', // receivable (money in), payable (money out)
    amount: 'won', // negative for a reversal or a refund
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
    paymentId: 'text', // the entry that pays: a payment, a return or an advance
    ledgerId: 'text', // the entry that is paid
    amount: 'won', // negative when an earlier allocation is undone
  },
};
