const keyAt = ({ properties: { name, kind, minZoom } }, point) =>
  String([name, kind, minZoom, point]);

const pointsOf = road => road.geometry.coordinates;
const startOf = road => keyAt(road, pointsOf(road)[0]);
const endOf = road => keyAt(road, pointsOf(road).at(-1));

const isNamedRoad = ({ properties }) =>
  properties.layer === 'roads' && properties.name;

/** Mappers cut a road into pieces too short to hold its name. This joins them again. */
export function joinRoads(features) {
  const pieces = features.filter(isNamedRoad);
  const byStart = new Map(pieces.map(piece => [startOf(piece), piece]));
  const ends = new Set(pieces.map(endOf));
  const firstPieces = pieces.filter(piece => !ends.has(startOf(piece)));

  const roads = [];
  const unused = new Set([...firstPieces, ...pieces]);
  for (const first of unused) {
    const coordinates = [pointsOf(first)[0]];
    for (
      let piece = first;
      unused.delete(piece);
      piece = byStart.get(endOf(piece))
    ) {
      coordinates.push(...pointsOf(piece).slice(1));
    }
    roads.push({ ...first, geometry: { type: 'LineString', coordinates } });
  }
  return [...features.filter(feature => !isNamedRoad(feature)), ...roads];
}
