// A box is [west, south, east, north] and a point [lng, lat], as in GeoJSON.
import { RegionError } from './RegionError.js';

export const WORLD = [-180, -85, 180, 85];

export const contains = ([west, south, east, north], [lng, lat]) =>
  lng >= west && lng <= east && lat >= south && lat <= north;

export const overlaps = (a, b) =>
  a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];

export const intersection = (a, b) => [
  Math.max(a[0], b[0]),
  Math.max(a[1], b[1]),
  Math.min(a[2], b[2]),
  Math.min(a[3], b[3]),
];

/** The smallest box that holds `points` and, if given, another box. */
export function boxAround(
  points,
  box = [Infinity, Infinity, -Infinity, -Infinity],
) {
  let [west, south, east, north] = box;
  for (const [lng, lat] of points) {
    west = Math.min(west, lng);
    south = Math.min(south, lat);
    east = Math.max(east, lng);
    north = Math.max(north, lat);
  }
  return [west, south, east, north];
}

export function parseBox(text) {
  const box = text
    .trim()
    .split(/[\s,]+/)
    .map(Number);
  const [west, south, east, north] = box;
  const isOnEarth =
    contains(WORLD, [west, south]) && contains(WORLD, [east, north]);
  if (box.length !== 4 || !isOnEarth || west >= east || south >= north) {
    throw new RegionError(
      'Give --box as WEST,SOUTH,EAST,NORTH in degrees, such as 126.76,37.41,127.19,37.72.',
    );
  }
  return box;
}
