export const statements = [
  `CREATE TABLE orders (
    id TEXT PRIMARY KEY NOT NULL,
    clientId TEXT,
    deliveryDate TEXT,
    lines TEXT,
    source TEXT,
    state TEXT,
    saleDocId TEXT,
    importId TEXT,
    note TEXT,
    createdAt TEXT,
    createdBy TEXT,
    deleted INTEGER NOT NULL DEFAULT 0
  )`,
  'CREATE INDEX ordersByDate ON orders (deliveryDate, id, state, deleted)',
  `CREATE INDEX ordersByClient
    ON orders (clientId, deliveryDate, state, deleted)`,
  'CREATE INDEX ordersByState ON orders (state, deliveryDate)',
  `CREATE INDEX ordersByImport ON orders (importId)
    WHERE importId IS NOT NULL`,

  `CREATE TABLE orderEvents (
    id TEXT PRIMARY KEY NOT NULL,
    orderId TEXT,
    kind TEXT,
    detail TEXT,
    at TEXT,
    userId TEXT
  )`,
  'CREATE INDEX orderEventsByOrder ON orderEvents (orderId, at)',

  `CREATE TABLE imports (
    id TEXT PRIMARY KEY NOT NULL,
    fileName TEXT,
    orderCount INTEGER,
    at TEXT,
    userId TEXT,
    undone INTEGER NOT NULL DEFAULT 0
  )`,
  'CREATE INDEX importsByTime ON imports (at)',

  `CREATE TABLE sheetLayouts (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT,
    header TEXT,
    columns TEXT
  )`,

  `CREATE TABLE productAliases (
    id TEXT PRIMARY KEY NOT NULL,
    clientId TEXT,
    alias TEXT,
    productId TEXT
  )`,
  'CREATE INDEX productAliasesByClient ON productAliases (clientId)',
];
