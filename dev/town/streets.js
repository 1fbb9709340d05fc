import { seededRandom } from '@dalguji/core/routing/seededRandom.js';
import {
  BLOCK,
  CELL_METERS,
  HEIGHT,
  isInPark,
  NORTH_BANK,
  SOUTH_BANK,
  WIDTH,
} from './plan.js';

const EAST = { x: 1, y: 0 };
const NORTH = { x: 0, y: 1 };

export const LEFT = 1;
export const RIGHT = -1;

const eastward = (name, highway, y, from = 0, to = WIDTH) => ({
  name,
  highway,
  start: { x: from, y },
  heading: EAST,
  length: to - from,
});

const northward = (name, highway, x, from = 0, to = HEIGHT) => ({
  name,
  highway,
  start: { x, y: from },
  heading: NORTH,
  length: to - from,
});

// Only the northward avenues that span the whole town bridge the river.
const avenues = [
  eastward('남부순환로', 'secondary', 0),
  eastward('들꽃로', 'tertiary', 4),
  eastward('강변남로', 'secondary', SOUTH_BANK),
  eastward('강변북로', 'secondary', NORTH_BANK),
  eastward('서문로', 'tertiary', 16, 0, 12),
  eastward('시장로', 'tertiary', 16, 12),
  eastward('가람대로', 'primary', 20),
  eastward('은행나무로', 'tertiary', 24),
  eastward('북부순환로', 'secondary', HEIGHT),
  northward('노을로', 'tertiary', 0, NORTH_BANK),
  northward('갈대로', 'tertiary', 0, 0, SOUTH_BANK),
  northward('솔빛로', 'secondary', 4),
  northward('향교로', 'tertiary', 8, NORTH_BANK),
  northward('나루로', 'tertiary', 8, 0, SOUTH_BANK),
  northward('역전로', 'tertiary', 12, NORTH_BANK),
  northward('버들로', 'tertiary', 12, 0, SOUTH_BANK),
  northward('중앙대로', 'primary', 16),
  northward('시청로', 'tertiary', 20, NORTH_BANK),
  northward('별마루로', 'tertiary', 20, 0, SOUTH_BANK),
  northward('대학로', 'tertiary', 24, NORTH_BANK),
  northward('공단로', 'tertiary', 24, 0, SOUTH_BANK),
  northward('해오름로', 'secondary', 28),
  northward('동문로', 'tertiary', WIDTH, NORTH_BANK),
  northward('과수원로', 'tertiary', WIDTH, 0, SOUTH_BANK),
];

/** The point `along` cells from a street's start and `aside` cells to its left. */
export const pointOn = ({ start, heading }, along, aside = 0) => ({
  x: start.x + heading.x * along - heading.y * aside,
  y: start.y + heading.y * along + heading.x * aside,
});

/** Korea's rule: a pair of numbers every 20 m, the odd one on the left. */
export const numberAt = (along, side) =>
  2 * Math.floor((along * CELL_METERS) / 20) + (side === LEFT ? 1 : 2);

/** How far a lane runs before it would enter a park. */
function lengthOutsideParks(lane) {
  let length = 0;
  while (length < lane.length && !isInPark(pointOn(lane, length + 0.5))) {
    length += 1;
  }
  return length;
}

const leadsIntoBlock = ({ start, heading }) =>
  heading === NORTH
    ? start.y !== HEIGHT && start.y !== SOUTH_BANK
    : start.x !== WIDTH && (start.y < SOUTH_BANK || start.y > NORTH_BANK);

/** Lanes leave an avenue northward or eastward, named after the number there. */
function lanesOff(avenue, random) {
  const side = avenue.heading === EAST ? LEFT : RIGHT;
  const lanes = [];
  for (let along = 1; along < avenue.length; along += 1) {
    const lane = {
      name: `${avenue.name}${numberAt(along, side)}길`,
      highway: 'residential',
      start: pointOn(avenue, along),
      heading: avenue.heading === EAST ? NORTH : EAST,
      length: random.fraction() < 0.25 ? BLOCK - 1 : BLOCK,
    };
    const length = lengthOutsideParks(lane);
    // A one-way lane runs from avenue to avenue, so that it traps nobody.
    const oneWay = length === BLOCK && random.fraction() < 0.2;
    if (along % BLOCK !== 0 && length > 0 && leadsIntoBlock(lane)) {
      lanes.push({ ...lane, length, oneWay });
    }
  }
  return lanes;
}

const chance = seededRandom(7);

/** Each is {name, highway, start, heading, length, oneWay}, measured in cells. */
export const streets = [
  ...avenues,
  ...avenues.flatMap(avenue => lanesOff(avenue, chance)),
];
