import { once } from 'node:events';
import { createServer } from 'node:http';
import { HOUR_MS } from '../durations.js';

const SWEEP_MS = 100;

/** Serves the app. `close()` takes no new request and waits for those under way. */
export async function listen(app, { host, port }) {
  const server = createServer(
    {
      // A large backup takes long to upload from a phone.
      requestTimeout: HOUR_MS,
      // Longer than proxies keep a connection, so they never reuse a closed one.
      keepAliveTimeout: 125_000,
    },
    app,
  );
  server.listen(port, host);
  await once(server, 'listening');

  async function close() {
    server.close();
    // A connection that finishes its request would stay open for the next one.
    const sweep = setInterval(() => server.closeIdleConnections(), SWEEP_MS);
    await once(server, 'close');
    clearInterval(sweep);
  }

  return { port: server.address().port, close };
}
