import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { Piscina } from 'piscina';
import { valhallaNetwork } from './valhallaNetwork.js';

// One for the day's plan that is being made, one for the routes asked meanwhile.
const SEARCH_THREADS = 2;

async function bytesIn(directory) {
  const names = await readdir(directory, { recursive: true });
  const files = await Promise.all(
    names.map(name => stat(path.join(directory, name))),
  );
  return files.reduce((sum, { size }) => sum + size, 0);
}

/** The router (see routeStops) for a built road graph. */
export async function openRouter(valhalla, graphDir) {
  const graphBytes = await bytesIn(graphDir);
  const network = valhallaNetwork(valhalla, { graphDir, graphBytes });
  const searches = new Piscina({
    filename: new URL('searchWorker.js', import.meta.url).href,
    name: 'orderStops',
    minThreads: 0,
    maxThreads: SEARCH_THREADS,
    idleTimeout: Infinity,
  });
  return {
    approximate: false,
    ...network,
    orderStops: problem => searches.run(problem, { name: 'orderStops' }),
    shareStops: problem => searches.run(problem, { name: 'shareStops' }),
    close: () => searches.destroy(),
  };
}
