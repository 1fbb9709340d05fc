import { aClient, anId, aProduct, TODAY } from '../builders.js';
import { BUSINESS_DETAILS } from './startServer.js';

const PLACE = { lat: 37.5, lng: 127 };

const catalog = ({ productId, clientId, ...day }) => ({
  saveProducts: { products: [aProduct({ id: productId })] },
  archiveProduct: { id: productId, archived: true },
  deleteProduct: { id: day.unusedProductId },
  saveClients: { clients: [aClient({ id: clientId })] },
  archiveClient: { id: clientId, archived: true },
  deleteClient: { id: day.unusedClientId },
  locateClients: {
    places: [
      { id: clientId, address: day.address, located: 'exact', ...PLACE },
    ],
  },
  pinClient: { id: clientId, ...PLACE },
  setClientPrices: { prices: [{ clientId, productId, finalUnitPrice: 900 }] },
});

const books = ({ productId, clientId, document, ...day }) => ({
  postSale: { id: anId(), ...document },
  postPurchase: { id: anId(), ...document },
  postReturn: { id: anId(), ...document, kind: 'saleReturn' },
  saveDraft: { id: day.draftId, ...document, kind: 'sale' },
  discardDraft: { id: day.draftId },
  voidDocument: { id: day.saleId },
  correctDocument: {
    id: anId(),
    ...document,
    kind: 'sale',
    correctsId: day.saleId,
  },
  recordPayment: { id: anId(), ...day.payment },
  reversePayment: { id: day.paymentId },
  adjustBalance: { id: anId(), ...day.payment, reason: '절사' },
  countStock: { id: anId(), productId, qty: 1000, reason: '실사' },
  adjustStock: { id: anId(), productId, qty: 1000, reason: '실사' },
  openStock: { date: TODAY, rows: [{ productId, qty: 1000, unitCost: 900 }] },
  openBalances: {
    date: TODAY,
    rows: [{ clientId, direction: 'receivable', amount: 900 }],
  },
});

const orders = ({ productId, clientId, order, orderId, ...day }) => ({
  addOrder: { id: anId(), ...order },
  editOrder: { id: orderId, lines: order.lines, note: '뒷문' },
  confirmOrders: { ids: [day.newOrderId] },
  cancelOrders: { ids: [orderId] },
  reopenOrders: { ids: [day.cancelledOrderId] },
  moveOrders: { ids: [orderId], deliveryDate: '2027-01-09' },
  importOrders: {
    id: anId(),
    fileName: 'a.xlsx',
    orders: [{ id: anId(), ...order }],
  },
  undoImport: { id: day.importId },
  importRecords: { kind: 'clients', records: [aClient({ id: clientId })] },
  rememberSheets: {
    layouts: [],
    aliases: [{ clientId, productId, alias: '쌀' }],
  },
});

const deliveries = ({ listId, stopId, orderId, ...day }) => ({
  saveLists: {
    lists: [{ id: listId, ...day.list, stops: [{ id: anId(), orderId }] }],
  },
  startRound: { listId },
  reorderStops: { listId, stops: [{ id: stopId }] },
  completeStop: { stopId, sale: { id: anId(), ...day.document } },
  failStop: { stopId, reason: '휴무' },
  closeRound: { listId, reason: '시간 부족' },
});

const tax = ({ saleId, invoiceId }) => ({
  issueTaxInvoice: { id: anId(), docId: saleId },
  issueTaxInvoices: {
    monthly: false,
    invoices: [{ id: anId(), docIds: [saleId] }],
  },
  cancelTaxInvoice: { id: invoiceId },
  markTaxInvoicesFiled: { ids: [invoiceId] },
  markTaxInvoiceUnfiled: { id: invoiceId },
});

const team = ({ driver, listId, workLogId, refusalId }) => ({
  saveBusiness: BUSINESS_DETAILS,
  locateBusiness: { address: BUSINESS_DETAILS.address, ...PLACE },
  setReceiptText: { receiptFooter: '감사합니다' },
  setRole: { id: driver.user.id, role: 'owner' },
  setActive: { id: driver.user.id, active: false },
  saveWorkLog: {
    id: anId(),
    date: TODAY,
    startTime: '07:00',
    deliveryListId: listId,
  },
  deleteWorkLog: { id: workLogId },
  applyAttention: { id: refusalId },
  dismissAttention: { ids: [refusalId] },
});

/** For each op, a payload about the rows of a working day that its owner may push. */
export const samplePayloads = day => ({
  ...catalog(day),
  ...books(day),
  ...orders(day),
  ...deliveries(day),
  ...tax(day),
  ...team(day),
});
