import { seededRandom } from '../seededRandom.js';
import { improvePlan } from './improvePlan.js';
import { recreate } from './recreate.js';
import { rulesOf } from './rulesOf.js';
import { Trip } from './Trip.js';

const ROUNDS_PER_STOP = 220;

/**
 * Shares a problem's stops (see rulesOf) among its vans with the least driving.
 * Gives each van's stops in order, and those that fit nowhere.
 */
export function shareStops(problem, { seed = 1, effort = 1 } = {}) {
  const rules = rulesOf(problem);
  const random = seededRandom(seed);
  const empty = Array.from({ length: rules.vans }, (_, van) =>
    Trip.through(rules, van, []),
  );
  const start = recreate(rules, empty, rules.stops, random);
  const rounds = ROUNDS_PER_STOP * rules.stops.length * effort;
  const { trips, unplaced } = improvePlan(rules, start, { rounds, random });
  return { routes: trips.map(trip => trip.stops), unplaced };
}
