import path from 'node:path';
import { openWorld } from '../world/openWorld.js';

// Ordered so that each picture differs from the last in one thing.
const PICTURES = [
  { language: 'en', width: 390 },
  { language: 'en', width: 320 },
  { language: 'ko', width: 320 },
  { language: 'ko', width: 390 },
];

async function stage({ screen, shows, params, act }, phone, world) {
  await phone.restart();
  await phone.navigate(
    screen,
    typeof params === 'function' ? await params(phone, world) : params,
  );
  await phone.settle();
  await act?.(phone, world);
  if (shows) {
    await phone.reach(shows);
  }
}

async function shootScene(scene, phone, world, folder) {
  const fileFor = ending =>
    path.join(folder, `${scene.area}-${scene.name}-${ending}.png`);
  try {
    await stage(scene, phone, world);
    for (const { language, width } of PICTURES) {
      await phone.setLanguage(language);
      await phone.resize(width);
      await phone.screenshot(fileFor(`${language}-${width}`));
    }
  } catch (error) {
    world.errors.push(error);
    await phone.screenshot(fileFor('failed'));
  }
}

function report({ area, name }, errors, warnings) {
  console.log(`${errors.length > 0 ? 'FAILED' : 'ok'} ${area}/${name}`);
  errors.forEach(error => console.error(error.stack ?? error));
  warnings.forEach(text => console.warn(`  warning: ${text.slice(0, 300)}`));
}

/** Shoots scenes of one business in turn, on one world. Gives how many failed. */
export async function shoot(scenes, { host, folder, scale }) {
  const world = await openWorld(host, { demo: scenes[0].business === 'demo' });
  const phones = {};
  let failures = 0;
  try {
    for (const scene of scenes) {
      phones[scene.as] ??= await world.openPhone({ as: scene.as, scale });
      await shootScene(scene, phones[scene.as], world, folder);
      failures += world.errors.length > 0 ? 1 : 0;
      report(scene, world.errors.splice(0), world.warnings);
      world.warnings.clear();
    }
  } finally {
    await world.close();
  }
  return failures;
}
