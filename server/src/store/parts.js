import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { createBackups } from './parts/backups.js';
import { createFiles } from './parts/files.js';
import { createInvites } from './parts/invites.js';
import {
  createAccounts,
  createCodes,
  createDeletions,
  createSessions,
} from './parts/signIn.js';
import { tables } from './tables.js';

const EXPIRING_TABLES = ['sign_in_codes', 'sessions', 'invites', 'backups'];

/** What the server keeps besides the rows that phones sync, on a pool or in a transaction. */
export const createParts = knex => ({
  codes: createCodes(knex),
  sessions: createSessions(knex),
  accounts: createAccounts(knex),
  deletions: createDeletions(knex),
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

  /**
   * Tells PostgreSQL that the tables have changed size, before it checks a
   * transaction's foreign keys. With plans made for tables that were nearly
   * empty, it reads every lot once for each stock move.
   */
  async refreshStatistics() {
    const names = Object.values(tables).map(table => table.name);
    await knex.raw(`set local lock_timeout = 0; analyze ${names}`);
  },

  async checkForeignKeys() {
    await knex.raw('set constraints all immediate');
  },

  async ping() {
    await knex.raw('select 1');
  },
});
