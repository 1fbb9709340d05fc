import { seededRandom } from '@dalguji/core/routing/seededRandom.js';
import { districtAt, isBuildable } from './plan.js';
import { LEFT, numberAt, pointOn, RIGHT, streets } from './streets.js';

// In cells: where the plots lie along each cell, and how far from the street.
const PLOTS = [0.2, 0.5, 0.8];
const MIDDLE_PLOT = [0.5];
const SETBACK = 0.2;

const random = seededRandom(11);

function buildingAt(street, along, side) {
  const halfWidth = 0.08 + 0.04 * random.fraction();
  const halfDepth = 0.06 + 0.04 * random.fraction();
  const corner = (forward, outward) =>
    pointOn(
      street,
      along + forward * halfWidth,
      side * SETBACK + outward * halfDepth,
    );
  const centre = corner(0, 0);
  return {
    district: districtAt(centre),
    road: street.name,
    number: numberAt(along, side),
    centre,
    outline: [corner(-1, -1), corner(1, -1), corner(1, 1), corner(-1, 1)],
  };
}

function buildingsOn(street) {
  // Corner plots face the eastward street.
  const plots = street.heading.x === 1 ? PLOTS : MIDDLE_PLOT;
  return Array.from({ length: street.length }, (_, cell) => cell)
    .flatMap(cell => plots.map(plot => cell + plot))
    .flatMap(along =>
      [LEFT, RIGHT].map(side => buildingAt(street, along, side)),
    )
    .filter(({ centre }) => isBuildable(centre));
}

export const buildings = streets.flatMap(buildingsOn);
