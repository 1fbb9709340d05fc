import { placeOfLot } from './neighbourhoods.js';
import { parseAddress } from './parseAddress.js';
import { placeNumber } from './placeNumber.js';
import { streetIn } from './streetIn.js';

/** The road that a lane leaves: 세종대로 for 세종대로9길, and that for 세종대로9가길. */
function parentOf(road) {
  const [, trunk, number, letter] =
    /^(.+[로길])(\d+번?)([가나다라마바사])?길$/.exec(road) ?? [];
  return letter ? `${trunk}${number}길` : trunk;
}

const exists = ({ buildings, lines }) => buildings.length + lines.length > 0;

async function placeOnRoad(addressBook, text) {
  const address = parseAddress(text);
  if (!address) {
    return null;
  }
  const names = address.readings.map(reading => reading.road);
  const parents = names.map(parentOf).filter(Boolean);
  const known = await addressBook.lookUp([...names, ...parents]);
  const named = name => ({
    buildings: known.buildings.filter(entry => entry.road === name),
    lines: known.lines.filter(entry => entry.road === name),
  });

  const road = address.readings.find(reading =>
    exists(named(reading.road)),
  )?.road;
  const street = address.readings
    .filter(reading => reading.road === road)
    .map(({ areas }) => streetIn(areas, named(road)))
    .find(found => found && exists(found));
  if (!street) {
    return null;
  }
  return placeNumber(address.number, {
    ...street,
    parentLines: named(parentOf(road)).lines,
  });
}

/** Where an address is, as {lat, lng, exact}, or null if that is not known for sure. */
export const geocode = async (addressBook, text) =>
  (await placeOnRoad(addressBook, text)) ?? placeOfLot(addressBook, text);
