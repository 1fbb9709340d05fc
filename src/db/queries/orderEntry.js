import { requireRow } from '@dalguji/core/actions/rows.js';
import { mergeLines } from '@dalguji/core/orders/lines.js';
import { restLinesOf } from '@dalguji/core/orders/rest.js';
import { halfEntered } from './halfEntered.js';
import { productsByIds } from './products.js';
import { usualProducts } from './usualProducts.js';

/** Lines to order again: one a product, and none for a product that is no longer sold. */
async function stillSold({ store }, lines) {
  const products = await store.getMany(
    'products',
    lines.map(line => line.productId),
  );
  return mergeLines(lines).filter(({ productId }) => {
    const product = products.get(productId);
    return product && !product.archived && !product.deleted;
  });
}

/** What a client had last, by order or over the counter, as {day, lines}, or null. */
async function lastTime(db, clientId) {
  const last = await db.first(
    `SELECT deliveryDate AS day, createdAt AS at, lines FROM orders
     WHERE clientId = ? AND deleted = 0 AND state <> 'cancelled'
     UNION ALL
     SELECT date, at, lines FROM documents INDEXED BY counterSalesByClient
     WHERE clientId = ? AND kind = 'sale' AND status = 'posted' AND orderId IS NULL
     ORDER BY day DESC, at DESC LIMIT 1`,
    [clientId, clientId],
  );
  const lines = last ? await stillSold(db, JSON.parse(last.lines)) : [];
  return lines.length > 0 ? { day: last.day, lines } : null;
}

/** An order to edit or copy, what one was delivered short, the client's last one, or nothing. */
async function freshStart(
  db,
  { orderId, copyOf, restOf, clientId = null, repeatLast },
) {
  if (orderId) {
    const order = await requireRow(db.store, 'orders', orderId);
    const client = await db.store.get('clients', order.clientId);
    const { deliveryDate, lines, note, state } = order;
    const edited = { clientName: client.name, deliveryDate, state };
    return { clientId: client.id, deliveryDate, lines, note, edited };
  }
  if (copyOf) {
    const original = await requireRow(db.store, 'orders', copyOf);
    return {
      clientId: original.clientId,
      lines: await stillSold(db, original.lines),
    };
  }
  if (restOf) {
    const order = await requireRow(db.store, 'orders', restOf);
    const sale = await requireRow(db.store, 'documents', order.saleDocId);
    const rest = restLinesOf(order, sale);
    return { clientId: order.clientId, lines: await stillSold(db, rest) };
  }
  const last = repeatLast ? await lastTime(db, clientId) : null;
  return { clientId, lines: last?.lines ?? [] };
}

/** What an order form starts from. Whatever was left half-entered in it comes back. */
export async function orderStart(db, source) {
  const purpose = { ...source, op: source.orderId ? 'editOrder' : 'addOrder' };
  return {
    ...purpose,
    ...(await freshStart(db, source)),
    ...(await halfEntered(db, 'orders', purpose)),
  };
}

/**
 * What an order form offers for a client. Its `products`, priced, are those of
 * `firstIds`, then the client's usual ones, then those of `addedIds`.
 */
export async function orderOffer(
  db,
  { orderId = '', clientId, date, firstIds, addedIds },
) {
  const last = await lastTime(db, clientId);
  const usual = await usualProducts(db, { kind: 'sale', clientId });
  const ids = new Set([
    ...firstIds,
    ...(last?.lines ?? []).map(line => line.productId),
    ...usual.map(product => product.id),
    ...addedIds,
  ]);
  return {
    last,
    products: await productsByIds(db, { ids: [...ids], clientId }),
    otherOrder: await db.first(
      `SELECT id FROM orders WHERE clientId = ? AND deliveryDate = ? AND id <> ?
         AND deleted = 0 AND state <> 'cancelled'`,
      [clientId, date, orderId],
    ),
  };
}
