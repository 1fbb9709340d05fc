import path from 'node:path';
import { parseArgs } from 'node:util';
import { preparePreview } from '../metro.js';
import { startWorld } from '../world/startWorld.js';
import { chooseScenes } from './chooseScenes.js';
import { shoot } from './shoot.js';

const USAGE =
  'Usage: npm run screenshots -- DIR [--only AREA[/SCENE],…] [--scale 2]';

async function screensWithoutScene(scenes) {
  const shown = new Set(scenes.map(({ screen, shows }) => shows ?? screen));
  const world = await startWorld();
  try {
    const phone = await world.openPhone({ as: null });
    return (await phone.screenNames()).filter(name => !shown.has(name));
  } finally {
    await world.close();
  }
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { only: { type: 'string' }, scale: { type: 'string' } },
});
const areas = await chooseScenes(values.only);
if (positionals.length !== 1 || areas.flat().length === 0) {
  console.error(USAGE);
  process.exit(2);
}

await preparePreview();

const folder = path.resolve(process.env.INIT_CWD ?? '.', positionals[0]);
const scale = Number(values.scale ?? 1);
let failures = 0;
for (const area of areas) {
  for (const business of ['demo', 'empty']) {
    const scenes = area.filter(scene => scene.business === business);
    failures += scenes.length > 0 ? await shoot(scenes, { folder, scale }) : 0;
  }
}

const missing = values.only ? [] : await screensWithoutScene(areas.flat());
if (missing.length > 0) {
  console.error(`No scene shows these screens: ${missing.join(', ')}.`);
}
console.log(`${areas.flat().length} scenes, ${failures} failed, in ${folder}`);
process.exitCode = failures + missing.length > 0 ? 1 : 0;
