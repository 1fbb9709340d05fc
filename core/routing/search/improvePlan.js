// Ruin and recreate, after Christiaens and Vanden Berghe's string removals.
//
// Each round takes a few strings of neighbouring stops out of the plan and puts
// them back where they cost least. A worse plan is sometimes kept, ever less
// often as the search cools, so that it does not settle for the first good one.
import { nearestFirst } from './nearestFirst.js';
import { recreate } from './recreate.js';
import { ruin } from './ruin.js';

// More than any detour, so a stop is left out only when it fits nowhere.
const UNPLACED_COST = 1_000_000;

// How much worse a plan may typically be and still be kept, in short legs.
const FIRST_HEAT = 2;
const LAST_HEAT = 0.05;

// Road times can break the triangle rule, so taking a stop out can make a van late.
const costOf = ({ trips, unplaced }) =>
  trips.reduce(
    (sum, trip) => sum + (trip.isOnTime ? trip.cost : Infinity),
    UNPLACED_COST * unplaced.length,
  );

/** The mean drive to a close neighbour, which scales the heat to the town. */
function shortLeg(seconds) {
  const neighbours = nearestFirst(seconds);
  const rank = Math.min(2, seconds.length - 2);
  const legs = seconds.map((row, from) => row[neighbours[from][rank]]);
  return legs.reduce((sum, leg) => sum + leg) / legs.length;
}

/** The best plan, {trips, unplaced}, met in `rounds` rounds that begin at `start`. */
export function improvePlan(rules, start, { rounds, random }) {
  const cooling = (LAST_HEAT / FIRST_HEAT) ** (1 / rounds);
  let heat = FIRST_HEAT * shortLeg(rules.seconds);
  let current = { plan: start, cost: costOf(start) };
  let best = current;

  for (let round = 0; round < rounds; round += 1) {
    const { trips, removed } = ruin(current.plan.trips, rules.seconds, random);
    const waiting = removed.concat(current.plan.unplaced);
    const plan = recreate(rules, trips, waiting, random);
    const cost = costOf(plan);
    if (cost < current.cost - heat * Math.log(random.fraction())) {
      current = { plan, cost };
    }
    if (current.cost < best.cost) {
      best = current;
    }
    heat *= cooling;
  }
  return best.plan;
}
