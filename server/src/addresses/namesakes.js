// Roads and neighbourhoods in different places share names. These are the two ways
// to know that entries of one name belong to only one of them.
import { atLevel } from './areas.js';

// About a kilometre. Pieces of one place lie in cells that touch.
const CELL_DEGREES = 0.01;
const AROUND = [-1, 0, 1].flatMap(x => [-1, 0, 1].map(y => [x, y]));

export function isOnePiece(entries) {
  const cells = entries
    .flatMap(({ points, lng, lat }) => points ?? [[lng, lat]])
    .map(point => point.map(degrees => Math.floor(degrees / CELL_DEGREES)));

  const unreached = new Set(cells.map(String));
  const frontier = cells.slice(0, 1);
  for (const [x, y] of frontier) {
    const touching = AROUND.map(([east, north]) => [x + east, y + north]);
    frontier.push(...touching.filter(cell => unreached.delete(String(cell))));
  }
  return unreached.size === 0;
}

/** A name is unique within a district, or within a city that has none. */
export function rulesOutNamesakes(typed, entries) {
  const has = (areas, level) => atLevel(areas, level).length > 0;
  const hasDistricts = entries.some(({ areas }) => has(areas, 'district'));
  return has(typed, 'city') && (has(typed, 'district') || !hasDistricts);
}
