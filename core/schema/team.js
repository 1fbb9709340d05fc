export const teamCollections = {
  // One row, whose id is the business's.
  business: {
    name: 'text',
    regNo: 'text',
    representative: 'text',
    address: 'text',
    phone: 'text',
    email: 'text',
    businessType: 'text', // 업태
    businessItem: 'text', // 종목
    bankAccount: 'text',
    lat: 'real',
    lng: 'real',
    receiptHeader: 'text',
    receiptFooter: 'text',
    createdAt: 'time',
  },
  users: {
    displayName: 'text',
    email: 'text',
    role: 'text', // owner, office, driver
    active: 'bool',
  },
  workLogs: {
    userId: 'text',
    date: 'day',
    startTime: 'text', // HH:mm
    endTime: 'text',
    text: 'text',
    deliveryListId: 'text',
    deleted: 'bool',
  },
};
