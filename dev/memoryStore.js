import { completeRow } from '@dalguji/core/schema/completeRow.js';
import { collections } from '@dalguji/core/schema/index.js';

const COMPARISONS = {
  gt: (value, bound) => value !== null && value > bound,
  gte: (value, bound) => value !== null && value >= bound,
  lt: (value, bound) => value !== null && value < bound,
  lte: (value, bound) => value !== null && value <= bound,
  not: (value, other) => value !== other,
};

function meets(value, condition) {
  if (Array.isArray(condition)) {
    return condition.includes(value);
  }
  if (condition !== null && typeof condition === 'object') {
    return Object.entries(condition).every(([name, bound]) =>
      COMPARISONS[name](value, bound),
    );
  }
  return value === condition;
}

const inOrder = orderBy => (a, b) => {
  for (const term of orderBy) {
    const name = term.replace('-', '');
    if (a[name] !== b[name]) {
      const ascending = a[name] < b[name] ? -1 : 1;
      return term === name ? ascending : -ascending;
    }
  }
  return 0;
};

/** One business's rows in memory, behind the store that actions run against. */
export function createMemoryStore() {
  const tables = Object.fromEntries(
    Object.keys(collections).map(name => [name, new Map()]),
  );
  const copyOf = row => JSON.parse(JSON.stringify(row));

  return {
    async get(collection, id) {
      return copyOf(tables[collection].get(id) ?? null);
    },

    async getMany(collection, ids) {
      const table = tables[collection];
      return new Map(
        ids.filter(id => table.has(id)).map(id => [id, copyOf(table.get(id))]),
      );
    },

    async find(collection, where = {}, { orderBy = ['id'], limit } = {}) {
      const conditions = Object.entries(where);
      return [...tables[collection].values()]
        .filter(row =>
          conditions.every(([name, condition]) => meets(row[name], condition)),
        )
        .sort(inOrder(orderBy))
        .slice(0, limit)
        .map(copyOf);
    },

    async insert(collection, rows) {
      for (const row of rows) {
        if (tables[collection].has(row.id)) {
          throw new Error(`${collection} already has ${row.id}`);
        }
        tables[collection].set(row.id, completeRow(collection, copyOf(row)));
      }
    },

    async update(collection, patches) {
      const table = tables[collection];
      for (const patch of patches.filter(({ id }) => table.has(id))) {
        table.set(
          patch.id,
          completeRow(collection, { ...table.get(patch.id), ...copyOf(patch) }),
        );
      }
    },
  };
}
