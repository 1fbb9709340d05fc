import { OFFICE } from '@dalguji/core/roles.js';
import { MAX_ADDRESSES } from '@dalguji/core/routing/limits.js';
import { geocodeAll } from '../api/roads.js';
import {
  businessToLocate,
  clientsToLocate,
  noteUnknownAddresses,
} from '../db/queries/locations.js';

// The server learns new addresses only when its operator imports some.
const RETRY_MS = 6 * 60 * 60 * 1000;

/** The rows whose address was found, with its place. The others are noted. */
async function lookUp({ db, api }, rows) {
  const addresses = rows.map(row => row.address);
  const places = await geocodeAll(api, addresses);
  const unknown = addresses.filter((_, index) => !places[index]);
  if (unknown.length > 0) {
    await noteUnknownAddresses(db, {
      addresses: unknown,
      at: new Date().toISOString(),
    });
  }
  return rows.flatMap((row, index) =>
    places[index] ? { ...row, ...places[index] } : [],
  );
}

async function locateBusiness(phone, since) {
  const business = await businessToLocate(phone.db, { since });
  const [place] = business ? await lookUp(phone, [business]) : [];
  if (place) {
    const { address, lat, lng } = place;
    await phone.db.perform('locateBusiness', { address, lat, lng });
  }
}

async function locateClients(phone, since) {
  const clients = await clientsToLocate(phone.db, {
    since,
    limit: MAX_ADDRESSES,
  });
  const found = clients.length > 0 ? await lookUp(phone, clients) : [];
  if (found.length > 0) {
    const places = found.map(({ exact, ...place }) => ({
      ...place,
      located: exact ? 'exact' : 'near',
    }));
    await phone.db.perform('locateClients', { places });
  }
  if (clients.length === MAX_ADDRESSES) {
    await locateClients(phone, since);
  }
}

/** Finds the coordinates of the business and of every client that has none. */
export async function locateAddresses(phone) {
  if (OFFICE.includes(phone.db.user.role)) {
    const since = new Date(Date.now() - RETRY_MS).toISOString();
    await locateBusiness(phone, since);
    await locateClients(phone, since);
  }
}
