import { readdirSync } from 'node:fs';
import path from 'node:path';
import { inProject } from '../paths.js';

async function scenesOf(area) {
  const { scenes } = await import(`./scenes/${area}.js`);
  return scenes.map(scene => ({
    as: 'owner',
    business: 'demo',
    ...scene,
    area,
  }));
}

/**
 * The scenes to shoot, one list an area. `only` narrows them, as in
 * 'orders,round/arrive': an area, or its scenes whose names start so.
 */
export async function chooseScenes(only) {
  const allAreas = readdirSync(inProject('dev/screenshots/scenes')).map(file =>
    path.basename(file, '.js'),
  );
  const wishes = (only?.split(',') ?? allAreas).map(wish => wish.split('/'));
  const isWanted = scene =>
    wishes.some(
      ([area, start = '']) =>
        scene.area === area && scene.name.startsWith(start),
    );

  const areas = allAreas.filter(name => wishes.some(([area]) => area === name));
  const lists = await Promise.all(areas.map(scenesOf));
  return lists.map(list => list.filter(isWanted));
}
