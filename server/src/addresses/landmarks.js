// OpenStreetMap's addresses come from many hands. Drawn buildings are nearly always
// right, but shops were also imported in bulk, some of them miles from their door.
// So an entry is believed only if it fits its road and the numbers around it.
import { metersBetween } from '@dalguji/core/routing/metersBetween.js';
import { byCloseness, METERS_PER_NUMBER, numbersBetween } from './numbering.js';
import { nearestOn } from './roadLine.js';
import { isOfficial } from './sources.js';

// The middle of a large building can be this far from where its number is on the road.
const SETBACK_METERS = 120;

// However a road winds, its ends are seldom nearer than this part of its length.
const STRAIGHTNESS = 0.7;

const NUMBERS_EACH_WAY = 10;
const WITNESSES = 3;

const isSurveyed = entry => entry.surveyed;

/** Bulk imports heap shops of several numbers on one spot, which says where none of them is. */
function withoutHeaps(buildings) {
  const spotOf = ({ lat, lng }) => String([lat, lng]);
  const mainAt = new Map(buildings.map(entry => [spotOf(entry), entry.main]));
  const heaps = new Set(
    buildings
      .filter(entry => entry.main !== mainAt.get(spotOf(entry)))
      .map(spotOf),
  );
  return buildings.filter(entry => entry.surveyed || !heaps.has(spotOf(entry)));
}

/** The entries of each number, such as the shops of one building. */
function groupByNumber(buildings) {
  const groups = new Map();
  for (const building of buildings) {
    const key = String([building.underground, building.main, building.sub]);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(building);
  }
  return [...groups.values()];
}

function areAsFarAsNumbered(a, b) {
  const meters = metersBetween(a, b);
  const atLeast = STRAIGHTNESS * METERS_PER_NUMBER * Math.abs(a.main - b.main);
  const atMost = METERS_PER_NUMBER * numbersBetween(a, b);
  return (
    meters >= atLeast - SETBACK_METERS && meters <= atMost + SETBACK_METERS
  );
}

/** Distance alone cannot tell 175 from 225 when all the witnesses are near 200. */
function liesTheWrongWay(entry, [nearest, ...others]) {
  const isBeyondNearest = ({ main }) =>
    (main - nearest.main) * (nearest.main - entry.main) > 0;
  const isNearer = other =>
    metersBetween(entry, other) < metersBetween(entry, nearest);
  return (
    others.length > 0 &&
    METERS_PER_NUMBER * Math.abs(entry.main - nearest.main) > SETBACK_METERS &&
    others.every(other => isBeyondNearest(other) && isNearer(other))
  );
}

function fitsWitnesses(entry, witnesses) {
  const agreeing = witnesses.filter(other => areAsFarAsNumbered(entry, other));
  return (
    2 * agreeing.length >= witnesses.length &&
    !liesTheWrongWay(entry, witnesses)
  );
}

const isByItsRoad = (entry, lines) =>
  nearestOn(lines, entry)?.meters <=
  SETBACK_METERS + entry.sub * METERS_PER_NUMBER;

/** A station or hotel may stand far back from its road, but only behind its own stretch. */
function fitsAmongBuildings(entry, witnesses, lines) {
  const frontage = nearestOn(lines, entry);
  return frontage && !isByItsRoad(entry, lines)
    ? fitsWitnesses({ ...entry, ...frontage }, witnesses)
    : witnesses.some(other => areAsFarAsNumbered(entry, other));
}

/** The entry whose distances to `others` best match their numbers. */
function bestFitting(entries, others) {
  const misfits = entries.map(entry =>
    others.reduce((sum, other) => {
      const numbered = METERS_PER_NUMBER * Math.abs(entry.main - other.main);
      return sum + Math.abs(metersBetween(entry, other) - numbered);
    }, 0),
  );
  return entries[misfits.indexOf(Math.min(...misfits))];
}

/** The one of a number's entries to believe, if any. `places` has one for every number. */
function believed(entries, places, lines) {
  if (entries.some(isOfficial)) {
    return entries.find(isOfficial);
  }
  const others = byCloseness(places, entries[0]).filter(
    place => !entries.includes(place),
  );
  const neighbours = others.slice(0, 2 * WITNESSES);
  const surveyed = others.filter(isSurveyed).slice(0, WITNESSES);

  const fitsAsBuilding = entry =>
    entry.surveyed &&
    (surveyed.length < WITNESSES || fitsAmongBuildings(entry, surveyed, lines));
  const fitsAsShop = entry =>
    isByItsRoad(entry, lines) &&
    fitsWitnesses(entry, surveyed) &&
    fitsWitnesses(entry, neighbours);

  const fitting = entries.filter(
    entries.some(fitsAsBuilding) ? fitsAsBuilding : fitsAsShop,
  );
  return bestFitting(fitting, [...fitting, ...neighbours]);
}

/** One believable place for each of the numbers nearest to `number`, the closest first. */
export function landmarksNear(number, { buildings, lines }) {
  const groups = groupByNumber(byCloseness(withoutHeaps(buildings), number));
  const places = groups.map(
    entries => entries.find(isSurveyed) ?? bestFitting(entries, entries),
  );
  const landmarks = [
    ...groups
      .filter(([{ main }]) => main <= number.main)
      .slice(0, NUMBERS_EACH_WAY),
    ...groups
      .filter(([{ main }]) => main > number.main)
      .slice(0, NUMBERS_EACH_WAY),
  ].map(entries => believed(entries, places, lines));
  return byCloseness(landmarks.filter(Boolean), number);
}
