import express from 'express';
import { once } from 'node:events';
import { createApp } from '../../server/src/app.js';
import { RATES } from '../../server/src/limits.js';
import { createLogger } from '../../server/src/logger.js';
import { createSmtpMailer } from '../../server/src/mail/smtpMailer.js';
import { devRoutes } from './devRoutes.js';
import { createFaults } from './faults.js';
import { startInbox } from './inbox.js';
import { previewRoutes } from './previewRoutes.js';

// Always the same, so that a restart signs nobody out.
const secret = 'a secret that only development ever uses';

// Developers sign in far more often than users do.
const OFTEN = { points: 1000, duration: 60 };
const DEV_RATES = {
  ...RATES,
  codesPerEmail: OFTEN,
  dailyCodesPerEmail: OFTEN,
  codesPerIp: OFTEN,
};

/**
 * The real API behind the fault switches, with its mail going to a local inbox,
 * and the browser preview around it. It listens on this machine only, because
 * /dev signs anyone in.
 */
export async function startDevServer(options) {
  const {
    store,
    roads,
    clock,
    regionDir,
    readBundle,
    onMail,
    port = 0,
  } = options;
  const inbox = await startInbox({ onMail });
  const faults = createFaults();
  const api = createApp({
    store,
    roads,
    clock,
    mailer: createSmtpMailer({
      smtpUrl: inbox.smtpUrl,
      from: 'Dalguji <no-reply@dalguji.test>',
    }),
    logger: createLogger('error'),
    secret,
    rates: DEV_RATES,
  });

  const listener = express()
    .use(['/api', '/phones/:phone/api'], faults.middleware, api)
    .use('/dev', devRoutes({ store, clock, secret, inbox, faults }))
    .use(previewRoutes({ regionDir, readBundle }))
    .listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return `http://localhost:${listener.address().port}`;
}
