import { startWorld } from '../dev/world/startWorld.js';

const worlds = [];

afterEach(async () => {
  const finished = worlds.splice(0);
  const [firstError] = finished.flatMap(world => world.errors);
  await Promise.all(finished.map(world => world.close()));
  if (firstError) {
    throw firstError;
  }
});

/** A world that ends with the test, and fails it if any of its phones threw. */
export async function aWorld(options) {
  const world = await startWorld(options);
  worlds.push(world);
  return world;
}
