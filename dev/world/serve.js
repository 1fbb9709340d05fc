// The servers of a run's worlds, in one child process: plain Node, whatever runs the
// tests. Each world has a port and a database of its own; they share the town.
import express from 'express';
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
import { aheadMsForNewWorld, clockAheadBy } from './worldClock.js';

const [roads, bundle] = await Promise.all([
  openTownRoads(),
  readPreparedPreview(),
]);
const shared = { roads, regionDir: roads.regionDir, readBundle: () => bundle };
const connections = new Map();

async function createWorld({ demo }) {
  const name = `dalguji_world_${randomBytes(6).toString('hex')}`;
  const knex = connectToPostgres(urlOf(name), { poolSize: 4 });
  const store = createPostgresStore(knex);
  connections.set(name, knex);
  await createDatabase(name, demo ? await demoTemplate() : undefined);

  const aheadMs = aheadMsForNewWorld();
  const clock = clockAheadBy(aheadMs);
  if (!demo) {
    await migrate(knex);
    await foundTeam({ store, clock });
  }
  const url = await startDevServer({ ...shared, store, clock });
  return { name, url, aheadMs };
}

async function removeWorld(name) {
  await connections.get(name).destroy();
  await dropDatabase(name);
  connections.delete(name);
}

async function shutDown() {
  await Promise.allSettled([...connections.keys()].map(removeWorld));
  process.exit();
}

const listener = express()
  .use(express.json())
  .post('/worlds', async (req, res) => res.json(await createWorld(req.body)))
  .delete('/worlds/:name', async (req, res) => {
    await removeWorld(req.params.name);
    res.sendStatus(204);
  })
  .use((error, _req, res, _next) => res.status(500).send(error.stack))
  .listen(0, '127.0.0.1');
await once(listener, 'listening');

for (const event of ['disconnect', 'SIGINT', 'SIGTERM']) {
  process.on(event, shutDown);
}
process.send(`http://127.0.0.1:${listener.address().port}`);
