import CheapRuler from 'cheap-ruler';

const rulerAt = lat => new CheapRuler(lat, 'meters');

/** The nearest point on any of the lines, as {lat, lng, meters away}, or null if none. */
export function nearestOn(lines, { lat, lng }) {
  const ruler = rulerAt(lat);
  let nearest = null;
  for (const { points } of lines) {
    const { point } = ruler.pointOnLine(points, [lng, lat]);
    const meters = ruler.distance(point, [lng, lat]);
    if (!nearest || meters < nearest.meters) {
      nearest = { lng: point[0], lat: point[1], meters };
    }
  }
  return nearest;
}

/** Points along the lines, at most `step` metres apart. */
export const spotsAlong = (lines, step) =>
  lines.flatMap(({ points }) => {
    const ruler = rulerAt(points[0][1]);
    const count = 1 + Math.ceil(ruler.lineDistance(points) / step);
    return Array.from({ length: count }, (_, index) => {
      const [lng, lat] = ruler.along(points, index * step);
      return { lat, lng };
    });
  });

export const endsOf = lines =>
  lines
    .flatMap(({ points }) => [points[0], points.at(-1)])
    .map(([lng, lat]) => ({ lat, lng }));
