import { parseAddress } from './parseAddress.js';
import { placeNumber } from './placeNumber.js';
import { streetIn } from './streetIn.js';

/** Where an address is, as {lat, lng, exact}, or null if that is not known for sure. */
export async function geocode(addressBook, text) {
  const address = parseAddress(text);
  if (!address) {
    return null;
  }
  const known = await addressBook.lookUp(
    address.readings.map(({ road }) => road),
  );
  const on = name => ({
    buildings: known.buildings.filter(({ road }) => road === name),
    lines: known.lines.filter(({ road }) => road === name),
  });
  const names = new Set(
    [...known.buildings, ...known.lines].map(({ road }) => road),
  );
  const reading = address.readings.find(({ road }) => names.has(road));
  const street = reading && streetIn(reading.areas, on(reading.road));
  return street ? placeNumber(address.number, street) : null;
}
