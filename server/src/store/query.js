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
const statementNames = new Map();

function nameOf(sql) {
  if (!statementNames.has(sql)) {
    statementNames.set(sql, `store${statementNames.size}`);
  }
  return statementNames.get(sql);
}

/** Gives `query(sql, params)`, which returns rows, for a pool or a transaction. */
export const queryOn = knex => async (sql, params) => {
  try {
    const { rows } = await knex.raw(sql, params).options({ name: nameOf(sql) });
    return rows;
  } catch (error) {
    throw explained(error);
  }
};
