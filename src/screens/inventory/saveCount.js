import { stockKnownUntil } from '@dalguji/core/books/counts.js';
import { newId } from '../../db/newId.js';

/** Records that `qty` of a product is there now. */
export async function saveCount(db, { productId, qty, reason }) {
  const knownUntil = await stockKnownUntil(db.store, productId);
  const count = { id: newId(), productId, qty, reason, knownUntil };
  await db.perform('countStock', count);
}
