import { parseAddress } from './parseAddress.js';
import { placeNumber } from './placeNumber.js';
import { streetIn } from './streetIn.js';

/** The road that a lane leaves: 세종대로 for 세종대로9길, and that for 세종대로9가길. */
function parentOf(road) {
  const [, trunk, number, letter] =
    /^(.+[로길])(\d+번?)([가나다라마바사])?길$/.exec(road) ?? [];
  return letter ? `${trunk}${number}길` : trunk;
}

/** Where an address is, as {lat, lng, exact}, or null if that is not known for sure. */
export async function geocode(addressBook, text) {
  const address = parseAddress(text);
  if (!address) {
    return null;
  }
  const names = address.readings.flatMap(({ road }) => [
    road,
    parentOf(road) ?? road,
  ]);
  const known = await addressBook.lookUp(names);
  const named = name => ({
    buildings: known.buildings.filter(({ road }) => road === name),
    lines: known.lines.filter(({ road }) => road === name),
  });

  const exists = ({ buildings, lines }) => buildings.length + lines.length > 0;
  const reading = address.readings.find(({ road }) => exists(named(road)));
  const street = reading && streetIn(reading.areas, named(reading.road));
  if (!street) {
    return null;
  }
  return placeNumber(address.number, {
    ...street,
    parentLines: named(parentOf(reading.road)).lines,
  });
}
