import { clientFields } from '@dalguji/core/catalog/clients.js';
import { productFields } from '@dalguji/core/catalog/products.js';

// A list that updates records needs all of their fields; matching needs only these.
const COLUMNS = {
  products: {
    all: Object.keys(productFields.shape),
    matching: ['id', 'code', 'name', 'barcode', 'spec', 'unit', 'buyPrice'],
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

/** The orders that a sheet's clients already have on its days. */
export const ordersAlreadyThere = (db, { clientIds, from, to }) =>
  db.rows(
    'orders',
    `SELECT clientId, deliveryDate, lines FROM orders INDEXED BY ordersByClient
     WHERE clientId IN (SELECT value FROM json_each(?)) AND deliveryDate BETWEEN ? AND ?
       AND deleted = 0 AND state <> 'cancelled'`,
    [JSON.stringify(clientIds), from, to],
  );

export const recentImports = (db, { limit, offset = 0 }) =>
  db.rows(
    'imports',
    `SELECT imports.*, EXISTS (
       SELECT 1 FROM orders INDEXED BY ordersByImport
       WHERE importId = imports.id AND state IN ('assigned', 'delivered')
     ) AS isAssigned
     FROM imports ORDER BY at DESC LIMIT ? OFFSET ?`,
    [limit, offset],
  );
