const MAX_TRIPS = 3;
const MAX_STRING = 10;

/** Splits a trip's stops into a string of them around `stop`, and the rest. */
function cutString(stops, stop, random) {
  const length = 1 + random.below(Math.min(stops.length, MAX_STRING));
  // Half of the strings leave a run of stops in their middle where it is.
  const spared =
    random.fraction() < 0.5 ? random.below(stops.length - length + 1) : 0;
  const span = length + spared;
  const wanted = stops.indexOf(stop) - random.below(span);
  const first = Math.max(0, Math.min(wanted, stops.length - span));
  const headLength = random.below(length + 1);

  const kept = stops.slice();
  const head = kept.splice(first, headLength);
  const tail = kept.splice(first + spared, length - headLength);
  return { kept, cut: head.concat(tail) };
}

/**
 * Takes a string of stops out of each of the few trips that pass nearest to a
 * random stop, which leaves room in all of them in the same part of town.
 */
export function ruin(trips, neighbours, random) {
  const centre = 1 + random.below(neighbours.length - 1);
  const nearby = [centre].concat(neighbours[centre]);
  const result = { trips: trips.slice(), removed: [] };
  const whole = trips.filter(trip => trip.size > 0);
  const toLeave = Math.max(0, whole.length - 1 - random.below(MAX_TRIPS));

  for (let index = 0; whole.length > toLeave; index += 1) {
    const stop = nearby[index];
    const found = whole.findIndex(({ path }) => path.includes(stop));
    if (stop !== 0 && found >= 0) {
      const [trip] = whole.splice(found, 1);
      const { kept, cut } = cutString(trip.stops, stop, random);
      result.trips[trip.van] = trip.through(kept);
      result.removed.push(...cut);
    }
  }
  return result;
}
