import { Trip } from './Trip.js';

const MAX_TRIPS = 3;
const MAX_STRING = 10;

/** The trip without a string of stops around `stop`, which are added to `removed`. */
function cutString(trip, stop, removed, random) {
  const { size } = trip;
  const length = 1 + random.below(Math.min(size, MAX_STRING));
  // Half of the strings leave a run of stops in their middle where it is.
  const spared = random.fraction() < 0.5 ? random.below(size - length + 1) : 0;
  const span = length + spared;
  const wanted = trip.path.indexOf(stop) - random.below(span);
  const first = Math.max(1, Math.min(wanted, size + 1 - span));
  const headLength = random.below(length + 1);

  const path = trip.path.slice();
  removed.push(...path.splice(first, headLength));
  removed.push(...path.splice(first + spared, length - headLength));
  return new Trip(trip.rules, trip.van, path);
}

/**
 * Takes a string of stops out of each of the few trips that pass nearest to a
 * random stop, which leaves room in all of them in the same part of town.
 */
export function ruin(given, seconds, random) {
  const fromCentre = seconds[1 + random.below(seconds.length - 1)];
  const nearer = (a, b) => (fromCentre[b] < fromCentre[a] ? b : a);
  const nearest = given
    .filter(trip => trip.size > 0)
    .map(trip => ({ trip, stop: trip.stops.reduce(nearer) }))
    .sort((a, b) => fromCentre[a.stop] - fromCentre[b.stop] || a.stop - b.stop)
    .slice(0, 1 + random.below(MAX_TRIPS));

  const trips = given.slice();
  const removed = [];
  for (const { trip, stop } of nearest) {
    trips[trip.van] = cutString(trip, stop, removed, random);
  }
  return { trips, removed };
}
