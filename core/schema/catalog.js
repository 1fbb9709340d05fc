export const catalogCollections = {
  products: {
    code: 'text',
    name: 'text',
    barcode: 'text',
    spec: 'text', // 규격
    unit: 'text',
    buyPrice: 'won',
    sellPrice: 'won',
    taxType: 'text', // taxable, exempt
    reorderLevel: 'qty',
    searchKey: 'text',
    archived: 'bool',
    deleted: 'bool',
    countedAt: 'time', // of its latest stock count
  },
  clients: {
    code: 'text',
    name: 'text',
    type: 'text', // customer, supplier, both
    regNo: 'text', // ten digits
    representative: 'text',
    businessType: 'text',
    businessItem: 'text',
    contact: 'text',
    phone: 'text',
    email: 'text',
    address: 'text',
    lat: 'real',
    lng: 'real',
    located: 'text', // exact, near, pin
    note: 'text',
    creditLimit: 'won',
    termsDays: 'int',
    receiveFrom: 'text', // HH:mm
    receiveUntil: 'text',
    usualDriverId: 'text',
    searchKey: 'text',
    archived: 'bool',
    deleted: 'bool',
  },
  // The id is `${clientId}:${productId}`.
  clientPrices: {
    clientId: 'text',
    productId: 'text',
    finalUnitPrice: 'won',
    sellingUnitPrice: 'won',
    updatedAt: 'time',
  },
};
