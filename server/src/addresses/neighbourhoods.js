// Lots are numbered in no order on the ground, so one that the address book lacks is
// never estimated. Its neighbourhood (동, 가, 읍, 면 or 리) only says where to look.
import { metersBetween } from '@dalguji/core/routing/metersBetween.js';
import { liesIn } from './areas.js';
import { isOnePiece, rulesOutNamesakes } from './namesakes.js';
import { parseLotAddress } from './parseLotAddress.js';

// A road-name address gives its neighbourhood in brackets: 헌릉로571길 7, 1층 (세곡동).
const ROAD_UP_TO_BRACKET = /\S+[로길][\s,]*(?:지하)?\s*\d.*\(/;

/** 역삼1동 is a part of 역삼동, which more maps know. */
const undivided = reading => ({
  ...reading,
  name: reading.name.replace(/\d+동$/, '동'),
});

/** The readings, each with the known `spots` of its neighbourhood. */
async function withSpots(addressBook, readings) {
  const known = await addressBook.spotsIn(readings.map(({ name }) => name));
  return readings.map(reading => ({
    ...reading,
    spots: known.filter(
      spot =>
        spot.neighbourhood === reading.name &&
        liesIn(spot.areas, reading.areas),
    ),
  }));
}

/** The building on a lot, as {lat, lng, exact}, or null if it is not known. */
export async function placeOfLot(addressBook, text) {
  const readings = parseLotAddress(text).filter(({ lot }) => lot);
  for (const { areas, lot, spots } of await withSpots(addressBook, readings)) {
    const building = spots.find(spot => spot.lot === lot);
    if (building && rulesOutNamesakes(areas, spots)) {
      return { lat: building.lat, lng: building.lng, exact: true };
    }
  }
  return null;
}

function isOneNeighbourhood({ areas, name, spots }) {
  // Villages repeat even within a county.
  const isSettled = !name.endsWith('리') && rulesOutNamesakes(areas, spots);
  return spots.length > 0 && (isSettled || isOnePiece(spots));
}

/** The spot nearest the median, which a few misplaced ones do not move. */
function middleOf(spots) {
  const median = axis =>
    spots.map(spot => spot[axis]).sort((a, b) => a - b)[
      Math.floor(spots.length / 2)
    ];
  const centre = { lat: median('lat'), lng: median('lng') };
  return spots.reduce((best, spot) =>
    metersBetween(spot, centre) < metersBetween(best, centre) ? spot : best,
  );
}

/** The middle of the neighbourhood that an address names, as {name, lat, lng}, or null. */
export async function neighbourhoodOf(addressBook, text) {
  const readings = [text, text.replace(ROAD_UP_TO_BRACKET, '')]
    .flatMap(parseLotAddress)
    .flatMap(reading => [reading, undivided(reading)]);
  const found = (await withSpots(addressBook, readings)).find(
    isOneNeighbourhood,
  );
  if (!found) {
    return null;
  }
  const { lat, lng } = middleOf(found.spots);
  return { name: found.name, lat, lng };
}
