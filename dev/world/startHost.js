import { launchChromium } from '../chromium.js';
import { forkServer } from '../forkServer.js';
import { localClient } from './localClient.js';

function explain(error) {
  throw new Error(`The world did not start: ${error.response?.data ?? error}`);
}

/** What is slow to start and can serve many worlds: Chromium and a server process. */
export async function startHost() {
  const browser = await launchChromium();
  const server = await forkServer('dev/world/serve.js', []).catch(
    async error => {
      await browser.close();
      throw error;
    },
  );
  const worlds = localClient(`${server.url}/worlds`);

  return {
    browser,
    createWorld: async options =>
      (await worlds.post('/', options).catch(explain)).data,
    removeWorld: name => worlds.delete(name),
    close: () => Promise.all([browser.close(), server.stop()]),
  };
}
