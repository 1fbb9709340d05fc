import { fork } from 'node:child_process';
import { once } from 'node:events';
import { inProject } from './paths.js';

/** Runs a server script as a child process, and waits for it to send its address. */
export async function forkServer(script, args, env = {}) {
  const child = fork(inProject(script), args, {
    env: { ...process.env, ...env },
    execArgv: [],
  });
  process.once('exit', () => child.kill());
  const exited = once(child, 'exit');
  const failed = exited.then(() => {
    throw new Error(`${script} did not start: its own error is above.`);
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
