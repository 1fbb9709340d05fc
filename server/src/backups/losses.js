import { rowsOf } from './format.js';
import { rowsByPage } from './exportBusiness.js';

// What the owner is warned of before a restore, and which rows count as that.
const LOSSES = [
  {
    name: 'documents',
    collection: 'documents',
    counts: row => row.status !== 'draft',
  },
  { name: 'payments', collection: 'payments', counts: () => true },
  { name: 'orders', collection: 'orders', counts: row => !row.deleted },
  { name: 'taxInvoices', collection: 'taxInvoices', counts: () => true },
  { name: 'filings', collection: 'taxInvoices', counts: row => row.filedAt },
];

/** By kind of loss, the ids of the rows that count. */
async function idsIn(pages) {
  const ids = new Map(LOSSES.map(loss => [loss, new Set()]));
  for await (const page of pages) {
    for (const loss of LOSSES) {
      const rows = loss.collection === page.collection ? rowsOf(page) : [];
      rows.filter(loss.counts).forEach(row => ids.get(loss).add(row.id));
    }
  }
  return ids;
}

/**
 * How much the business holds that a backup lacks. It compares rows, not times:
 * a phone's clock can be wrong, and its work can arrive days after it was done.
 */
export async function countLosses(store, backupPages) {
  const losses = {};
  for (const [loss, backedUp] of await idsIn(backupPages)) {
    const isLost = row => loss.counts(row) && !backedUp.has(row.id);
    losses[loss.name] = 0;
    for await (const rows of rowsByPage(store, loss.collection)) {
      losses[loss.name] += rows.filter(isLost).length;
    }
  }
  return losses;
}
