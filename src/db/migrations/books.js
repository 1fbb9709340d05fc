export const statements = [
  `CREATE TABLE lots (
    id TEXT PRIMARY KEY NOT NULL,
    productId TEXT,
    receivedAt TEXT,
    qtyIn INTEGER,
    qtyLeft INTEGER,
    unitCost INTEGER,
    valueLeft INTEGER,
    purchaseId TEXT,
    negative INTEGER NOT NULL DEFAULT 0
  )`,
  'CREATE INDEX lotsByProduct ON lots (productId, receivedAt, id)',
  'CREATE INDEX lotsByQtyLeft ON lots (productId, qtyLeft)',

  `CREATE TABLE moves (
    id TEXT PRIMARY KEY NOT NULL,
    productId TEXT,
    lotId TEXT,
    qty INTEGER,
    value INTEGER,
    kind TEXT,
    refId TEXT,
    lineNo INTEGER,
    date TEXT,
    at TEXT,
    cause TEXT,
    reason TEXT
  )`,
  'CREATE INDEX movesByRef ON moves (refId)',
  'CREATE INDEX movesByLot ON moves (lotId)',
  'CREATE INDEX movesByProduct ON moves (productId, at, refId, kind)',

  `CREATE TABLE documents (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT,
    status TEXT,
    clientId TEXT,
    number TEXT,
    provisionalNumber TEXT,
    date TEXT,
    at TEXT,
    parties TEXT,
    lines TEXT,
    supplyTotal INTEGER,
    vatTotal INTEGER,
    total INTEGER,
    previousBalance INTEGER,
    paidAmount INTEGER,
    paidMethod TEXT,
    originalId TEXT,
    orderId TEXT,
    listId TEXT,
    signature TEXT,
    photoFileId TEXT,
    taxInvoiceId TEXT,
    note TEXT,
    createdBy TEXT,
    voidedAt TEXT,
    correctionId TEXT,
    deleted INTEGER NOT NULL DEFAULT 0
  )`,
  'CREATE INDEX documentsByDate ON documents (kind, date, at)',
  'CREATE INDEX documentsByClient ON documents (clientId, date, at)',
  `CREATE INDEX documentDrafts ON documents (status, deleted, kind, date, at)
    WHERE status = 'draft'`,
  // Numbers are searched without their hyphens.
  `CREATE INDEX documentsByNumber ON documents (replace(number, '-', ''))`,
  `CREATE INDEX documentsByProvisionalNumber
    ON documents (replace(provisionalNumber, '-', ''))`,
  `CREATE INDEX documentsByOriginal ON documents (originalId)
    WHERE originalId IS NOT NULL`,
  `CREATE INDEX documentsByList ON documents (listId)
    WHERE listId IS NOT NULL`,

  `CREATE TABLE ledger (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT,
    clientId TEXT,
    docId TEXT,
    direction TEXT,
    date TEXT,
    at TEXT,
    amount INTEGER,
    paid INTEGER,
    dueDate TEXT,
    state TEXT
  )`,
  'CREATE INDEX ledgerByClient ON ledger (clientId, direction, state)',
  `CREATE INDEX ledgerUnsettled ON ledger (kind, date, at)
    WHERE state IN ('open', 'partial')`,

  `CREATE TABLE payments (
    id TEXT PRIMARY KEY NOT NULL,
    clientId TEXT,
    direction TEXT,
    amount INTEGER,
    method TEXT,
    date TEXT,
    at TEXT,
    previousBalance INTEGER,
    docId TEXT,
    listId TEXT,
    reversesId TEXT,
    note TEXT,
    userId TEXT
  )`,
  'CREATE INDEX paymentsByClient ON payments (clientId, date)',
  'CREATE INDEX paymentsByDate ON payments (date, at)',
  `CREATE INDEX paymentsByList ON payments (listId)
    WHERE listId IS NOT NULL`,

  `CREATE TABLE allocations (
    id TEXT PRIMARY KEY NOT NULL,
    paymentId TEXT,
    ledgerId TEXT,
    amount INTEGER
  )`,
  'CREATE INDEX allocationsByPayment ON allocations (paymentId)',
  'CREATE INDEX allocationsByEntry ON allocations (ledgerId)',
];
