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

// Rows travel as one array for each column, so any number is one statement.
const namesOf = columns => ['version', ...columns.map(({ name }) => name)];
const arraysOf = columns =>
  `unnest(?::bigint[], ${columns.map(({ type }) => `?::${type}[]`)})`;

function insertInto(table) {
  const columns = Object.values(table.columns);
  const sql = `insert into ${table.name} (business_id, ${namesOf(columns)})
    select ?, * from ${arraysOf(columns)}`;
  return { sql, columns };
}

const INSERTS = Object.fromEntries(
  Object.entries(tables).map(([name, table]) => [name, insertInto(table)]),
);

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

  const asArrays = (columns, rows) => [
    rows.map(nextVersion),
    ...columns.map(({ field, encode }) => rows.map(row => encode(row[field]))),
  ];

  return {
    find,
    ...lookupsBy(find),

    async insert(collection, rows) {
      if (rows.length === 0) {
        return;
      }
      const { sql, columns } = INSERTS[collection];
      await query(sql, [businessId, ...asArrays(columns, rows)]);
    },

    async update(collection, patches) {
      const table = tables[collection];
      for (const { fields, rows } of groupPatches(collection, patches)) {
        const columns = fields.map(field => table.columns[field]);
        const given = [table.columns.id, ...columns];
        const assignments = columns.map(
          ({ name }) => `${name} = given.${name}`,
        );
        await query(
          `update ${table.name} as target
           set version = given.version, ${assignments}
           from ${arraysOf(given)} as given (${namesOf(given)})
           where target.business_id = ? and target.id = given.id
             and target.id = any(?)`,
          [...asArrays(given, rows), businessId, rows.map(row => row.id)],
        );
      }
    },
  };
}
