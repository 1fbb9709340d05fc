import createKnex from 'knex';
import pg from 'pg';

const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
const parseTime = pg.types.getTypeParser(TIMESTAMPTZ);

// Left alone, pg gives bigints as strings and shifts dates by the process's zone.
const PARSERS = {
  [INT8]: Number,
  [NUMERIC]: Number,
  [DATE]: text => text,
  [TIMESTAMPTZ]: text => parseTime(text).toISOString(),
};

const types = {
  getTypeParser: (type, format) =>
    PARSERS[type] ?? pg.types.getTypeParser(type, format),
};

const ignore = () => {};

/** A pool of connections whose values come back as core/schema describes them. */
export const connectToPostgres = (url, { poolSize = 10 } = {}) =>
  createKnex({
    client: 'pg',
    connection: {
      connectionString: url,
      types,
      // Phones that queue behind one business's restore must not fill the pool,
      // and a process that froze must not hold its business's lock for good.
      lock_timeout: 5000,
      idle_in_transaction_session_timeout: 120_000,
    },
    pool: { min: 0, max: poolSize },
    acquireConnectionTimeout: 10_000,
    // Values are client data, so they stay out of error messages. Knex also
    // prints failures that it goes on to throw, where they are logged properly.
    compileSqlOnError: false,
    log: { warn: ignore, error: ignore },
  });
