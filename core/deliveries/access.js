import { Problem } from '../Problem.js';

/** A driver may work only on a list, or a stop, that is his own. */
export function assertOwnsList({ user }, list) {
  if (user.role === 'driver' && list?.driverId !== user.id) {
    throw new Problem('common.notAllowed');
  }
}

/** A driver may deal only with clients that he has been sent to. */
export async function assertServesClient({ store, user }, clientId) {
  if (user.role !== 'driver') {
    return;
  }
  const stops = await store.find(
    'stops',
    { driverId: user.id, clientId },
    { limit: 1 },
  );
  if (stops.length === 0) {
    throw new Problem('common.notAllowed');
  }
}
