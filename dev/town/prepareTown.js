import { existsSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { lock } from 'proper-lockfile';
import { buildRegion } from '../../server/src/region/buildRegion.js';
import { loadAddresses } from '../../server/src/region/loadAddresses.js';
import { writeOsm } from '../../server/src/region/osm/writeOsm.js';
import { regionPaths } from '../../server/src/region/regionPaths.js';
import { writeMapPage } from '../../server/src/region/writeMapPage.js';
import { townElements } from './townElements.js';

// Test processes that start together wait for the one that is building.
const PATIENTLY = { retries: 1200, minTimeout: 100, maxTimeout: 100 };

async function buildTown(regionDir, onProgress) {
  const file = path.join(regionDir, 'garam.osm.pbf');
  await writeOsm(file, [townElements()]);
  await buildRegion({ file, regionDir, onProgress });
  await rm(file);
}

/** Builds the made-up town in `regionDir` unless a region is there already. */
export async function ensureRegion(regionDir, onProgress) {
  const paths = regionPaths(regionDir);
  await mkdir(paths.root, { recursive: true });
  const release = await lock(paths.summary, {
    realpath: false,
    stale: 60_000,
    retries: PATIENTLY,
  });
  try {
    if (!existsSync(paths.summary)) {
      await buildTown(paths.root, onProgress);
    }
  } finally {
    await release();
  }
}

/** Gives development a region with the current map page, and its addresses. */
export async function prepareTown({ regionDir, addressBook, onProgress } = {}) {
  await ensureRegion(regionDir, onProgress);
  await writeMapPage(regionPaths(regionDir).map);
  if (addressBook) {
    await loadAddresses(addressBook, regionDir);
  }
}
