import path from 'node:path';
import { fileURLToPath } from 'node:url';

const defaultRegionDir = () =>
  process.env.REGION_DIR ||
  fileURLToPath(new URL('../../../region', import.meta.url));

/** Where each part of a built region is. */
export function regionPaths(regionDir = defaultRegionDir()) {
  const inside = name => path.resolve(regionDir, name);
  return {
    root: path.resolve(regionDir),
    summary: inside('region.json'),
    graph: inside('graph'),
    map: inside('map'),
    buildings: inside('buildings.ndjson'),
    lines: inside('lines.ndjson'),
    spots: inside('spots.ndjson'),
  };
}
