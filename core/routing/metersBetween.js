const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS = Math.PI / 180;

/** The straight-line distance between two {lat, lng}, by the haversine formula. */
export function metersBetween(from, to) {
  const north = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const east = Math.sin(((to.lng - from.lng) * RADIANS) / 2);
  const narrowing = Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS);
  const halfChord = Math.sqrt(north * north + narrowing * east * east);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, halfChord));
}
