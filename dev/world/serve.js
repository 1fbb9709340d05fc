// One world's server, as a child process: plain Node, whatever runs the test. It
// sends its parent its address, and removes its database when the parent lets go.
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { migrate } from '../../server/src/migrations/index.js';
import { connectToPostgres } from '../../server/src/store/connect.js';
import { createPostgresStore } from '../../server/src/store/index.js';
import { foundTeam } from '../demo/foundTeam.js';
import { readPreparedPreview } from '../metro.js';
import { createDatabase, dropDatabase, urlOf } from '../postgres.js';
import { startDevServer } from '../server/startDevServer.js';
import { openTownRoads } from '../town/openTownRoads.js';
import { demoTemplate } from './demoTemplate.js';
import { clockAheadBy } from './worldClock.js';

const { demo: hasDemo, aheadMs } = JSON.parse(process.argv[2]);
const clock = clockAheadBy(aheadMs);
const name = `dalguji_world_${randomBytes(6).toString('hex')}`;
const ended = Promise.race([
  once(process, 'disconnect'),
  once(process, 'SIGINT'),
]);

async function serve() {
  const knex = connectToPostgres(urlOf(name), { poolSize: 4 });
  const store = createPostgresStore(knex);
  if (!hasDemo) {
    await migrate(knex);
    await foundTeam({ store, clock });
  }
  const roads = await openTownRoads();
  const bundle = await readPreparedPreview();
  const { regionDir } = roads;
  return startDevServer({
    store,
    roads,
    clock,
    regionDir,
    readBundle: () => bundle,
  });
}

await createDatabase(name, hasDemo ? await demoTemplate() : undefined);
try {
  process.send(await serve());
  await ended;
} finally {
  await dropDatabase(name);
}
process.exit();
