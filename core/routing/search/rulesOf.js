/** Later than any day. Unlike Infinity, it keeps the searches' arithmetic in integers. */
const NEVER = 500_000_000;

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
  return {
    seconds,
    stops,
    vans,
    serviceSeconds,
    maxStopsPerVan,
    fairShare,
    finishWeight,
    opens: [0, ...stops.map(stop => windows[stop]?.[0] ?? 0)],
    closes: [
      shiftSeconds,
      ...stops.map(stop => Math.min(windows[stop]?.[1] ?? NEVER, NEVER)),
    ],
    usualVans: places.map(place => usualVans[place] ?? null),
  };
}
