/** Adds to the history of orders. One action does each kind of thing to an order once. */
export async function recordOrderEvents({ store, actionId, at, user }, events) {
  const rows = events.map(({ orderId, kind, detail }) => ({
    id: `${actionId}:${orderId}:${kind}`,
    orderId,
    kind,
    detail: detail ?? null,
    at,
    userId: user.id,
  }));
  await store.insert('orderEvents', rows);
}
