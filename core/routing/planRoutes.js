import { MAX_STOPS } from './limits.js';
import {
  reachableStops,
  searchProblem,
  secondsSaved,
  whyUnreachable,
} from './searchProblem.js';
import { hoursOf, timetable } from './timetable.js';

const SHIFT_SECONDS = 12 * 60 * 60;

/** An even split, and up to a tenth more where that saves driving. */
function fairShareOf(stopCount, vanCount) {
  const even = stopCount / vanCount;
  return Math.max(Math.ceil(even), Math.floor(even * 1.1));
}

function fleetOf({ drivers, shareEvenly }, stops) {
  const vanOf = new Map(drivers.map(({ id }, van) => [id, van]));
  return {
    vans: drivers.length,
    maxStopsPerVan: MAX_STOPS,
    shiftSeconds: SHIFT_SECONDS,
    fairShare: shareEvenly
      ? fairShareOf(stops.length, drivers.length)
      : MAX_STOPS,
    usualVans: [null, ...stops.map(stop => vanOf.get(stop.usualDriverId))],
  };
}

function whyLeftOut(stop, routes, { departAt }) {
  if (routes.every(route => route.stops.length === MAX_STOPS)) {
    return 'vansFull';
  }
  const [, closes] = hoursOf(stop, departAt);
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
      savedSeconds: secondsSaved(problem, places),
    });
  }
  return {
    routes,
    unplaced: unplacedOf(request, reachable, routes),
    approximate: router.approximate,
  };
}
