// `npm run screenshots`: every scene, in both languages and at both widths.
import path from 'node:path';
import { parseArgs } from 'node:util';
import { preparePreview } from '../metro.js';
import { openWorld } from '../world/openWorld.js';
import { startHost } from '../world/startHost.js';
import { chooseScenes } from './chooseScenes.js';
import { shoot } from './shoot.js';

const USAGE =
  'Usage: npm run screenshots -- DIR [--only AREA[/SCENE],…] [--language ko] [--scale 2]';

/** The scenes of one area and one business share a world in each language. */
const byWorld = areas =>
  areas
    .flatMap(scenes => [
      scenes.filter(scene => scene.business === 'demo'),
      scenes.filter(scene => scene.business !== 'demo'),
    ])
    .filter(scenes => scenes.length > 0);

async function screensWithoutScene(host, scenes) {
  const shown = new Set(scenes.map(({ screen, shows }) => shows ?? screen));
  const world = await openWorld(host);
  const phone = await world.openPhone({ as: null });
  return (await phone.screenNames()).filter(name => !shown.has(name));
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    only: { type: 'string' },
    language: { type: 'string' },
    scale: { type: 'string' },
  },
});
const areas = await chooseScenes(values.only);
const all = areas.flat();
if (positionals.length !== 1 || all.length === 0) {
  console.error(USAGE);
  process.exit(2);
}

await preparePreview();
const host = await startHost();
const folder = path.resolve(process.env.INIT_CWD ?? '.', positionals[0]);
const scale = Number(values.scale ?? 1);
const languages = values.language ? [values.language] : ['ko', 'en'];
let failures = 0;
for (const scenes of byWorld(areas)) {
  // A scene mostly waits for its screen to settle, so the languages play side by side.
  const counts = await Promise.all(
    languages.map(language => shoot(scenes, { host, folder, language, scale })),
  );
  failures += counts.reduce((sum, count) => sum + count);
}
const missing = values.only ? [] : await screensWithoutScene(host, all);
await host.close();

if (missing.length > 0) {
  console.error(`No scene shows these screens: ${missing.join(', ')}.`);
}
console.log(`${all.length} scenes, ${failures} failed, in ${folder}`);
process.exitCode = failures + missing.length > 0 ? 1 : 0;
