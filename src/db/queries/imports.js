import { clientFields } from '@dalguji/core/catalog/clients.js';
import { productFields } from '@dalguji/core/catalog/products.js';

// A list that updates records needs all of their fields; matching needs only these.
const COLUMNS = {
  products: {
    all: Object.keys(productFields.shape),
    matching: [
      'id',
      'code',
      'name',
      'barcode',
      'spec',
      'unit',
      'buyPrice',
      'taxType',
    ],
  },
  clients: {
    all: Object.keys(clientFields.shape),
    matching: ['id', 'code', 'name', 'type', 'address'],
  },
};

const OPENED = {
  stock: "SELECT id FROM lots WHERE id LIKE '%:opening'",
  balances: "SELECT id FROM ledger WHERE id LIKE '%:opening:%'",
};

// One JSON text crosses from SQLite several times faster than ten thousand rows.
async function everyRecord(db, table, kind) {
  const columns = [
    ...COLUMNS[table][kind === table ? 'all' : 'matching'],
    'archived',
    'searchKey',
  ];
  const { records } = await db.first(
    `SELECT json_group_array(json_object(${columns.map(name => `'${name}', ${name}`)})) AS records
     FROM ${table} WHERE deleted = 0`,
  );
  return JSON.parse(records);
}

/** Everything that sheets of one kind are read against. */
export async function importCatalog(db, { kind }) {
  const opened = OPENED[kind] ? await db.all(OPENED[kind]) : [];
  return {
    products: await everyRecord(db, 'products', kind),
    clients: await everyRecord(db, 'clients', kind),
    aliases: await db.store.find('productAliases'),
    layouts: await db.store.find('sheetLayouts', { kind }),
    openedIds: opened.map(row => row.id),
  };
}

/** The orders that these [clientId, day] have already, oldest first, cancelled ones too. */
export async function ordersAlreadyThere(db, { clientDays }) {
  const orders = await db.rows(
    'orders',
    `SELECT o.id, o.clientId, o.deliveryDate, o.lines, o.note, o.state, o.createdAt,
       coalesce(
         (SELECT detail FROM orderEvents WHERE orderId = o.id AND kind = 'edited'
          ORDER BY at DESC LIMIT 1),
         (SELECT fileName FROM imports WHERE id = o.importId)
       ) AS fileName,
       (SELECT lines FROM documents WHERE id = o.saleDocId) AS soldLines,
       EXISTS (
         SELECT 1 FROM stops
         WHERE orderId = o.id AND result = 'pending' AND loadedLines IS NOT NULL
       ) AS isInVan
     FROM json_each(?) day CROSS JOIN orders o INDEXED BY ordersByClient
       ON o.clientId = day.value ->> 0 AND o.deliveryDate = day.value ->> 1
     WHERE o.deleted = 0 GROUP BY o.id ORDER BY o.createdAt, o.id`,
    [JSON.stringify(clientDays)],
  );
  return orders.map(order => ({
    ...order,
    soldLines: JSON.parse(order.soldLines),
  }));
}

/** The latest imports of orders. One that `isAssigned` can no longer be undone. */
export const recentImports = (db, { limit, offset = 0 }) =>
  db.rows(
    'imports',
    `SELECT id, fileName, orderCount, at, undone, replaced IS NOT NULL AS hasReplaced,
       EXISTS (
         SELECT 1 FROM orders INDEXED BY ordersByImport
         WHERE importId = imports.id AND state IN ('assigned', 'delivered')
       ) OR EXISTS (
         SELECT 1 FROM json_each(imports.replaced) earlier
         CROSS JOIN orders ON orders.id = earlier.value ->> 'id'
         WHERE state = 'delivered'
       ) AS isAssigned
     FROM imports ORDER BY at DESC LIMIT ? OFFSET ?`,
    [limit, offset],
  );
