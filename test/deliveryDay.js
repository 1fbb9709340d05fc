import { ONE } from '@dalguji/core/amounts.js';
import { aBusiness, anId, TODAY } from './builders.js';

/** A business with one client and one product, and the steps of a delivery day. */
export async function aDeliveryDay(business) {
  const shop = business ?? (await aBusiness());
  const client = await shop.add('clients');
  const rice = await shop.add('products', { sellPrice: 1000 });

  const addOrder = fields =>
    shop.add('orders', {
      clientId: client.id,
      lines: [{ productId: rice.id, qty: 3 * ONE }],
      ...fields,
    });

  const stopFor = order => ({ id: anId(), orderId: order.id });

  async function saveList(fields) {
    const list = {
      id: anId(),
      date: TODAY,
      driverId: shop.driver.id,
      ...fields,
    };
    await shop.perform('saveLists', { lists: [list] });
    return list;
  }

  /** Puts the orders on a new list. */
  const assign = (orders, driver = shop.driver) =>
    saveList({ driverId: driver.id, stops: orders.map(stopFor) });

  function deliver(stop, { as = shop.driver, units = 3, payment } = {}) {
    const lines = [
      {
        productId: rice.id,
        qty: units * ONE,
        unitPrice: 1000,
        taxType: 'taxable',
      },
    ];
    const sale = { id: anId(), date: TODAY, lines, payment };
    const payload = {
      stopId: stop.id,
      clientId: client.id,
      orderId: stop.orderId,
      sale,
    };
    return shop.perform('completeStop', payload, { as });
  }

  const fail = (stop, reason = '문 닫음') =>
    shop.perform('failStop', { stopId: stop.id, reason }, { as: shop.driver });

  const stored = (collection, { id }) => shop.store.get(collection, id);

  return {
    ...shop,
    client,
    rice,
    addOrder,
    stopFor,
    saveList,
    assign,
    deliver,
    fail,
    stored,
  };
}
