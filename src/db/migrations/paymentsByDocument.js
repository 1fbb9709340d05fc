export const statements = [
  'CREATE INDEX paymentsByDocument ON payments (docId) WHERE docId IS NOT NULL',
];
