import { clientPriceId, priceFor } from '@dalguji/core/catalog/prices.js';
import { isPending } from '@dalguji/core/deliveries/stops.js';
import {
  leftInVan,
  takingsOf,
  totalsByProduct,
} from '@dalguji/core/deliveries/vanLoad.js';
import { nameWithSize } from '@dalguji/core/nameWithSize.js';
import { listWithStops, stopById } from './deliveries.js';

/** Each of a list's stops with the lines that were ordered for it. */
async function withOrderedLines(db, stops) {
  const orders = await db.store.getMany(
    'orders',
    stops.map(stop => stop.orderId),
  );
  const productIds = [...orders.values()].flatMap(order =>
    order.lines.map(line => line.productId),
  );
  const products = await db.store.getMany('products', productIds);
  return stops.map(stop => ({
    seq: stop.number,
    clientName: stop.name,
    lines: orders.get(stop.orderId).lines.map(({ productId, qty }) => {
      const product = products.get(productId);
      return {
        productId,
        name: nameWithSize(product),
        unit: product.unit,
        qty,
      };
    }),
  }));
}

/** What to load. The last stop comes first, so that the first ends up by the door. */
export async function loadingSheet(db, { listId }) {
  const list = await listWithStops(db, { listId });
  if (!list) {
    return null;
  }
  const stops = await withOrderedLines(db, list.stops);
  return {
    list,
    driver: await db.store.get('users', list.driverId),
    totals: totalsByProduct(stops.flatMap(stop => stop.lines)),
    stops: stops.reverse(),
  };
}

export async function roundSummary(db, { listId }) {
  const sheet = await loadingSheet(db, { listId });
  if (!sheet) {
    return null;
  }
  const { list, driver, totals } = sheet;
  const documents = await db.store.find('documents', { listId });
  const posted = documents.filter(document => document.status === 'posted');
  const payments = await db.store.find('payments', { listId });
  return {
    list,
    driver,
    delivered: list.doneCount,
    failed: list.failedCount,
    pending: list.pendingCount,
    ...takingsOf(posted, payments),
    comingBack: leftInVan(totals, posted),
  };
}

/** A stop with its ordered products, and any added at the door, at the client's prices. */
export async function stopAtDoor(db, { stopId, addedIds }) {
  const stop = await stopById(db, { stopId });
  if (!stop) {
    return null;
  }
  const order = await db.store.get('orders', stop.orderId);
  const ordered = new Map(order.lines.map(line => [line.productId, line.qty]));
  const productIds = [...new Set([...ordered.keys(), ...addedIds])];
  const priceIdOf = productId => clientPriceId(stop.clientId, productId);
  const products = await db.store.getMany('products', productIds);
  const prices = await db.store.getMany(
    'clientPrices',
    productIds.map(priceIdOf),
  );

  const lines = productIds
    .filter(id => products.has(id))
    .map(productId => {
      const product = products.get(productId);
      const { unit, taxType } = product;
      const { unitPrice } = priceFor(prices.get(priceIdOf(productId)), product);
      return {
        productId,
        name: nameWithSize(product),
        unit,
        taxType,
        unitPrice,
        orderedQty: ordered.get(productId) ?? 0,
      };
    });
  return { ...stop, lines };
}

/** A delivered stop's sale, and whether its round has stops left. */
export async function deliveredStop(db, { stopId }) {
  const { listId, saleDocId } = await db.store.get('stops', stopId);
  const stops = await db.store.find('stops', { listId });
  return {
    listId,
    sale: await db.store.get('documents', saleDocId),
    hasMore: stops.some(isPending),
  };
}
