export const statements = ['ALTER TABLE products ADD countedAt TEXT'];
