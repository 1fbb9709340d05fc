import { statSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { importGovernmentList } from '../addresses/importGovernmentList.js';
import { createPostgresAddressBook } from '../addresses/postgresAddressBook.js';
import { migrate } from '../migrations/index.js';
import { connectToPostgres } from '../store/connect.js';
import { parseBox } from './box.js';
import { buildRegion } from './buildRegion.js';
import { loadAddresses } from './loadAddresses.js';
import { progressPrinter } from './progressPrinter.js';
import { RegionError } from './RegionError.js';
import { regionPaths } from './regionPaths.js';

const USAGE = `Usage: npm run region -- [EXTRACT.osm.pbf] [ADDRESS_LIST.txt …] [--box W,S,E,N]

  EXTRACT.osm.pbf    builds the road graph, addresses and map tiles
  ADDRESS_LIST.txt   imports the government's 위치정보요약DB, one file a province
  --box              keeps only this part, such as 126.76,37.41,127.19,37.72

REGION_DIR is the folder to build into, and DATABASE_URL takes the addresses.`;

const ROWS_PER_REPORT = 100_000;

const counted = number => number.toLocaleString('en');

function readOptions(args) {
  const { values, positionals: files } = parseArgs({
    args,
    allowPositionals: true,
    options: { box: { type: 'string' } },
  });
  const extracts = files.filter(file => /\.pbf$/i.test(file));
  const lists = files.filter(file => /\.txt$/i.test(file));
  if (
    files.length === 0 ||
    extracts.length > 1 ||
    extracts.length + lists.length < files.length
  ) {
    throw new RegionError(USAGE);
  }
  const missing = files.find(
    file => !statSync(file, { throwIfNoEntry: false })?.isFile(),
  );
  if (missing) {
    throw new RegionError(`There is no file at ${missing}.`);
  }
  return {
    extract: extracts[0],
    lists,
    box: 'box' in values ? parseBox(values.box) : undefined,
  };
}

async function build({ extract, box }) {
  const region = await buildRegion({
    file: extract,
    box,
    onProgress: progressPrinter(),
  });
  console.log(
    `Built ${counted(region.addresses)} addresses and ${counted(region.tiles)} tiles in ${regionPaths().root}.`,
  );
  console.log(
    region.hasGraph
      ? 'Restart the server for the new roads, and build the app for the new map.'
      : 'Valhalla does not run on this machine, so there is no road graph.',
  );
}

async function importList(addressBook, file, box) {
  const { imported, skipped } = await importGovernmentList(addressBook, {
    file,
    box,
    onRow: rows =>
      rows % ROWS_PER_REPORT === 0 &&
      console.log(`${file}: ${counted(rows)} rows`),
  });
  console.log(
    `${file}: imported ${counted(imported)} addresses; ${counted(skipped)} had no coordinates or lay outside the box.`,
  );
}

async function buildAndLoad(options, knex) {
  await migrate(knex).catch(error => {
    throw new RegionError(
      `The database at DATABASE_URL is not usable: ${error.message || error.code}`,
    );
  });
  const addressBook = createPostgresAddressBook(knex);
  if (options.extract) {
    await build(options);
    await loadAddresses(addressBook);
    console.log('The addresses are in the database.');
  }
  for (const file of options.lists) {
    await importList(addressBook, file, options.box);
  }
}

async function run(options, databaseUrl) {
  if (databaseUrl) {
    const knex = connectToPostgres(databaseUrl);
    await buildAndLoad(options, knex).finally(() => knex.destroy());
  } else if (options.lists.length > 0) {
    throw new RegionError('Set DATABASE_URL to import an address list.');
  } else {
    // A machine that only builds the app needs the tiles and has no database.
    await build(options);
    console.log(
      'DATABASE_URL is not set, so the addresses were not put in a database.',
    );
  }
}

try {
  await run(readOptions(process.argv.slice(2)), process.env.DATABASE_URL);
} catch (error) {
  const isBadOption = error.code?.startsWith('ERR_PARSE_ARGS');
  if (!isBadOption && !(error instanceof RegionError)) {
    throw error;
  }
  console.error(isBadOption ? USAGE : error.message);
  process.exitCode = 1;
}
