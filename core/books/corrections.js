async function findVoided(store, id) {
  const document = id && (await store.get('documents', id));
  return document?.status === 'voided' ? document : null;
}

/**
 * The stop whose voided sale this one replaces, unless another copy has taken it
 * over. The goods left the van there, whichever client they are now billed to.
 */
export async function stopCorrectedBy(store, { correctsId }) {
  const voided = await findVoided(store, correctsId);
  if (!voided?.orderId) {
    return null;
  }
  const where = { orderId: voided.orderId, saleDocId: correctsId };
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

/**
 * Links a voided document to its copy. If an earlier copy still stands, two
 * phones may have corrected the same mistake, so someone is asked to look.
 */
export async function markCorrected({ store, flag }, correctsId, copy) {
  const voided = await findVoided(store, correctsId);
  if (!voided) {
    return;
  }
  const { correctionId } = voided;
  const earlier = correctionId && (await store.get('documents', correctionId));
  if (earlier?.status === 'posted') {
    flag('documents.correctedTwice', {
      collection: 'documents',
      id: copy.id,
      details: { client: copy.parties.client.name },
    });
  }
  await store.update('documents', [{ id: correctsId, correctionId: copy.id }]);
}
