import { Problem } from '@dalguji/core/Problem.js';
import { conditionsOf, orderOf } from '@dalguji/core/store/conditions.js';
import { lookupsBy } from '@dalguji/core/store/lookups.js';
import { groupPatches } from '@dalguji/core/store/patches.js';
import { decodeRows, insertRows, updateRows } from './tables.js';

const LIST = '(SELECT value FROM json_each(?))';

const TESTS = {
  equals: field => `${field} = ?`,
  not: field => `${field} IS NOT ?`,
  in: field => `${field} IN ${LIST}`,
  inOrNull: field => `(${field} IN ${LIST} OR ${field} IS NULL)`,
  isNull: field => `${field} IS NULL`,
  notNull: field => `${field} IS NOT NULL`,
  gt: field => `${field} > ?`,
  gte: field => `${field} >= ?`,
  lt: field => `${field} < ?`,
  lte: field => `${field} <= ?`,
};

function filterOf(collection, where) {
  const clauses = ['true'];
  const params = [];
  for (const { field, test, value } of conditionsOf(collection, where)) {
    const clause = TESTS[test](field);
    clauses.push(clause);
    if (clause.includes('?')) {
      params.push(Array.isArray(value) ? JSON.stringify(value) : value);
    }
  }
  return { filter: clauses.join(' AND '), params };
}

/** The store that actions run against, on the phone's SQLite. */
export function createSqliteStore(execute) {
  async function find(collection, where = {}, { orderBy, limit = -1 } = {}) {
    const { filter, params } = filterOf(collection, where);
    const order = orderOf(collection, orderBy).map(
      ({ field, descending }) => `${field} ${descending ? 'DESC' : 'ASC'}`,
    );
    const rows = await execute(
      `SELECT * FROM ${collection} WHERE ${filter} ORDER BY ${order} LIMIT ?`,
      [...params, limit],
    );
    return decodeRows(collection, rows);
  }

  return {
    find,
    ...lookupsBy(find),

    async insert(collection, rows) {
      try {
        await insertRows(execute, collection, rows);
      } catch (error) {
        const idTaken = `UNIQUE constraint failed: ${collection}.id`;
        throw error.message.includes(idTaken)
          ? new Problem('sync.alreadyRecorded')
          : error;
      }
    },

    async update(collection, patches) {
      for (const group of groupPatches(collection, patches)) {
        await updateRows(execute, collection, group);
      }
    },
  };
}
