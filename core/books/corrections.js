/**
 * The stop whose voided sale this one replaces, if it is for the same client and
 * no other copy has taken the stop over.
 */
export async function stopCorrectedBy(store, { correctsId, clientId }) {
  const voided = correctsId && (await store.get('documents', correctsId));
  if (voided?.status !== 'voided' || !voided.orderId) {
    return null;
  }
  const where = { orderId: voided.orderId, saleDocId: correctsId, clientId };
  const [stop = null] = await store.find('stops', where);
  return stop;
}

/** Points a stop, and its order, at the sale that replaces theirs. */
export async function replaceSaleOf(store, stop, saleDocId) {
  const order = await store.get('orders', stop.orderId);
  await store.update('stops', [{ id: stop.id, saleDocId }]);
  if (order.saleDocId === stop.saleDocId) {
    await store.update('orders', [{ id: order.id, saleDocId }]);
  }
}
