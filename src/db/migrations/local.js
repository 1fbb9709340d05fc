// Tables that exist only on the phone.
export const statements = [
  // Actions that the server has not answered yet, in the order they were done.
  `CREATE TABLE outbox (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    collection TEXT NOT NULL,
    op TEXT NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0,
    at TEXT NOT NULL,
    epoch INTEGER NOT NULL,
    payload TEXT NOT NULL
  )`,

  // Each row as the server last sent it, or null for one that this phone made.
  `CREATE TABLE beforeImages (
    collection TEXT NOT NULL,
    id TEXT NOT NULL,
    image TEXT,
    PRIMARY KEY (collection, id)
  )`,

  // Pulled pages, waiting until all of them can be applied at once.
  `CREATE TABLE inbox (
    seq INTEGER PRIMARY KEY,
    cursor TEXT NOT NULL,
    page TEXT NOT NULL
  )`,

  'CREATE TABLE syncState (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL)',
  'CREATE TABLE drafts (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL)',

  `CREATE TABLE provisionalCounts (
    day TEXT PRIMARY KEY NOT NULL,
    count INTEGER NOT NULL
  )`,
];
