import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { createBackups } from './parts/backups.js';
import { createFiles } from './parts/files.js';
import { createInvites } from './parts/invites.js';
import { createAccounts, createCodes, createSessions } from './parts/signIn.js';

const EXPIRING_TABLES = ['sign_in_codes', 'sessions', 'invites', 'backups'];

/** What the server keeps besides the rows that phones sync, on a pool or in a transaction. */
export const createParts = knex => ({
  codes: createCodes(knex),
  sessions: createSessions(knex),
  accounts: createAccounts(knex),
  invites: createInvites(knex),
  files: createFiles(knex),
  backups: createBackups(knex),

  createRateLimiter: rate =>
    new RateLimiterPostgres({
      ...rate,
      storeClient: knex,
      storeType: 'knex',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
    }),

  async removeExpired(now) {
    for (const table of EXPIRING_TABLES) {
      await knex(table).where('expires_at', '<=', now).delete();
    }
    await knex('rate_limits').where('expire', '<=', Date.parse(now)).delete();
  },

  async ping() {
    await knex.raw('select 1');
  },
});
