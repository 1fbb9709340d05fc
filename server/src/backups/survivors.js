// The rows that outlive a restore although its backup lacks them.
import { rowsOf } from './format.js';
import { insertMissing } from './insertMissing.js';

// A phone may hold unsent work that names a client or product added since the
// backup. Kept as deleted, it is out of sight until that work brings it back.
const asDeleted = row => ({ ...row, deleted: true });

// A product's counts are undone with the rest of its stock.
const asUncounted = product => ({ ...product, countedAt: null });

// What phones handed in to Needs attention has no other copy. An entry that was
// applied waits again, since its effect is undone.
const isParked = entry =>
  entry.kind === 'refused' && entry.state !== 'dismissed';
const asWaiting = entry => ({ ...entry, state: 'open', resolvedBy: null });

/** Takes them from the pages of the business as it was before the restore. */
export async function keepSurvivors(store, formerPages) {
  const keptIds = new Set();
  const isOfKept = price =>
    keptIds.has(price.clientId) || keptIds.has(price.productId);

  const survivorsOf = {
    products: rows => rows.map(asDeleted).map(asUncounted),
    clients: rows => rows.map(asDeleted),
    clientPrices: rows => rows.filter(isOfKept),
    attention: rows => rows.filter(isParked).map(asWaiting),
  };

  // Pages come in the schema's order: products and clients before their prices.
  for await (const page of formerPages) {
    const rows = survivorsOf[page.collection]?.(rowsOf(page)) ?? [];
    const kept = await insertMissing(store, page.collection, rows);
    kept.forEach(row => keptIds.add(row.id));
  }
}
