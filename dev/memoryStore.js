import { Problem } from '@dalguji/core/Problem.js';
import { completeRow } from '@dalguji/core/schema/completeRow.js';
import { collections } from '@dalguji/core/schema/index.js';
import { conditionsOf, orderOf } from '@dalguji/core/store/conditions.js';

function oneOf(values) {
  const wanted = new Set(values);
  return value => wanted.has(value);
}

const TESTS = {
  equals: wanted => value => value !== null && value === wanted,
  not: other => value => value !== other,
  in: oneOf,
  inOrNull: oneOf,
  isNull: () => value => value === null,
  notNull: () => value => value !== null,
  gt: bound => value => value !== null && value > bound,
  gte: bound => value => value !== null && value >= bound,
  lt: bound => value => value !== null && value < bound,
  lte: bound => value => value !== null && value <= bound,
};

function matcherOf(collection, where) {
  const checks = conditionsOf(collection, where).map(
    ({ field, test, value }) => ({ field, passes: TESTS[test](value) }),
  );
  return row => checks.every(({ field, passes }) => passes(row[field]));
}

const comesFirst = (a, b) => a === null || (b !== null && a < b);

const inOrder = terms => (a, b) => {
  const term = terms.find(({ field }) => a[field] !== b[field]);
  return comesFirst(a[term.field], b[term.field]) === term.descending ? 1 : -1;
};

const copyOf = row => JSON.parse(JSON.stringify(row));

export const emptyTables = () =>
  Object.fromEntries(Object.keys(collections).map(name => [name, new Map()]));

/**
 * One business's rows in memory, behind the store that actions run against.
 * `onWrite(collection, id)` is called before each row is written.
 */
export function createMemoryStore({
  tables = emptyTables(),
  onWrite = () => {},
} = {}) {
  function write(collection, fields) {
    onWrite(collection, fields.id);
    tables[collection].set(fields.id, completeRow(collection, fields));
  }

  return {
    async get(collection, id) {
      return copyOf(tables[collection].get(id) ?? null);
    },

    async getMany(collection, ids) {
      const table = tables[collection];
      const known = ids.filter(id => table.has(id)).sort();
      return new Map(known.map(id => [id, copyOf(table.get(id))]));
    },

    async find(collection, where = {}, { orderBy, limit } = {}) {
      return [...tables[collection].values()]
        .filter(matcherOf(collection, where))
        .sort(inOrder(orderOf(collection, orderBy)))
        .slice(0, limit)
        .map(copyOf);
    },

    async insert(collection, rows) {
      for (const row of rows) {
        if (tables[collection].has(row.id)) {
          throw new Problem('sync.alreadyRecorded');
        }
        write(collection, copyOf(row));
      }
    },

    async update(collection, patches) {
      const table = tables[collection];
      for (const patch of patches.filter(({ id }) => table.has(id))) {
        write(collection, { ...table.get(patch.id), ...copyOf(patch) });
      }
    },
  };
}
