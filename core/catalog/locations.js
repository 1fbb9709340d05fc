import { z } from 'zod';
import { requireRow } from '../actions/rows.js';
import { assertServesClient } from '../deliveries/access.js';
import * as field from '../fields.js';
import { EVERYONE, OFFICE } from '../roles.js';

const point = { id: field.id, lat: field.lat, lng: field.lng };

const place = z.object({
  ...point,
  address: field.text(200),
  located: field.oneOf('exact', 'near'),
});

/** Stores geocoding results, unless the client has moved or been pinned since. */
export const locateClients = {
  op: 'locateClients',
  collection: 'clients',
  roles: OFFICE,
  payload: z.object({ places: field.listOf(place) }),
  async run({ store }, { places }) {
    const clients = await store.getMany(
      'clients',
      places.map(({ id }) => id),
    );
    const stillHolds = ({ id, address }) =>
      clients.get(id)?.address === address && clients.get(id).located !== 'pin';
    await store.update(
      'clients',
      places
        .filter(stillHolds)
        .map(({ id, lat, lng, located }) => ({ id, lat, lng, located })),
    );
  },
};

/** A location set by hand, on the map or by the driver at the door. */
export const pinClient = {
  op: 'pinClient',
  collection: 'clients',
  roles: EVERYONE,
  payload: z.object(point),
  async run(context, { id, lat, lng }) {
    await assertServesClient(context, id);
    await requireRow(context.store, 'clients', id);
    await context.store.update('clients', [{ id, lat, lng, located: 'pin' }]);
  },
};
