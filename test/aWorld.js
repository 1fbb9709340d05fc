import { openWorld } from '../dev/world/openWorld.js';
import { startHost } from '../dev/world/startHost.js';

const worlds = [];
let host;

afterEach(async () => {
  const finished = worlds.splice(0);
  const [firstError] = finished.flatMap(world => world.errors);
  await Promise.all(finished.map(world => world.close()));
  if (firstError) {
    throw firstError;
  }
});

afterAll(() => host?.close());

/** A world that ends with the test, and fails it if any of its phones threw. */
export async function aWorld(options) {
  host ??= await startHost();
  const world = await openWorld(host, options);
  worlds.push(world);
  return world;
}
