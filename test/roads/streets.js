// Streets for geocoding tests, laid out in metres east and north of one point.
import { createMemoryAddressBook } from '../../dev/town/memoryAddressBook.js';
import { areasNamed } from '../../server/src/addresses/areas.js';
import { geocode } from '../../server/src/addresses/geocode.js';
import { governmentSource, OSM } from '../../server/src/addresses/sources.js';

const ORIGIN = { lat: 37.5, lng: 127 };
const METERS_PER_DEGREE = { lat: 111_195, lng: 88_217 };

const pointAt = ([east, north]) => ({
  lat: ORIGIN.lat + north / METERS_PER_DEGREE.lat,
  lng: ORIGIN.lng + east / METERS_PER_DEGREE.lng,
});

const metersOf = (place, axis) =>
  Math.round((place[axis] - ORIGIN[axis]) * METERS_PER_DEGREE[axis]) + 0;

const named = ({
  road = '중앙로',
  area = '서울특별시 중구',
  ...others
} = {}) => ({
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

/** Geocodes against these entries, giving {at: [east, north], exact} or null. */
export async function find(
  text,
  { buildings = [], lines = [], official = [] },
) {
  const addressBook = createMemoryAddressBook();
  await addressBook.replace(OSM, { buildings, lines });
  await addressBook.replace(governmentSource('11'), { buildings: official });
  const place = await geocode(addressBook, text);
  return (
    place && {
      at: [metersOf(place, 'lng'), metersOf(place, 'lat')],
      exact: place.exact,
    }
  );
}
