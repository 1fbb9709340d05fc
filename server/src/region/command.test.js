import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { inProject } from '../../../dev/paths.js';
import { aDatabase } from '../../../test/postgres.js';
import { anExtract } from '../../../test/roads/extract.js';
import { scratchFolder } from '../../../test/roads/scratchFolder.js';
import { writeOsm } from './osm/writeOsm.js';

const inScratch = scratchFolder();

const region = (args, databaseUrl = '') =>
  promisify(execFile)(
    process.execPath,
    [inProject('server/src/region/command.js'), ...args],
    {
      cwd: inScratch(),
      env: {
        ...process.env,
        REGION_DIR: inScratch('region'),
        DATABASE_URL: databaseUrl,
      },
    },
  );

beforeEach(() => {
  const { road, address, elements } = anExtract();
  road('세종대로', [126.977, 37.565], [126.977, 37.568]);
  address('세종대로', '110', [126.9772, 37.5663]);
  return writeOsm(inScratch('seoul.osm.pbf'), [elements()]);
});

test("the command puts an extract's addresses in the database", async () => {
  const database = await aDatabase();
  try {
    await region(['seoul.osm.pbf'], database.url);

    expect(await database.knex('addresses').select('road', 'main')).toEqual([
      { road: '세종대로', main: 110 },
    ]);
  } finally {
    await database.drop();
  }
});

test.each([
  ['no file', [], /^Usage/],
  ['a file that is not there', ['busan.osm.pbf'], /^There is no file/],
  [
    'a box with the latitude first',
    ['seoul.osm.pbf', '--box', '37.4,126.7,37.7,127.2'],
    /^Give --box as WEST/,
  ],
])('%s is refused in plain words', async (_, args, words) => {
  await expect(region(args)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(words),
  });
});
