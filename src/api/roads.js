import { Problem } from '@dalguji/core/Problem.js';
import { planRoutes } from '@dalguji/core/routing/planRoutes.js';
import { planRequest, routeRequest } from '@dalguji/core/routing/requests.js';
import { routeStops } from '@dalguji/core/routing/routeStops.js';
import { straightLines } from '@dalguji/core/routing/straightLines.js';
import { validate } from '@dalguji/core/validate.js';

// The largest plan across a large city takes longer than other calls may.
const PLAN_TIMEOUT_MS = 60_000;

/** The server's answer or, if it is out of reach or has no roads for this, the estimate. */
async function byRoadOr(estimate, call) {
  try {
    return (await call).data;
  } catch (error) {
    if (!(error instanceof Problem)) {
      throw error;
    }
    const startOffMap = error.code === 'map.startOffMap';
    return { ...(await estimate()), startOffMap };
  }
}

/** One van's stops in order, with their times: by road, or else by straight lines. */
export async function optimiseRoute(api, asked) {
  const request = validate(routeRequest, asked);
  return byRoadOr(
    () => routeStops(straightLines, request),
    api.post('/route', request),
  );
}

/** A day's stops shared among drivers: by road, or else by straight lines. */
export async function planDay(api, asked) {
  const request = validate(planRequest, asked);
  return byRoadOr(
    () => planRoutes(straightLines, request),
    api.post('/plan', request, { timeout: PLAN_TIMEOUT_MS }),
  );
}

/** About how long planning takes, for a progress bar. */
export const planSeconds = stopCount => 0.5 + stopCount * 0.035;

/** Where an address is, as {lat, lng, exact}, or null if the server does not know. */
export async function geocode(api, address) {
  const { data } = await api.post('/geocode', { address });
  return data;
}

/** The same for up to MAX_ADDRESSES at once. */
export async function geocodeAll(api, addresses) {
  const { data } = await api.post('/geocode/batch', { addresses });
  return data.places;
}

/** The middle of the neighbourhood that an address names, as {name, lat, lng}, or null. */
export async function findNeighbourhood(api, address) {
  const { data } = await api.post('/geocode/neighbourhood', { address });
  return data;
}
