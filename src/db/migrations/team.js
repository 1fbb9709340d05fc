export const statements = [
  `CREATE TABLE business (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT,
    regNo TEXT,
    representative TEXT,
    address TEXT,
    phone TEXT,
    email TEXT,
    businessType TEXT,
    businessItem TEXT,
    bankAccount TEXT,
    lat REAL,
    lng REAL,
    receiptHeader TEXT,
    receiptFooter TEXT,
    createdAt TEXT
  )`,

  `CREATE TABLE users (
    id TEXT PRIMARY KEY NOT NULL,
    displayName TEXT,
    email TEXT,
    role TEXT,
    active INTEGER NOT NULL DEFAULT 0
  )`,

  `CREATE TABLE workLogs (
    id TEXT PRIMARY KEY NOT NULL,
    userId TEXT,
    date TEXT,
    startTime TEXT,
    endTime TEXT,
    text TEXT,
    deliveryListId TEXT,
    deleted INTEGER NOT NULL DEFAULT 0
  )`,
  'CREATE INDEX workLogsByUser ON workLogs (userId, date)',
  'CREATE INDEX workLogsByDate ON workLogs (date, id)',
];
