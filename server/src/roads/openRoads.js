import { existsSync } from 'node:fs';
import { planRoutes } from '@dalguji/core/routing/planRoutes.js';
import { routeStops } from '@dalguji/core/routing/routeStops.js';
import pLimit from 'p-limit';
import { geocode } from '../addresses/geocode.js';
import { neighbourhoodOf } from '../addresses/neighbourhoods.js';
import { HttpProblem } from '../http/HttpProblem.js';
import { regionPaths } from '../region/regionPaths.js';
import { loadValhalla } from './loadValhalla.js';
import { openRouter } from './openRouter.js';

const WHY_OFF = {
  noEngine: 'Road routing is off: Valhalla does not run on this machine.',
  noRegion: 'Road routing is off: build a region with `npm run region`.',
};

/** Runs `atOnce` jobs at a time, and turns away those that would wait too long. */
function queue({ atOnce, waiting }) {
  const limit = pLimit(atOnce);
  return async job => {
    if (limit.activeCount + limit.pendingCount >= atOnce + waiting) {
      throw new HttpProblem(503, 'map.busy');
    }
    return limit(job);
  };
}

function routingOn(router) {
  const routes = queue({ atOnce: 2, waiting: 30 });
  const plans = queue({ atOnce: 1, waiting: 4 });
  return {
    status: 'on',
    route: request => routes(() => routeStops(router, request)),
    plan: request => plans(() => planRoutes(router, request)),
    close: router.close,
  };
}

function routingOff(status, logger) {
  logger.warn(WHY_OFF[status]);
  async function refuse() {
    throw new HttpProblem(503, 'map.routingOff');
  }
  return { status, route: refuse, plan: refuse, close: async () => {} };
}

async function openRouting(graphDir, valhalla, logger) {
  if (!valhalla) {
    return routingOff('noEngine', logger);
  }
  return existsSync(graphDir)
    ? routingOn(await openRouter(valhalla, graphDir))
    : routingOff('noRegion', logger);
}

/**
 * Routing and geocoding for the region in `regionDir`. Without Valhalla or a region
 * the server works on, and phones order their stops by straight lines.
 */
export async function openRoads({
  regionDir,
  addressBook,
  logger,
  loadEngine = loadValhalla,
}) {
  const { graph } = regionPaths(regionDir);
  return {
    ...(await openRouting(graph, await loadEngine(), logger)),
    geocode: address => geocode(addressBook, address),
    neighbourhoodOf: address => neighbourhoodOf(addressBook, address),
  };
}
