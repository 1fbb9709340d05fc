import { ensureDemoDatabase } from '../demo/demoDatabase.js';
import { databaseNames, dropDatabase } from '../postgres.js';
import { sourceHash } from '../sourceHash.js';
import { WORLD_START } from './worldClock.js';

const PREFIX = 'dalguji_template_';
const MADE_FROM = ['core', 'dev/demo', 'dev/town', 'server/src/migrations'];

const clock = { now: () => new Date(WORLD_START) };

/** A database to copy the demo from, seeded again when the code behind it changes. */
export async function demoTemplate() {
  const name = PREFIX + sourceHash(MADE_FROM);
  await ensureDemoDatabase(name, { clock });
  const isStale = other => other.startsWith(PREFIX) && other !== name;
  await Promise.all((await databaseNames()).filter(isStale).map(dropDatabase));
  return name;
}
