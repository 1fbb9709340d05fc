import { atLevel, liesIn } from './areas.js';

// About a kilometre. Pieces of one street lie in cells that touch.
const CELL_DEGREES = 0.01;
const AROUND = [-1, 0, 1].flatMap(x => [-1, 0, 1].map(y => [x, y]));

function isOnePiece({ buildings, lines }) {
  const cells = [
    ...buildings.map(({ lng, lat }) => [lng, lat]),
    ...lines.flatMap(({ points }) => points),
  ].map(point => point.map(degrees => Math.floor(degrees / CELL_DEGREES)));

  const unreached = new Set(cells.map(String));
  const frontier = cells.slice(0, 1);
  for (const [x, y] of frontier) {
    const touching = AROUND.map(([east, north]) => [x + east, y + north]);
    frontier.push(...touching.filter(cell => unreached.delete(String(cell))));
  }
  return unreached.size === 0;
}

/** A road's name is unique within a district, or within a city that has none. */
function namesOneRoad(typed, { buildings, lines }) {
  const has = (areas, level) => atLevel(areas, level).length > 0;
  const hasDistricts = [...buildings, ...lines].some(({ areas }) =>
    has(areas, 'district'),
  );
  return has(typed, 'city') && (has(typed, 'district') || !hasDistricts);
}

/**
 * Of all that bears one road name, the street in the typed areas.
 * Null if they leave more than one street to choose from.
 */
export function streetIn(typed, road) {
  const isInArea = ({ areas }) => liesIn(areas, typed);
  const street = {
    buildings: road.buildings.filter(isInArea),
    lines: road.lines.filter(isInArea),
  };
  return namesOneRoad(typed, street) || isOnePiece(street) ? street : null;
}
