export const statements = [
  // Stays on this phone: addresses that the server did not know, and when.
  `CREATE TABLE unknownAddresses (
    address TEXT PRIMARY KEY NOT NULL,
    missedAt TEXT NOT NULL
  )`,
  `CREATE INDEX clientsWithoutLocation ON clients (address)
    WHERE lat IS NULL AND address IS NOT NULL`,
];
