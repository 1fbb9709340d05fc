import { aClient, anId, aProduct, TODAY } from '../builders.js';
import { perform, pushAs } from './trade.js';

/**
 * A business with one of everything that an action can be about: a sale, an
 * invoice, a payment, orders in each state, the driver's list, a refused row…
 */
export async function aWorkingDay(server) {
  const team = await server.aTeam();
  const asOwner = (op, payload) => perform(server, team.owner, op, payload);

  async function make(op, fields) {
    const id = anId();
    await asOwner(op, { id, ...fields });
    return id;
  }

  const products = [aProduct(), aProduct()];
  const clients = [
    aClient({ regNo: '2208162517', address: '가람시 중구 시장로 1' }),
    aClient(),
  ];
  const [productId, unusedProductId] = products.map(({ id }) => id);
  const [clientId, unusedClientId] = clients.map(({ id }) => id);
  await asOwner('saveProducts', { products });
  await asOwner('saveClients', { clients });

  const lines = [{ productId, qty: 1000, unitPrice: 1100, taxType: 'taxable' }];
  const document = { clientId, date: TODAY, lines };
  const order = { clientId, deliveryDate: TODAY, lines, state: 'confirmed' };
  const payment = {
    clientId,
    date: TODAY,
    direction: 'receivable',
    method: 'cash',
    amount: 500,
  };

  const [listId, stopId] = [anId(), anId()];
  const list = { date: TODAY, driverId: team.driver.user.id };
  const stops = [{ id: stopId, orderId: await make('addOrder', order) }];
  await asOwner('saveLists', { lists: [{ ...list, id: listId, stops }] });

  const cancelledOrderId = await make('addOrder', order);
  await asOwner('cancelOrders', { ids: [cancelledOrderId] });

  const lateClient = aClient();
  const { body } = await pushAs(server, team.owner, 'archiveClient', {
    id: lateClient.id,
    archived: true,
  });
  // The client that this row could not find arrives, so the row can be applied.
  await asOwner('saveClients', { clients: [lateClient] });

  return {
    ...team,
    productId,
    unusedProductId,
    clientId,
    unusedClientId,
    document,
    order,
    payment,
    list,
    listId,
    stopId,
    cancelledOrderId,
    address: clients[0].address,
    refusalId: body.results[0].id,
    saleId: await make('postSale', document),
    draftId: await make('saveDraft', { ...document, kind: 'sale' }),
    paymentId: await make('recordPayment', payment),
    orderId: await make('addOrder', order),
    newOrderId: await make('addOrder', { ...order, state: 'new' }),
    importId: await make('importOrders', {
      fileName: '발주서.xlsx',
      orders: [{ ...order, id: anId() }],
    }),
    invoiceId: await make('issueTaxInvoice', {
      docId: await make('postSale', document),
    }),
    workLogId: await make('saveWorkLog', { date: TODAY, startTime: '07:00' }),
  };
}
