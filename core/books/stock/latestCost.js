/** What the product cost when it last came in, or its buy price if it never has. */
export async function latestCostOf(store, product) {
  const [latest] = await store.find(
    'lots',
    { productId: product.id, qtyIn: { gt: 0 } },
    { orderBy: ['-receivedAt', '-id'], limit: 1 },
  );
  return latest ? latest.unitCost : product.buyPrice;
}
