// Tables that stay on this phone.
export const statements = [
  // Files that wait to go to the server.
  `CREATE TABLE uploads (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    type TEXT NOT NULL,
    docId TEXT
  )`,

  'CREATE TABLE printed (id TEXT PRIMARY KEY NOT NULL)',
];
