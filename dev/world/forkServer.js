import { fork } from 'node:child_process';
import { once } from 'node:events';
import { inProject } from '../paths.js';

/** Runs serve.js and waits for its address. */
export async function forkServer({ demo }) {
  const child = fork(inProject('dev/world/serve.js'), demo ? ['--demo'] : [], {
    execArgv: [],
  });
  const exited = once(child, 'exit');
  const failed = exited.then(() => {
    throw new Error('The server did not start: its own error is above.');
  });
  const [url] = await Promise.race([once(child, 'message'), failed]);

  async function stop() {
    if (child.connected) {
      child.disconnect();
    }
    await exited;
  }

  return { url, stop };
}
