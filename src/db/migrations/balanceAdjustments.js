export const statements = [
  'ALTER TABLE ledger ADD reason TEXT',
  'ALTER TABLE ledger ADD adjustedBy TEXT',
];
