import { openWorld } from './openWorld.js';
import { startHost } from './startHost.js';

/** A world with a host of its own, for a script that needs just one. */
export async function startWorld(options) {
  const host = await startHost();
  return { ...(await openWorld(host, options)), close: host.close };
}
