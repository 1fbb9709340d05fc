import { assertOwnsList, assertServesClient } from '../deliveries/access.js';
import { Problem } from '../Problem.js';

/**
 * A driver takes money and goods back only from the clients he is sent to, on a
 * round that is or was his, and never deals with suppliers.
 */
export async function assertMayRecord(context, entry) {
  const { store, user } = context;
  const { direction, clientId, listId } = entry;
  if (user.role !== 'driver') {
    return;
  }
  if (direction !== 'receivable') {
    throw new Problem('common.notAllowed');
  }
  await assertServesClient(context, clientId);
  if (listId) {
    const where = { driverId: user.id, listId };
    const [stop] = await store.find('stops', where, { limit: 1 });
    assertOwnsList(context, stop);
  }
}
