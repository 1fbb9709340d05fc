import express from 'express';
import helmet from 'helmet';
import { accountRoutes } from './accounts/routes.js';
import { authenticate, requireMember } from './auth/authenticate.js';
import { authRoutes } from './auth/routes.js';
import { backupRoutes } from './backups/routes.js';
import { deletionPageRoutes } from './deletionPage/routes.js';
import { fileRoutes } from './files/routes.js';
import { healthRoutes } from './http/healthRoutes.js';
import { notFound } from './http/HttpProblem.js';
import { jsonBody } from './http/jsonBody.js';
import { logRequests } from './http/logRequests.js';
import { createRateLimits } from './http/rateLimits.js';
import { replyToError } from './http/replyToError.js';
import { inviteRoutes } from './invites/routes.js';
import { RATES } from './limits.js';
import { roadRoutes } from './roads/roadRoutes.js';
import { syncRoutes } from './sync/routes.js';

function forbidCaching(_req, res, next) {
  res.set('Cache-Control', 'no-store');
  next();
}

/**
 * The HTTP API. Whatever reaches outside the process is handed in: `store`,
 * `mailer`, `roads`, `clock` and `logger`. `secret` signs tokens and sign-in codes.
 */
export function createApp({ trustProxy = 0, rates = RATES, ...given }) {
  const deps = { ...given, spend: createRateLimits(given.store, rates) };
  const app = express();
  app.set('trust proxy', trustProxy);
  app.set('etag', false);
  app.use(logRequests(deps.logger), helmet(), forbidCaching);

  // Anyone.
  app.use(healthRoutes(deps), authRoutes(deps), deletionPageRoutes(deps));

  // Anyone who has proved an e-mail.
  app.use(authenticate(deps), accountRoutes(deps));

  // A business's users. Large bodies are read from nobody else.
  app.use(requireMember(deps));
  app.use(syncRoutes(deps));
  app.use(inviteRoutes(deps), fileRoutes(deps), backupRoutes(deps));
  app.use(jsonBody, roadRoutes(deps));

  app.use((_req, _res, next) => next(notFound()));
  app.use(replyToError(deps.logger));
  return app;
}
