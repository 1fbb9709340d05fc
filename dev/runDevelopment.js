import getPort, { portNumbers } from 'get-port';
import { startHousekeeping } from '../server/src/housekeeping.js';
import { createLogger } from '../server/src/logger.js';
import { regionPaths } from '../server/src/region/regionPaths.js';
import { openRoads } from '../server/src/roads/openRoads.js';
import { systemClock as clock } from '../server/src/systemClock.js';
import { TEAM } from './demo/team.js';
import { forkServer } from './forkServer.js';
import { fetchPreview } from './metro.js';
import { PostgresUnreachable } from './postgres.js';
import { startDevServer } from './server/startDevServer.js';
import { prepareTown } from './town/prepareTown.js';

const regionDir = regionPaths().root;

const firstFreePort = from => getPort({ port: portNumbers(from, from + 50) });

function describe({ url, metroUrl }) {
  const logins = Object.values(TEAM).map(
    ({ email, role, displayName }) =>
      `  ${email.padEnd(22)} ${role.padEnd(7)} ${displayName}`,
  );
  return [
    '',
    `Preview: ${url}`,
    `API:     ${url}/api`,
    `Metro:   ${metroUrl}`,
    '',
    'Test logins (one click in the preview; codes also appear here):',
    ...logins,
    '',
    'Ctrl-C stops everything. `npm run dev -- --reset` seeds a new demo for today.',
  ].join('\n');
}

async function start(openData) {
  const port = await firstFreePort(Number(process.env.PORT ?? 3000));
  const metroPort = await firstFreePort(
    Number(process.env.RCT_METRO_PORT ?? 8081),
  );
  const metroUrl = `http://localhost:${metroPort}`;
  const readBundle = () => fetchPreview(metroUrl);

  async function buildApp() {
    await forkServer('dev/serveMetro.js', [metroPort], {
      PREVIEW_URL: `http://127.0.0.1:${port}`,
    });
    console.log('Building the app, which takes a minute the first time…');
    await readBundle().catch(error => console.error(error.message));
  }

  async function serve() {
    const { store, addressBook } = await openData();
    await prepareTown({ regionDir, addressBook });
    const logger = createLogger('warn');
    const roads = await openRoads({ regionDir, addressBook, logger });
    const onMail = ({ to, subject }) =>
      console.log(`Mail to ${to}: ${subject}`);
    startHousekeeping({ store, clock, logger });
    return startDevServer({
      store,
      clock,
      roads,
      regionDir,
      readBundle,
      onMail,
      port,
    });
  }

  const [url] = await Promise.all([serve(), buildApp()]);
  console.log(describe({ url, metroUrl }));
}

/**
 * Starts the API, the mail inbox, Metro and the preview on the `store` and
 * `addressBook` that `openData` gives, and runs until interrupted.
 */
export async function runDevelopment(openData) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => process.exit());
  }
  try {
    await start(openData);
  } catch (error) {
    console.error(error instanceof PostgresUnreachable ? error.message : error);
    process.exit(1);
  }
}
