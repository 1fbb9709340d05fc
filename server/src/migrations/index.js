import * as accounts from './accounts.js';
import * as addresses from './addresses.js';
import * as arrivalTimes from './arrivalTimes.js';
import * as attention from './attention.js';
import * as balanceAdjustments from './balanceAdjustments.js';
import * as books from './books.js';
import * as businesses from './businesses.js';
import * as catalog from './catalog.js';
import * as deliveries from './deliveries.js';
import * as files from './files.js';
import * as lookupIndexes from './lookupIndexes.js';
import * as neighbourhoodSpots from './neighbourhoodSpots.js';
import * as orders from './orders.js';
import * as replacedOrders from './replacedOrders.js';
import * as restOrders from './restOrders.js';
import * as stockCounts from './stockCounts.js';
import * as tax from './tax.js';
import * as team from './team.js';

// In the order they run. A released one never changes; a new one goes at the end.
const migrations = {
  businesses,
  team,
  catalog,
  books,
  orders,
  deliveries,
  tax,
  attention,
  accounts,
  files,
  addresses,
  replacedOrders,
  neighbourhoodSpots,
  stockCounts,
  balanceAdjustments,
  arrivalTimes,
  lookupIndexes,
  restOrders,
};

async function down() {
  throw new Error('Migrations only go forward: restore a database backup.');
}

const migrationSource = {
  getMigrations: async () => Object.keys(migrations),
  getMigrationName: name => name,
  getMigration: async name => ({ up: migrations[name].up, down }),
};

/**
 * Brings the database up to date. Knex's own lock does not cover making its
 * tables, so processes that start together first queue on an advisory lock.
 */
export const migrate = knex =>
  knex.transaction(async lock => {
    await lock.raw(`
      set local lock_timeout = 0;
      set local idle_in_transaction_session_timeout = 0;
      select pg_advisory_xact_lock(hashtext('migrations'));
    `);
    await knex.migrate.latest({ migrationSource });
  });
