import { clientPriceId, priceFor } from '@dalguji/core/catalog/prices.js';
import { surpriseIn } from '@dalguji/core/deliveries/completeStop.js';
import { isPending, stopsOf } from '@dalguji/core/deliveries/stops.js';
import {
  leftInVan,
  loadOf,
  takingsOf,
  totalsByProduct,
} from '@dalguji/core/deliveries/vanLoad.js';
import { nameWithSize } from '@dalguji/core/nameWithSize.js';
import { listsOfDay, listWithStops, stopById } from './deliveries.js';

const ordersOf = (db, stops) =>
  db.store.getMany(
    'orders',
    stops.map(stop => stop.orderId),
  );

const productsOf = (db, lines) =>
  db.store.getMany(
    'products',
    lines.map(line => line.productId),
  );

const named = (lines, products) =>
  lines
    .filter(line => products.has(line.productId))
    .map(({ productId, qty }) => {
      const product = products.get(productId);
      return {
        productId,
        name: nameWithSize(product),
        unit: product.unit,
        qty,
      };
    });

/** What to load. The last stop comes first, so that the first ends up by the door. */
export async function loadingSheet(db, { listId }) {
  const list = await listWithStops(db, { listId });
  if (!list) {
    return null;
  }
  const orders = await ordersOf(db, list.stops);
  const lines = [...orders.values()].flatMap(order => order.lines);
  const products = await productsOf(db, lines);
  const stops = list.stops.map(stop => ({
    seq: stop.number,
    clientName: stop.name,
    note: stop.orderNote,
    lines: named(orders.get(stop.orderId).lines, products),
  }));
  return {
    list,
    driver: await db.store.get('users', list.driverId),
    totals: totalsByProduct(named(lines, products)),
    stops: stops.reverse(),
  };
}

/** What the startRound action takes: each stop's order as this phone knows it. */
export async function departingLoad(db, { listId }) {
  const stops = await stopsOf(db.store, listId);
  const orders = await ordersOf(db, stops);
  return stops.map(({ id, orderId }) => ({
    id,
    loadedLines: orders.get(orderId).lines,
  }));
}

/** How many of a round's entries the server has refused, and the owner not yet decided. */
async function countUnrecorded(db, { id, driverId }, stops) {
  const refused = await db.store.find('attention', {
    state: 'open',
    kind: 'refused',
    userId: driverId,
  });
  const isOfRound = ({ payload }) =>
    payload?.listId === id || stops.some(stop => stop.id === payload?.stopId);
  return refused.filter(isOfRound).length;
}

export async function roundSummary(db, { listId }) {
  const list = await listWithStops(db, { listId });
  if (!list) {
    return null;
  }
  const stops = await db.store.find('stops', { listId });
  const load = loadOf(stops, await ordersOf(db, stops));
  const documents = await db.store.find('documents', { listId });
  const posted = documents.filter(document => document.status === 'posted');
  const payments = await db.store.find('payments', { listId });
  return {
    list,
    driver: await db.store.get('users', list.driverId),
    delivered: list.doneCount,
    failed: list.failedCount,
    pending: list.pendingCount,
    unrecorded: await countUnrecorded(db, list, stops),
    ...takingsOf(posted, payments),
    comingBack: leftInVan(named(load, await productsOf(db, load)), posted),
  };
}

/** These drivers' lists of a day that still have stops to make. */
export async function unfinishedLists(db, { date, driverIds }) {
  const lists = [];
  for (const { id, driverId, pendingCount } of await listsOfDay(db, { date })) {
    if (pendingCount > 0 && driverIds.includes(driverId)) {
      lists.push(await listWithStops(db, { listId: id }));
    }
  }
  return lists.filter(Boolean);
}

/**
 * The clients whose stop has gone to another van, or was taken off after loading.
 * A stop with no `seq` never joined the list.
 */
export const takenOffClients = (db, { listId }) =>
  db.all(
    `SELECT DISTINCT clients.name FROM stops
     JOIN clients ON clients.id = stops.clientId
     JOIN orders ON orders.id = stops.orderId
     WHERE listId = ? AND seq IS NOT NULL
       AND (loadedLines IS NOT NULL OR orders.state IN ('assigned', 'delivered'))
       AND orderId NOT IN (
         SELECT orderId FROM stops WHERE listId = ? AND result <> 'removed'
       )`,
    [listId, listId],
  );

/** The clients still to be visited whose goods did not leave with the van. */
export const addedClients = (db, { listId }) =>
  db.all(
    `WITH loaded AS (
       SELECT orderId FROM stops WHERE listId = ?1 AND loadedLines IS NOT NULL
     )
     SELECT DISTINCT clients.name FROM stops
     JOIN clients ON clients.id = stops.clientId
     WHERE listId = ?1 AND result = 'pending'
       AND EXISTS (SELECT 1 FROM loaded) AND orderId NOT IN loaded
     ORDER BY seq`,
    [listId],
  );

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
  const isTakenOff = stop.result !== 'done' && surpriseIn(stop, order) !== null;
  return { ...stop, lines, isTakenOff };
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
