import { fileURLToPath } from 'node:url';
import { createLogger } from '../../server/src/logger.js';
import { openRoads } from '../../server/src/roads/openRoads.js';
import { createMemoryAddressBook } from './memoryAddressBook.js';
import { prepareTown } from './prepareTown.js';

/** Tests keep their town apart from the developer's region, which may be a real one. */
export const TEST_REGION_DIR = fileURLToPath(
  new URL('../../node_modules/.cache/dalguji-town', import.meta.url),
);

/** The server's `roads` for the made-up town, with no database. */
export async function openTownRoads({ logger = createLogger('silent') } = {}) {
  const regionDir = TEST_REGION_DIR;
  const addressBook = createMemoryAddressBook();
  await prepareTown({ regionDir, addressBook });
  return {
    ...(await openRoads({ regionDir, addressBook, logger })),
    regionDir,
  };
}
