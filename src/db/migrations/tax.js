export const statements = [
  `CREATE TABLE taxInvoices (
    id TEXT PRIMARY KEY NOT NULL,
    clientId TEXT,
    number TEXT,
    state TEXT,
    date TEXT,
    supplyDate TEXT,
    issuedAt TEXT,
    docIds TEXT,
    parties TEXT,
    lines TEXT,
    supplyTotal INTEGER,
    vatTotal INTEGER,
    paid INTEGER NOT NULL DEFAULT 0,
    amendsId TEXT,
    amendReason TEXT,
    filedAt TEXT,
    cancelledAt TEXT
  )`,
  'CREATE INDEX taxInvoicesByDate ON taxInvoices (date, id)',
  'CREATE INDEX taxInvoicesByClient ON taxInvoices (clientId, date)',
];
