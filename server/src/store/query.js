import { Problem } from '@dalguji/core/Problem.js';
import { StoreUnavailable } from './StoreUnavailable.js';

// SQLSTATE classes that the same data would meet again: a bad value, a broken
// constraint, a size limit. Anything else, like a lost connection, may pass.
const LASTING = /^(21|22|23|54)\w{3}$/;
const UNIQUE_VIOLATION = '23505';

/** Throws what a failure of PostgreSQL, or of the way to it, means to the caller. */
function throwExplained(error) {
  if (error.code === UNIQUE_VIOLATION && error.constraint.endsWith('_pkey')) {
    throw new Problem('sync.alreadyRecorded');
  }
  throw LASTING.test(error.code) ? error : new StoreUnavailable(error);
}

// A named statement is parsed once for each connection instead of every time.
const statements = new Map();

function nameStatement(sql) {
  let position = 0;
  const text = sql.replaceAll('?', () => `$${(position += 1)}`);
  const statement = { name: `store${statements.size}`, text };
  statements.set(sql, statement);
  return statement;
}

/**
 * Gives `query(sql, values)`, which returns rows. An action is some twenty small
 * statements, so they go straight to pg and skip knex's builder.
 */
export const queryOn = connection => (sql, values) => {
  const { name, text } = statements.get(sql) ?? nameStatement(sql);
  return connection
    .query({ name, text, values })
    .then(result => result.rows, throwExplained);
};

/** Lends `work` one of the pool's connections. */
export async function withConnection({ client }, work) {
  const connection = await client.acquireConnection().catch(throwExplained);
  try {
    return await work(connection);
  } finally {
    await client.releaseConnection(connection);
  }
}
