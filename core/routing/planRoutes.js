import { MAX_STOPS } from './limits.js';
import {
  reachableStops,
  searchProblem,
  whyUnreachable,
} from './searchProblem.js';
import { hoursOf, timetable } from './timetable.js';

const SHIFT_SECONDS = 12 * 60 * 60;

/** An even split, and up to a tenth more where that saves driving. */
function fairShareOf(stopCount, vanCount) {
  const even = stopCount / vanCount;
  return Math.max(Math.ceil(even), Math.floor(even * 1.1));
}

function fleetOf({ drivers }, stops) {
  const vanOf = new Map(drivers.map(({ id }, van) => [id, van]));
  return {
    vans: drivers.length,
    maxStopsPerVan: MAX_STOPS,
    shiftSeconds: SHIFT_SECONDS,
    fairShare: fairShareOf(stops.length, drivers.length),
    usualVans: [null, ...stops.map(stop => vanOf.get(stop.usualDriverId))],
  };
}

function whyLeftOut(stop, routes, { departAt }) {
  const [, closes] = hoursOf(stop, departAt);
  const areAllFull = routes.every(route => route.stops.length === MAX_STOPS);
  // Another van is no help to a client that has closed before any leaves.
  if (areAllFull && closes > 0) {
    return 'vansFull';
  }
  return closes < SHIFT_SECONDS ? 'hoursMissed' : 'dayTooLong';
}

function unplacedOf(request, reachable, routes) {
  const placed = new Set(
    routes.flatMap(({ stops }) => stops.map(({ id }) => id)),
  );
  return request.stops
    .filter(stop => !placed.has(stop.id))
    .map(stop => {
      const why = reachable.includes(stop)
        ? whyLeftOut(stop, routes, request)
        : whyUnreachable(stop);
      return { id: stop.id, reason: `map.${why}` };
    });
}

/** Answers a planRequest with a route for each driver, on a router as in routeStops. */
export async function planRoutes(router, request) {
  const reachable = await reachableStops(router, request);
  const problem = await searchProblem(router, request, reachable);
  const shared = await router.shareStops({
    ...problem,
    ...fleetOf(request, reachable),
  });

  const routes = [];
  for (const [van, places] of shared.routes.entries()) {
    const stops = places.map(place => reachable[place - 1]);
    routes.push({
      driverId: request.drivers[van].id,
      ...(await timetable(router, request, stops)),
    });
  }
  return {
    routes,
    unplaced: unplacedOf(request, reachable, routes),
    approximate: router.approximate,
  };
}
