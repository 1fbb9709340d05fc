import { createMemoryAddressBook } from '../../../dev/town/memoryAddressBook.js';
import { scratchFolder } from '../../../test/roads/scratchFolder.js';
import { building } from '../../../test/roads/streets.js';
import { openRoads } from './openRoads.js';

const inScratch = scratchFolder();

const WITHOUT_VALHALLA = { loadEngine: async () => null };

async function open(options) {
  const warnings = [];
  const addressBook = createMemoryAddressBook();
  const logger = { warn: line => warnings.push(line) };
  const roads = await openRoads({
    regionDir: inScratch(),
    addressBook,
    logger,
    ...options,
  });
  return { roads, addressBook, warnings };
}

test('with no region the server starts and says how to build one', async () => {
  const { warnings } = await open();

  expect(warnings).toEqual([expect.stringContaining('npm run region')]);
});

test('without Valhalla the server starts and says so', async () => {
  const { warnings } = await open(WITHOUT_VALHALLA);

  expect(warnings).toEqual([expect.stringContaining('Valhalla does not run')]);
});

test('a route is refused as unavailable while routing is off', async () => {
  const { roads } = await open();

  await expect(roads.route({})).rejects.toMatchObject({
    status: 503,
    code: 'map.routingOff',
  });
});

test('addresses are still found while routing is off', async () => {
  const { roads, addressBook } = await open(WITHOUT_VALHALLA);
  await addressBook.replace('osm', { buildings: [building(5, [0, 0])] });

  expect(await roads.geocode('중앙로 5')).toMatchObject({ exact: true });
});
