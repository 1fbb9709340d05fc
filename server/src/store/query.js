import { Problem } from '@dalguji/core/Problem.js';
import { StoreUnavailable } from './StoreUnavailable.js';

// SQLSTATE classes that the same data would meet again: a bad value, a broken
// constraint, a size limit. Anything else, like a lost connection, may pass.
const LASTING = /^(21|22|23|54)\w{3}$/;
const UNIQUE_VIOLATION = '23505';

/** What a failure of PostgreSQL, or of the way to it, means to the caller. */
export function explained(error) {
  if (error.code === UNIQUE_VIOLATION && error.constraint.endsWith('_pkey')) {
    return new Problem('sync.alreadyRecorded');
  }
  return LASTING.test(error.code) ? error : new StoreUnavailable(error);
}

// A named statement is parsed once for each connection instead of every time.
const statements = new Map();

function statementFor(sql) {
  if (!statements.has(sql)) {
    let position = 0;
    const text = sql.replaceAll('?', () => `$${(position += 1)}`);
    statements.set(sql, { name: `store${statements.size}`, text });
  }
  return statements.get(sql);
}

// An action is some twenty small statements, so they skip knex's builder.
async function sendWithPg({ client }, statement) {
  const connection = await client.acquireConnection();
  try {
    return (await connection.query(statement)).rows;
  } finally {
    await client.releaseConnection(connection);
  }
}

/** Gives `query(sql, values)`, which returns rows, for a pool or a transaction. */
export const queryOn = knex => (sql, values) =>
  sendWithPg(knex, { ...statementFor(sql), values }).catch(error => {
    throw explained(error);
  });
