import { requireRow } from '@dalguji/core/actions/rows.js';
import { clientsByIds } from './clients.js';
import { documentRows } from './documents.js';
import { clientBalance } from './figures.js';
import { productsByIds } from './products.js';
import { matching } from './search.js';

export async function clientOverview(db, { clientId, today }) {
  await requireRow(db.store, 'clients', clientId);
  const [client] = await clientsByIds(db, { ids: [clientId] });
  const { overdue } = await clientBalance(db, { clientId, today });
  const related = await db.first(
    `SELECT
       (SELECT displayName FROM users WHERE id = ?2) AS driverName,
       (SELECT count(*) FROM clientPrices WHERE clientId = ?1) AS priceCount`,
    [clientId, client.usualDriverId],
  );
  return { ...client, ...related, overdue };
}

/**
 * A client's documents, payments, orders and balances set by hand, newest first,
 * each with its `type`. A delivered order shows as its sale.
 */
export async function clientHistory(db, { clientId, limit, offset = 0 }) {
  const newest = select =>
    `SELECT * FROM (${select} ORDER BY date DESC, at DESC LIMIT ?2 + ?3)`;
  const events = await db.all(
    `${newest(`SELECT 'document' AS type, id, date, at FROM documents WHERE clientId = ?1 AND NOT deleted`)}
     UNION ALL ${newest(`SELECT 'payment', id, date, at FROM payments WHERE clientId = ?1`)}
     UNION ALL ${newest(`SELECT 'balance', id, date, at FROM ledger
       WHERE clientId = ?1 AND kind IN ('opening', 'adjustment')`)}
     UNION ALL ${newest(`SELECT 'order', id, deliveryDate AS date, createdAt AS at FROM orders
       WHERE clientId = ?1 AND NOT deleted AND state <> 'delivered'`)}
     ORDER BY date DESC, at DESC, type DESC LIMIT ?2 OFFSET ?3`,
    [clientId, limit, offset],
  );
  const idsOf = type =>
    events.filter(event => event.type === type).map(event => event.id);
  const documents = await documentRows(db, 'SELECT value FROM json_each(?)', [
    JSON.stringify(idsOf('document')),
  ]);
  const records = {
    document: new Map(documents.map(document => [document.id, document])),
    payment: await db.store.getMany('payments', idsOf('payment')),
    order: await db.store.getMany('orders', idsOf('order')),
    balance: await db.store.getMany('ledger', idsOf('balance')),
  };
  return events.map(event => ({
    ...records[event.type].get(event.id),
    ...event,
  }));
}

/** The products that have a price of their own for this client, by name. */
export async function clientPriceList(
  db,
  { clientId, terms, limit, offset = 0 },
) {
  const found = await matching(db, 'products', terms, 'p');
  const rows = await db.all(
    `SELECT p.id FROM clientPrices price CROSS JOIN products p ON p.id = price.productId
     WHERE price.clientId = ? AND p.deleted = 0 AND ${found.sql}
       AND coalesce(price.finalUnitPrice, price.sellingUnitPrice) IS NOT NULL
     ORDER BY p.name, p.id LIMIT ? OFFSET ?`,
    [clientId, ...found.params, limit, offset],
  );
  return productsByIds(db, { ids: rows.map(row => row.id), clientId });
}
