import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const pathOf = relative => fileURLToPath(new URL(relative, import.meta.url));

async function portOf(child) {
  for await (const line of createInterface(child.stdout)) {
    const { port } = JSON.parse(line);
    if (port) {
      return port;
    }
  }
  throw new Error('The server stopped before it listened.');
}

/** The production entry point in a process of its own, on a loopback port. */
export async function aServerProcess(databaseUrl) {
  const child = spawn(process.execPath, [pathOf('../../server/src/main.js')], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      SECRET: 'a secret that only tests ever use',
      // Sync sends no mail and needs no roads.
      SMTP_URL: 'smtp://127.0.0.1',
      MAIL_FROM: 'nobody@example.com',
      REGION_DIR: pathOf('./no-region'),
    },
  });
  const exit = once(child, 'exit');
  const port = await portOf(child);
  child.stdout.resume();

  return {
    url: `http://127.0.0.1:${port}`,
    memoryMb: () =>
      Number(execFileSync('ps', ['-o', 'rss=', '-p', `${child.pid}`])) / 1024,
    async kill(signal = 'SIGKILL') {
      child.kill(signal);
      await exit;
    },
  };
}
