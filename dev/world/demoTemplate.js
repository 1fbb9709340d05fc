import { dayOf } from '@dalguji/core/days.js';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { ensureDemoDatabase } from '../demo/demoDatabase.js';
import { inProject } from '../paths.js';
import { databaseNames, dropDatabase } from '../postgres.js';

const PREFIX = 'dalguji_template_';
const MADE_FROM = ['core/schema', 'dev/demo', 'server/src/migrations'];

const sourcesIn = folder =>
  readdirSync(inProject(folder), { recursive: true })
    .filter(file => file.endsWith('.js') && !file.endsWith('.test.js'))
    .sort()
    .map(file => readFileSync(inProject(folder, file), 'utf8'));

function currentName() {
  const inputs = [dayOf(Date.now()), ...MADE_FROM.flatMap(sourcesIn)];
  const hash = createHash('sha256').update(inputs.join('\n')).digest('hex');
  return PREFIX + hash.slice(0, 12);
}

/**
 * The name of a database to copy the demo from. It is seeded again when the day
 * or the code that made it changes.
 */
export async function demoTemplate() {
  const name = currentName();
  await ensureDemoDatabase(name);
  const isStale = other => other.startsWith(PREFIX) && other !== name;
  await Promise.all((await databaseNames()).filter(isStale).map(dropDatabase));
  return name;
}
