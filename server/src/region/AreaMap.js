import isInRing from 'point-in-polygon';
import { atLevel, LEVELS } from '../addresses/areas.js';
import { boxAround, contains } from './box.js';

// About 450 m by 550 m.
const CELL_DEGREES = 0.005;

// How many cells away a tagged address may be and still say what area this is.
const REACHES = [1, 3];

const cellOf = point =>
  point.map(degrees => Math.floor(degrees / CELL_DEGREES));

const encloses = ({ box, rings }, point) =>
  contains(box, point) &&
  rings.filter(ring => isInRing(point, ring)).length % 2 === 1;

/**
 * Tells which province, city and district a point is in, for the roads and
 * addresses that do not say so themselves. Boundaries decide where the extract has
 * them whole; elsewhere nearby addresses do. Near a border both sides are named.
 */
export class AreaMap {
  boundaries = [];
  tagged = new Map();
  answers = new Map();

  addBoundary(areas, polygons) {
    for (const rings of polygons) {
      this.boundaries.push({ areas, rings, box: boxAround(rings[0]) });
    }
  }

  addTagged(areas, point) {
    const key = String(cellOf(point));
    const seen = this.tagged.get(key) ?? new Set();
    areas.forEach(area => seen.add(area));
    this.tagged.set(key, seen);
  }

  /** The `own` areas of something at `points`, with the levels it lacks filled in. */
  complete(own, points) {
    const around = points.flatMap(point => this.areasOfCell(cellOf(point)));
    return firstAtEachLevel([own, around]);
  }

  areasOfCell(cell) {
    const key = String(cell);
    if (!this.answers.has(key)) {
      const nearby = REACHES.map(reach => this.taggedAround(cell, reach));
      this.answers.set(
        key,
        firstAtEachLevel([this.boundedAt(cell), ...nearby]),
      );
    }
    return this.answers.get(key);
  }

  boundedAt([x, y]) {
    const corners = [x, x + 1].flatMap(column =>
      [y, y + 1].map(row => [column * CELL_DEGREES, row * CELL_DEGREES]),
    );
    return this.boundaries
      .filter(boundary => corners.some(corner => encloses(boundary, corner)))
      .flatMap(({ areas }) => areas);
  }

  taggedAround([x, y], reach) {
    const areas = [];
    for (let column = x - reach; column <= x + reach; column += 1) {
      for (let row = y - reach; row <= y + reach; row += 1) {
        areas.push(...(this.tagged.get(String([column, row])) ?? []));
      }
    }
    return areas;
  }
}

/** For each level, what the first of the sources that knows it says. */
function firstAtEachLevel(sources) {
  const areas = LEVELS.flatMap(
    level =>
      sources
        .map(source => atLevel(source, level))
        .find(found => found.length > 0) ?? [],
  );
  return [...new Set(areas)];
}
