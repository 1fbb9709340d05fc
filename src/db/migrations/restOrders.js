export const statements = ['ALTER TABLE orders ADD restOrderId TEXT'];
