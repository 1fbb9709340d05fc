import path from 'node:path';
import { openWorld } from '../world/openWorld.js';
import { wordingIn } from './wording.js';

const WIDE = 390;
const NARROW = 320;

/** A phone in `language` that a scene can work in English. */
async function openScenePhone(world, { as, language, scale }) {
  const phone = await world.openPhone({ as, language, scale });
  const worded = wordingIn(language);
  return {
    ...phone,
    worded,
    tap: label => phone.tap(worded(label)),
    fill: (label, value) => phone.fill(worded(label), value),
    see: label => phone.see(worded(label)),
    seeNo: label => phone.seeNo(worded(label)),
  };
}

async function stage({ screen, shows, params, act }, phone, world) {
  await phone.resize(WIDE);
  await phone.restart();
  await phone.navigate(
    screen,
    typeof params === 'function' ? await params(phone, world) : params,
  );
  if (act) {
    await phone.settle();
    await act(phone, world);
  }
  if (shows) {
    await phone.reach(shows);
  }
}

async function shootScene(scene, phone, world, { folder, language }) {
  const fileFor = ending =>
    path.join(folder, `${scene.area}-${scene.name}-${language}-${ending}.png`);
  try {
    await stage(scene, phone, world);
    await phone.screenshot(fileFor(WIDE));
    await phone.resize(NARROW);
    await phone.screenshot(fileFor(NARROW));
  } catch (error) {
    world.errors.push(error);
    await phone.screenshot(fileFor('failed'));
  }
}

function report(title, errors, warnings) {
  console.log(`${errors.length > 0 ? 'FAILED' : 'ok'} ${title}`);
  errors.forEach(error => console.error(error.stack ?? error));
  warnings.forEach(text => console.warn(`  warning: ${text.slice(0, 300)}`));
}

/** Plays scenes of one business in turn, on one world. Gives how many failed. */
export async function shoot(scenes, { host, folder, language, scale }) {
  const world = await openWorld(host, { demo: scenes[0].business === 'demo' });
  const phones = {};
  let failures = 0;
  try {
    for (const scene of scenes) {
      const { area, name, as } = scene;
      phones[as] ??= await openScenePhone(world, { as, language, scale });
      await shootScene(scene, phones[as], world, { folder, language });
      const errors = world.errors.splice(0);
      failures += errors.length > 0 ? 1 : 0;
      report(`${area}/${name} (${language})`, errors, world.warnings);
      world.warnings.clear();
    }
  } finally {
    await world.close();
  }
  return failures;
}
