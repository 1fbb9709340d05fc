// Streets for geocoding tests, laid out in metres east and north of one point.
import { createMemoryAddressBook } from '../../dev/town/memoryAddressBook.js';
import { areasNamed } from '../../server/src/addresses/areas.js';
import { geocode } from '../../server/src/addresses/geocode.js';
import { neighbourhoodOf } from '../../server/src/addresses/neighbourhoods.js';
import { governmentSource, OSM } from '../../server/src/addresses/sources.js';

const AREA = '서울특별시 중구';
const ORIGIN = { lat: 37.5, lng: 127 };
const METERS_PER_DEGREE = { lat: 111_195, lng: 88_217 };

const pointAt = ([east, north]) => ({
  lat: ORIGIN.lat + north / METERS_PER_DEGREE.lat,
  lng: ORIGIN.lng + east / METERS_PER_DEGREE.lng,
});

const metersOf = (place, axis) =>
  Math.round((place[axis] - ORIGIN[axis]) * METERS_PER_DEGREE[axis]) + 0;

const named = ({ road = '중앙로', area = AREA, ...others } = {}) => ({
  road,
  areas: areasNamed(area),
  ...others,
});

export const building = (main, at, fields) => ({
  main,
  sub: 0,
  underground: false,
  surveyed: true,
  ...pointAt(at),
  ...named(fields),
});

export const shop = (main, at, fields) =>
  building(main, at, { surveyed: false, ...fields });

export const line = (corners, fields) => ({
  points: corners.map(pointAt).map(({ lng, lat }) => [lng, lat]),
  ...named(fields),
});

export const spot = (neighbourhood, at, { lot = null, area = AREA } = {}) => ({
  neighbourhood,
  lot,
  areas: areasNamed(area),
  ...pointAt(at),
});

async function addressBookOf({ official = [], buildings = [], lines, spots }) {
  const addressBook = createMemoryAddressBook();
  await addressBook.replace(OSM, { buildings, lines, spots });
  await addressBook.replace(governmentSource('11'), { buildings: official });
  return addressBook;
}

const metersTo = place => [metersOf(place, 'lng'), metersOf(place, 'lat')];

/** Geocodes against these entries, giving {at: [east, north], exact} or null. */
export async function find(text, entries) {
  const place = await geocode(await addressBookOf(entries), text);
  return place && { at: metersTo(place), exact: place.exact };
}

/** An address's neighbourhood among these entries, as {at: [east, north], name} or null. */
export async function findNeighbourhood(text, entries) {
  const place = await neighbourhoodOf(await addressBookOf(entries), text);
  return place && { at: metersTo(place), name: place.name };
}
