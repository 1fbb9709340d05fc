// Tables that exist only on the phone.
export const statements = [
  // Files that wait to go up to the server.
  `CREATE TABLE uploads (
    id TEXT PRIMARY KEY NOT NULL,
    path TEXT,
    name TEXT,
    type TEXT,
    docId TEXT
  )`,

  'CREATE TABLE printed (id TEXT PRIMARY KEY NOT NULL)',
];
