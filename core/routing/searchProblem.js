import { Problem } from '../Problem.js';
import { isLocated } from './isLocated.js';
import { drivingSeconds } from './search/drivingSeconds.js';
import { endOf, hoursOf, pointsOf, SERVICE_SECONDS } from './timetable.js';

// Finishing half an hour sooner is worth a quarter of an hour more driving.
const FINISH_WEIGHT = 0.5;

/** The stops that the router can drive to. */
export async function reachableStops(router, request) {
  const ends = pointsOf(request, []);
  const located = request.stops.filter(isLocated);
  const covered = await router.covers([...ends, ...located]);
  if (covered.slice(0, ends.length).includes(false)) {
    throw new Problem('map.startOffMap');
  }
  return located.filter((_, index) => covered[ends.length + index]);
}

/** Why a stop is not among the reachable ones. */
export const whyUnreachable = stop =>
  isLocated(stop) ? 'offMap' : 'noLocation';

/**
 * The request as the searches take it: `stops[i]` is place i + 1. They know only
 * round trips, so the way back to place 0 stands for the way to the end, and
 * takes no time if the van may finish anywhere.
 */
export async function searchProblem(router, request, stops) {
  const places = stops.length + 1;
  const matrix = await router.matrix(pointsOf(request, stops));
  const windows = stops.map(stop => hoursOf(stop, request.departAt));
  return {
    seconds: matrix
      .slice(0, places)
      .map((row, from) => [
        endOf(request) && from > 0 ? row[places] : 0,
        ...row.slice(1, places),
      ]),
    windows: [null, ...windows],
    serviceSeconds: SERVICE_SECONDS,
    finishWeight: FINISH_WEIGHT,
  };
}

/** How much less `places` drives than the same places in the order they were asked. */
export function secondsSaved({ seconds }, places) {
  const asAsked = [...places].sort((a, b) => a - b);
  return Math.max(
    0,
    drivingSeconds(seconds, asAsked) - drivingSeconds(seconds, places),
  );
}
