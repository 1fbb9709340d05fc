export const orderCollections = {
  orders: {
    clientId: 'text',
    deliveryDate: 'day',
    lines: 'json', // [{productId, qty}]
    source: 'text', // manual, excel
    state: 'text', // new, confirmed, assigned, delivered, cancelled
    saleDocId: 'text',
    importId: 'text',
    note: 'text',
    createdAt: 'time',
    createdBy: 'text',
    deleted: 'bool',
    restOrderId: 'text', // the order for what it was delivered short
  },
  // What happened to an order after it was made.
  orderEvents: {
    orderId: 'text',
    kind: 'text',
    detail: 'text',
    at: 'time',
    userId: 'text',
  },
  imports: {
    fileName: 'text',
    orderCount: 'int',
    at: 'time',
    userId: 'text',
    undone: 'bool',
    replaced: 'json', // what undoing it puts back: [{id, lines, note, became} or {id, state}]
  },
  // Columns that a user pointed out, by the header they belong to.
  sheetLayouts: {
    kind: 'text',
    header: 'text',
    columns: 'json',
  },
  // A client's own name for a product.
  productAliases: {
    clientId: 'text',
    alias: 'text',
    productId: 'text',
  },
};
