// One van's order of stops. The shortest order wins if it meets every client's
// hours without waiting. Otherwise as many stops as possible are served in their
// hours, and the others as soon after closing as that allows.
import { seededRandom } from '../seededRandom.js';
import { drivingSeconds } from './drivingSeconds.js';
import { improvePlan } from './improvePlan.js';
import { recreate } from './recreate.js';
import { rulesOf } from './rulesOf.js';
import { shortestOrder } from './shortestOrder.js';
import { Trip } from './Trip.js';

const ROUNDS_PER_STOP = 200;
const GRACE_SECONDS = [5 * 60, 20 * 60, 60 * 60, Infinity];

function suitsEveryone(rules, stops) {
  const trip = Trip.through(rules, 0, stops);
  const work =
    drivingSeconds(rules.seconds, stops) + stops.length * rules.serviceSeconds;
  return trip.isOnTime && trip.finish === work;
}

/** Adds a stop that cannot be on time, moving its closing by the least grace. */
function withLateStop({ rules, stops }, stop) {
  const withGrace = grace => {
    const closes = rules.closes.slice();
    closes[stop] += grace;
    return Trip.through({ ...rules, closes }, 0, stops);
  };
  const trip = GRACE_SECONDS.map(withGrace).find(one => one.cheapestGap(stop));
  return trip.withStop(stop, trip.cheapestGap(stop).index);
}

/** Every stop of a one-van problem (see rulesOf), in the order to drive them. */
export function orderStops(problem, { seed = 1, effort = 1 } = {}) {
  const { seconds, windows, serviceSeconds, finishWeight } = problem;
  const rules = rulesOf({ seconds, windows, serviceSeconds, finishWeight });
  const shortest = shortestOrder(seconds, { seed, effort });
  if (suitsEveryone(rules, shortest)) {
    return shortest;
  }

  const random = seededRandom(seed);
  const search = { rounds: ROUNDS_PER_STOP * shortest.length * effort, random };
  const start = recreate(rules, [Trip.through(rules, 0, [])], shortest, random);
  const onTime = improvePlan(rules, start, search);
  const whole = onTime.unplaced.reduce(withLateStop, onTime.trips[0]);
  const plan = improvePlan(
    whole.rules,
    { trips: [whole], unplaced: [] },
    search,
  );
  return plan.trips[0].stops;
}
