// npm run -s try:geocode -- ADDRESSES.txt
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { existsSync, readFileSync } from 'node:fs';
import { geocode } from '../../server/src/addresses/geocode.js';
import { createPostgresAddressBook } from '../../server/src/addresses/postgresAddressBook.js';
import { loadAddresses } from '../../server/src/region/loadAddresses.js';
import { regionPaths } from '../../server/src/region/regionPaths.js';
import { connectToPostgres } from '../../server/src/store/connect.js';
import { createMemoryAddressBook } from '../town/memoryAddressBook.js';

async function printPlaces(file, addressBook) {
  const lines = legacyHookDecode(readFileSync(file)).split(/\r\n|\r|\n/);
  for (const line of lines.at(-1) === '' ? lines.slice(0, -1) : lines) {
    console.log(JSON.stringify(await geocode(addressBook, line)));
  }
}

async function fromRegion(file) {
  if (!existsSync(regionPaths().summary)) {
    throw new Error(
      'No region is built. Run `npm run region -- FILE.osm.pbf` first.',
    );
  }
  const addressBook = createMemoryAddressBook();
  await loadAddresses(addressBook);
  await printPlaces(file, addressBook);
}

/** Only a database also holds the government's list. */
async function fromDatabase(file, url) {
  const knex = connectToPostgres(url);
  await printPlaces(file, createPostgresAddressBook(knex)).finally(() =>
    knex.destroy(),
  );
}

const [path, databaseUrl] = process.argv.slice(2);
if (!path) {
  console.error('Usage: try:geocode ADDRESSES.txt [DATABASE_URL]');
  process.exit(2);
}

try {
  await (databaseUrl ? fromDatabase(path, databaseUrl) : fromRegion(path));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
