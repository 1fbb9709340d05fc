import { geocode } from '../../api/roads.js';
import { showProblem } from '../../components/index.js';
import { useApi } from '../../hooks/useApi.js';
import { useDb } from '../../hooks/useDb.js';
import { usePress } from '../../hooks/usePress.js';

/**
 * Returns `locate(clientId)`, which looks a saved client's address up if it has
 * no location. Saving does not wait for it, and with no server it says nothing:
 * the next sync locates whoever is left.
 */
export function useLocateClient() {
  const db = useDb();
  const api = useApi();

  async function locate(id) {
    const { address, lat, type } = await db.store.get('clients', id);
    if (!address || lat !== null) {
      return;
    }
    const place = await geocode(api, address).catch(() => undefined);
    if (place) {
      const located = place.exact ? 'exact' : 'near';
      await db.perform('locateClients', {
        places: [{ id, address, lat: place.lat, lng: place.lng, located }],
      });
    } else if (place === null && type !== 'supplier') {
      showProblem('clients.addressNotFound');
    }
  }

  return usePress(locate).press;
}
