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
  'CREATE INDEX taxInvoicesByDate ON taxInvoices (date, issuedAt, number, clientId)',
  'CREATE INDEX taxInvoicesByClient ON taxInvoices (clientId, date, issuedAt, number)',
  `CREATE INDEX taxInvoicesToFile
    ON taxInvoices (date, issuedAt, number, clientId, supplyTotal, vatTotal, state, filedAt)
    WHERE state = 'issued' AND filedAt IS NULL`,
  `CREATE INDEX taxInvoicesByAmended ON taxInvoices (amendsId)
    WHERE amendsId IS NOT NULL`,
];
