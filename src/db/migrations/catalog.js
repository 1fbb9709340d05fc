export const statements = [
  `CREATE TABLE products (
    id TEXT PRIMARY KEY NOT NULL,
    code TEXT,
    name TEXT,
    barcode TEXT,
    spec TEXT,
    unit TEXT,
    buyPrice INTEGER,
    sellPrice INTEGER,
    taxType TEXT,
    reorderLevel INTEGER,
    searchKey TEXT,
    archived INTEGER NOT NULL DEFAULT 0,
    deleted INTEGER NOT NULL DEFAULT 0
  )`,
  'CREATE INDEX productsByCode ON products (code)',
  'CREATE INDEX productsByBarcode ON products (barcode)',
  // A search reads nothing but this index.
  `CREATE INDEX productsByName
    ON products (name, id, deleted, archived, searchKey)`,

  `CREATE TABLE clients (
    id TEXT PRIMARY KEY NOT NULL,
    code TEXT,
    name TEXT,
    type TEXT,
    regNo TEXT,
    representative TEXT,
    businessType TEXT,
    businessItem TEXT,
    contact TEXT,
    phone TEXT,
    email TEXT,
    address TEXT,
    lat REAL,
    lng REAL,
    located TEXT,
    note TEXT,
    creditLimit INTEGER,
    termsDays INTEGER,
    receiveFrom TEXT,
    receiveUntil TEXT,
    usualDriverId TEXT,
    searchKey TEXT,
    archived INTEGER NOT NULL DEFAULT 0,
    deleted INTEGER NOT NULL DEFAULT 0
  )`,
  'CREATE INDEX clientsByCode ON clients (code)',
  `CREATE INDEX clientsByName
    ON clients (name, id, deleted, archived, type, searchKey)`,

  `CREATE TABLE clientPrices (
    id TEXT PRIMARY KEY NOT NULL,
    clientId TEXT,
    productId TEXT,
    finalUnitPrice INTEGER,
    sellingUnitPrice INTEGER,
    updatedAt TEXT
  )`,
  'CREATE INDEX clientPricesByClient ON clientPrices (clientId, productId)',
];
