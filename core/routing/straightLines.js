import { metersBetween } from './metersBetween.js';
import { orderStops } from './search/orderStops.js';
import { shareStops } from './search/shareStops.js';

// Streets are about a third longer than the straight line, driven at 25 km/h.
const DETOUR = 1.35;
const METERS_PER_SECOND = 25 / 3.6;

// A phone runs JavaScript without a JIT, on the thread that answers taps.
const ORDER_EFFORT = 0.15;
const SHARE_EFFORT = 0.04;

/** An estimate of the drive between two points, for want of roads. */
export function straightLeg(from, to) {
  const meters = Math.round(metersBetween(from, to) * DETOUR);
  return { meters, seconds: Math.round(meters / METERS_PER_SECOND) };
}

/** The router (see routeStops) that needs neither a map nor a server. */
export const straightLines = {
  approximate: true,
  covers: points => points.map(() => true),
  matrix: points =>
    points.map(from => points.map(to => straightLeg(from, to).seconds)),
  drive: points => ({
    legs: points.slice(1).map((to, index) => straightLeg(points[index], to)),
    shape: null,
  }),
  orderStops: problem => orderStops(problem, { effort: ORDER_EFFORT }),
  shareStops: problem => shareStops(problem, { effort: SHARE_EFFORT }),
};
