import { conditionsOf, orderOf } from '@dalguji/core/store/conditions.js';
import { lookupsBy } from '@dalguji/core/store/lookups.js';
import { groupPatches } from '@dalguji/core/store/patches.js';
import { tables } from './tables.js';

const TESTS = {
  equals: column => `${column} = ?`,
  // Unlike `is distinct from`, this lets an index skip years of empty lots.
  not: column => `(${column} < ? or ${column} > ? or ${column} is null)`,
  in: column => `${column} = any(?)`,
  inOrNull: column => `(${column} = any(?) or ${column} is null)`,
  isNull: column => `${column} is null`,
  notNull: column => `${column} is not null`,
  gt: column => `${column} > ?`,
  gte: column => `${column} >= ?`,
  lt: column => `${column} < ?`,
  lte: column => `${column} <= ?`,
};

const cannotMatch = ({ test, value }) => test === 'in' && value.length === 0;

function filterOf(table, conditions) {
  const clauses = ['business_id = ?'];
  const params = [];
  for (const { field, test, value } of conditions) {
    const clause = TESTS[test](table.columns[field].name);
    clauses.push(clause);
    clause.match(/\?/g)?.forEach(() => params.push(value));
  }
  return { filter: clauses.join(' and '), params };
}

// Null is the smallest value, as it is in SQLite.
function sortTerm(table, { field, descending }) {
  const direction = descending ? 'desc' : 'asc';
  const nulls = descending ? 'nulls last' : 'nulls first';
  const { name } = table.columns[field];
  return field === 'id' ? `id ${direction}` : `${name} ${direction} ${nulls}`;
}

/**
 * The store that actions run against, on one business's rows in PostgreSQL.
 * Every row that it writes takes `nextVersion()`.
 */
export function createRowStore(query, businessId, nextVersion) {
  async function find(collection, where = {}, { orderBy, limit } = {}) {
    const conditions = conditionsOf(collection, where);
    if (conditions.some(cannotMatch)) {
      return [];
    }
    const table = tables[collection];
    const { filter, params } = filterOf(table, conditions);
    const order = orderOf(collection, orderBy).map(term =>
      sortTerm(table, term),
    );
    const sql = `select ${table.selection} from ${table.name}
      where ${filter} order by ${order}`;
    return limit === undefined
      ? query(sql, [businessId, ...params])
      : query(`${sql} limit ?`, [businessId, ...params, limit]);
  }

  // Rows travel as one array for each column, so any number is one statement.
  const asArrays = (columns, rows) => ({
    names: ['version', ...columns.map(column => column.name)],
    source: `unnest(?::bigint[], ${columns.map(({ type }) => `?::${type}[]`)})`,
    params: [
      rows.map(nextVersion),
      ...columns.map(({ field, encode }) =>
        rows.map(row => encode(row[field])),
      ),
    ],
  });

  return {
    find,
    ...lookupsBy(find),

    async insert(collection, rows) {
      if (rows.length === 0) {
        return;
      }
      const table = tables[collection];
      const given = asArrays(Object.values(table.columns), rows);
      await query(
        `insert into ${table.name} (business_id, ${given.names})
         select ?, * from ${given.source}`,
        [businessId, ...given.params],
      );
    },

    async update(collection, patches) {
      const table = tables[collection];
      for (const { fields, rows } of groupPatches(collection, patches)) {
        const columns = fields.map(field => table.columns[field]);
        const given = asArrays([table.columns.id, ...columns], rows);
        const assignments = columns.map(
          ({ name }) => `${name} = given.${name}`,
        );
        await query(
          `update ${table.name} as target
           set version = given.version, ${assignments}
           from ${given.source} as given (${given.names})
           where target.business_id = ? and target.id = given.id
             and target.id = any(?)`,
          [...given.params, businessId, rows.map(row => row.id)],
        );
      }
    },
  };
}
