import { existsSync } from 'node:fs';
import { OSM } from '../addresses/sources.js';
import { readJsonLines } from './jsonLines.js';
import { regionPaths } from './regionPaths.js';

/** Replaces the address book's OpenStreetMap entries with a built region's. */
export function loadAddresses(addressBook, regionDir) {
  const paths = regionPaths(regionDir);
  return addressBook.replace(OSM, {
    buildings: readJsonLines(paths.buildings),
    lines: readJsonLines(paths.lines),
    // A region built by 1.0.0 has none.
    spots: existsSync(paths.spots) ? readJsonLines(paths.spots) : [],
  });
}
