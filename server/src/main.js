import { createPostgresAddressBook } from './addresses/postgresAddressBook.js';
import { createApp } from './app.js';
import { startHousekeeping } from './housekeeping.js';
import { listen } from './http/listen.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mail/smtpMailer.js';
import { migrate } from './migrations/index.js';
import { openRoads } from './roads/openRoads.js';
import { readSettings } from './settings.js';
import { connectToPostgres } from './store/connect.js';
import { createPostgresStore } from './store/index.js';
import { systemClock } from './systemClock.js';

const SHUTDOWN_MS = 25_000;

async function serve(settings) {
  const logger = createLogger(settings.logLevel);
  const knex = connectToPostgres(settings.databaseUrl);
  await migrate(knex).catch(error => {
    const reason = error.message || error.code;
    throw new Error(`The database at DATABASE_URL is not usable: ${reason}`);
  });

  const roads = await openRoads({
    regionDir: settings.regionDir,
    addressBook: createPostgresAddressBook(knex),
    logger,
  });
  const deps = {
    store: createPostgresStore(knex),
    mailer: createSmtpMailer({
      smtpUrl: settings.smtpUrl,
      from: settings.mailFrom,
    }),
    roads,
    clock: systemClock,
    logger,
    secret: settings.secret,
    trustProxy: settings.trustProxy,
  };
  const listener = await listen(createApp(deps), settings);
  const stopHousekeeping = startHousekeeping(deps);
  // The listeners stay on: under npm a signal can arrive twice, once passed along.
  const stopSignal = new Promise(resolve =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve),
  );
  logger.info({ port: listener.port, roads: roads.status }, 'listening');

  await stopSignal;
  logger.info('stopping');
  // Work that is cut off here is rolled back, and its phone sends it again.
  setTimeout(() => process.exit(1), SHUTDOWN_MS).unref();
  await Promise.all([listener.close(), stopHousekeeping()]);
  await roads.close();
  await knex.destroy();
  logger.info('stopped');
}

try {
  await serve(readSettings(process.env));
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
