export const statements = [
  'ALTER TABLE deliveryLists ADD timedAt TEXT',
  'ALTER TABLE stops ADD driveSeconds INTEGER',
];
