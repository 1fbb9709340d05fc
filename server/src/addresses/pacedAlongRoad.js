import { metersBetween } from '@dalguji/core/routing/metersBetween.js';
import { byCloseness, METERS_PER_NUMBER, numbersBetween } from './numbering.js';
import { endsOf, nearestOn, spotsAlong } from './roadLine.js';

const FURTHEST_PACED = 30;
const STEP_METERS = 10;
const JUNCTION_METERS = 30;

// Two marks this far apart show which way the numbers run.
const BASELINE_METERS = 70;

// How much a distance may differ from what the numbers say: this, and a share of it.
const TOLERANCE_METERS = 30;
const TOLERANCE_SHARE = 0.1;

const SAME_SPOT_METERS = 120;

/** A lane's numbers begin where it leaves the road that it is named after. */
function startOfLane({ lines, parentLines }) {
  const [first, ...others] = endsOf(lines).filter(
    end => nearestOn(parentLines, end)?.meters < JUNCTION_METERS,
  );
  const isOnlyOne = others.every(
    end => metersBetween(end, first) < 2 * JUNCTION_METERS,
  );
  return first && isOnlyOne ? [{ ...first, main: 0, sub: 0 }] : [];
}

/** The nearest mark and one that gives the direction. From a lane's start there is only one. */
function marksFor(number, landmarks, street) {
  const [nearest, ...others] = byCloseness(
    [...landmarks, ...startOfLane(street)],
    number,
  ).map(mark => ({
    ...mark,
    ...nearestOn(street.lines, mark),
  }));
  if (!nearest || numbersBetween(nearest, number) > FURTHEST_PACED) {
    return [];
  }
  const second = others.find(
    mark =>
      mark.main !== nearest.main &&
      metersBetween(mark, nearest) > BASELINE_METERS,
  );
  return second
    ? [nearest, second]
    : [nearest].filter(({ main }) => main === 0);
}

/** How badly a spot fits the marks: under 1 is within tolerance. */
function misfitOf(spot, number, marks) {
  const misfits = marks.map(mark => {
    const meters = METERS_PER_NUMBER * Math.abs(mark.main - number.main);
    return (
      Math.abs(metersBetween(spot, mark) - meters) /
      (TOLERANCE_METERS + TOLERANCE_SHARE * meters)
    );
  });
  return Math.max(...misfits);
}

/** The one spot on the road that is as far from known places as the numbers say, or null. */
export function pacedAlongRoad(number, landmarks, street) {
  const marks = marksFor(number, landmarks, street);
  if (marks.length === 0) {
    return null;
  }
  const [best = null, ...rivals] = spotsAlong(street.lines, STEP_METERS)
    .map(spot => ({ ...spot, misfit: misfitOf(spot, number, marks) }))
    .filter(({ misfit }) => misfit < 1)
    .sort((a, b) => a.misfit - b.misfit);
  return rivals.some(rival => metersBetween(rival, best) > SAME_SPOT_METERS)
    ? null
    : best;
}
