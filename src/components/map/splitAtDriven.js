import { metersBetween } from '@dalguji/core/routing/metersBetween.js';

// A stop further than this from a leg's end was not what the leg drove to.
const KERB_METERS = 500;

const isFinished = ({ state }) => state === 'done' || state === 'failed';
const isSame = (a, b) => a.lat === b.lat && a.lng === b.lng;

/**
 * Cuts a road line into the part up to the last stop finished in turn, and the
 * rest. A line repeats the point at which one leg ends and the next begins.
 */
export function splitAtDriven(points, stops) {
  const nearestStop = point =>
    stops.reduce((best, stop) =>
      metersBetween(point, stop) < metersBetween(point, best) ? stop : best,
    );

  let cut = 0;
  for (let index = 1; index < points.length && stops.length > 0; index += 1) {
    if (isSame(points[index - 1], points[index])) {
      const stop = nearestStop(points[index]);
      if (
        !isFinished(stop) ||
        metersBetween(points[index], stop) > KERB_METERS
      ) {
        break;
      }
      cut = index;
    }
  }
  if (stops.length > 0 && stops.every(isFinished)) {
    cut = points.length - 1;
  }
  return { driven: points.slice(0, cut + 1), ahead: points.slice(cut) };
}
