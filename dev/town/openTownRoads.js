import { createLogger } from '../../server/src/logger.js';
import { loadAddresses } from '../../server/src/region/loadAddresses.js';
import { openRoads } from '../../server/src/roads/openRoads.js';
import { inCache } from '../paths.js';
import { sourceHash } from '../sourceHash.js';
import { createMemoryAddressBook } from './memoryAddressBook.js';
import { ensureRegion } from './prepareTown.js';

const MADE_FROM = ['dev/town', 'server/src/region'];

/** The folder of a town kept apart from the developer's region, which may be real. */
export async function cachedTown() {
  const regionDir = inCache('town', sourceHash(MADE_FROM));
  await ensureRegion(regionDir);
  return regionDir;
}

/** The server's `roads` for the made-up town, with no database. */
export async function openTownRoads({ logger = createLogger('silent') } = {}) {
  const regionDir = await cachedTown();
  const addressBook = createMemoryAddressBook();
  await loadAddresses(addressBook, regionDir);
  return {
    ...(await openRoads({ regionDir, addressBook, logger })),
    regionDir,
  };
}
