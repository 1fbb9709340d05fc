export const statements = [
  'ALTER TABLE ledger ADD reason TEXT',
  'ALTER TABLE ledger ADD adjustedBy TEXT',
  `CREATE INDEX balanceEntriesByClient ON ledger (clientId, date, at)
    WHERE kind IN ('opening', 'adjustment')`,
];
