import {
  reachableStops,
  searchProblem,
  secondsSaved,
  whyUnreachable,
} from './searchProblem.js';
import { timetable } from './timetable.js';

const flagged = stop => ({
  id: stop.id,
  eta: null,
  warning: whyUnreachable(stop),
});

async function inGivenOrder(router, request, reachable) {
  const route = await timetable(router, request, reachable);
  const stops = request.stops.map(
    stop => route.stops.find(({ id }) => id === stop.id) ?? flagged(stop),
  );
  return { ...route, stops, savedSeconds: 0 };
}

async function inBestOrder(router, request, reachable) {
  const problem = await searchProblem(router, request, reachable);
  const places = await router.orderStops(problem);
  const ordered = places.map(place => reachable[place - 1]);
  const route = await timetable(router, request, ordered);
  const others = request.stops.filter(stop => !reachable.includes(stop));
  return {
    ...route,
    stops: [...route.stops, ...others.map(flagged)],
    savedSeconds: secondsSaved(problem, places),
  };
}

/**
 * Answers a routeRequest. The router is the server's roads or the phone's straight
 * lines, and each of its functions may return a promise:
 *
 * - `covers(points)`: for each point, whether a van can get there from the first
 * - `matrix(points)`: whole seconds from each point to each
 * - `drive(points)`: {legs: [{seconds, meters}], shape} through the points in turn
 * - `orderStops(problem)` and `shareStops(problem)`: the searches
 */
export async function routeStops(router, request) {
  const reachable = await reachableStops(router, request);
  return request.keepOrder || reachable.length === 0
    ? inGivenOrder(router, request, reachable)
    : inBestOrder(router, request, reachable);
}
