import { nameKey } from '../addresses/addressText.js';
import { parseLotNumber } from '../addresses/parseLotAddress.js';

const ADDRESS_TAGS = ['addr:subdistrict', 'addr:suburb', 'addr:neighbourhood'];
const PLACES = ['town', 'suburb', 'quarter', 'neighbourhood', 'village'];
const BOUNDARIES = ['administrative', 'legal'];

// A few are named like roads, such as 세종로.
const isNeighbourhood = key => /^[가-힣][가-힣\d]*[동가읍면리로]$/.test(key);

/** A house number is a lot's only where a 동 or 가 stands in place of the road. */
function lotOf(tags) {
  const place = tags['addr:street'] ?? tags['addr:place'] ?? '';
  const neighbourhood = nameKey(place.replace(/^(\S+[시군구] )+/, ''));
  const lot = parseLotNumber(tags['addr:housenumber']);
  return lot && /(동|\d가)$/.test(neighbourhood)
    ? [{ neighbourhood, lot }]
    : [];
}

const named = name => ({ neighbourhood: nameKey(name) });

/** The neighbourhoods that a shape is, or says that it lies in, as {neighbourhood, lot?}. */
export function neighbourhoodsOf({ type, tags }) {
  const found = [];
  const isPlace =
    PLACES.includes(tags.place) || BOUNDARIES.includes(tags.boundary);
  if (isPlace && tags.name) {
    found.push(named(tags.name));
  }
  // Shops' points were imported in bulk, some of them miles from their door.
  if (type !== 'node' && tags['addr:housenumber']) {
    const names = ADDRESS_TAGS.map(tag => tags[tag]).filter(Boolean);
    found.push(...names.map(named), ...lotOf(tags));
  }
  return found.filter(({ neighbourhood }) => isNeighbourhood(neighbourhood));
}
