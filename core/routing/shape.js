// A route's road line travels and is stored as an encoded polyline. The point where
// one leg ends and the next begins is the only one that appears twice in a row.
import polyline from '@mapbox/polyline';

const PRECISION = 5;

const keyOf = point => point.map(degrees => degrees.toFixed(PRECISION)).join();

const withoutRepeats = line =>
  line.filter(
    (point, index) => index === 0 || keyOf(point) !== keyOf(line[index - 1]),
  );

/** Joins legs, each a list of [lat, lng], into one shape. */
export function encodeShape(legs) {
  const points = [];
  for (const leg of legs) {
    points.push(...withoutRepeats([...points.slice(-1), ...leg]));
  }
  return polyline.encode(points, PRECISION);
}

export const decodeShape = shape =>
  polyline.decode(shape, PRECISION).map(([lat, lng]) => ({ lat, lng }));
