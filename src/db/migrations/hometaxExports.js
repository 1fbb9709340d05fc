// Which file this phone sent each part of an invoice in, until it is marked filed.
export const statements = [
  `CREATE TABLE hometaxExports (
    invoiceId TEXT NOT NULL,
    taxType TEXT NOT NULL,
    fileId TEXT NOT NULL,
    PRIMARY KEY (invoiceId, taxType)
  )`,
];
