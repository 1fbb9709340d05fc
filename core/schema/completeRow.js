import { collections } from './index.js';

/** The row with every field of its collection, as an insert stores it. */
export function completeRow(collection, fields) {
  const row = { id: fields.id };
  for (const [name, type] of Object.entries(collections[collection])) {
    row[name] = fields[name] ?? (type === 'bool' ? false : null);
  }
  return row;
}
