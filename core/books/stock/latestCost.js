import { newestFirst } from './fifo.js';

// Under FIFO the newest lot is the last to empty, so the store is asked only
// about a product that has sold out.
async function latestLotOf({ store, shelves }, productId) {
  const onShelf = newestFirst(shelves.get(productId)).find(
    lot => lot.qtyLeft > 0,
  );
  if (onShelf) {
    return onShelf;
  }
  const [emptied] = await store.find(
    'lots',
    { productId, qtyIn: { gt: 0 } },
    { orderBy: ['-receivedAt', '-id'], limit: 1 },
  );
  return emptied;
}

/** What the product cost when it last came in, or its buy price if it never has. */
export async function latestCostOf(room, productId) {
  const lot = await latestLotOf(room, productId);
  return lot ? lot.unitCost : room.products.get(productId).buyPrice;
}
