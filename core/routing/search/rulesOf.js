/** Later than any day. Unlike Infinity, it keeps the searches' arithmetic in integers. */
const NEVER = 500_000_000;

// What the search would rather drive, in seconds, than break each wish. A client
// keeps its usual driver even if that gives him more than his share.
const OTHER_VAN_COST = 20_000;
const OVER_SHARE_COST = 3_000;

/** The least that sending out one more van costs. However far the start, it breaks no wish. */
function outingCostOf(seconds, stops, finishWeight) {
  const thereAndBack = stops.map(stop => seconds[0][stop] + seconds[stop][0]);
  return Math.ceil((1 + finishWeight) * Math.min(NEVER, ...thereAndBack));
}

/**
 * A problem with its defaults filled in, in the form that the searches read.
 * Times are seconds after departure. Place 0 is where every van starts and ends.
 *
 * - `seconds[from][to]`: driving time
 * - `windows[place]`: [opens, closes], between which unloading must begin, or null
 * - `usualVans[place]`: the van that should serve it, or null
 * - `fairShare`: a van takes more stops than this only for a good reason
 * - `finishWeight`: what a second of a van's day costs beside a second of driving;
 *   at 0, waiting at a closed door is free
 */
export function rulesOf({
  seconds,
  windows = [],
  usualVans = [],
  vans = 1,
  serviceSeconds = 0,
  shiftSeconds = NEVER,
  maxStopsPerVan = seconds.length,
  fairShare = seconds.length,
  finishWeight = 0,
}) {
  const places = seconds.map((_, place) => place);
  const stops = places.slice(1);
  const outingCost = outingCostOf(seconds, stops, finishWeight);
  return {
    seconds,
    stops,
    vans,
    serviceSeconds,
    maxStopsPerVan,
    fairShare,
    finishWeight,
    otherVanCost: OTHER_VAN_COST + outingCost,
    overShareCost: OVER_SHARE_COST + outingCost,
    opens: [0, ...stops.map(stop => windows[stop]?.[0] ?? 0)],
    closes: [
      shiftSeconds,
      ...stops.map(stop => Math.min(windows[stop]?.[1] ?? NEVER, NEVER)),
    ],
    usualVans: places.map(place => usualVans[place] ?? null),
  };
}
