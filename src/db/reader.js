import { createSqliteStore } from './sqliteStore.js';
import { decodeRows } from './tables.js';

/** The ways to read a user's database: what a screen's query is given. */
export function createReader(execute, user) {
  const { get, getMany, find } = createSqliteStore(execute);
  return {
    user,
    store: { get, getMany, find },
    all: execute,

    async first(sql, params) {
      const [row = null] = await execute(sql, params);
      return row;
    },

    /** Like `all`, with the collection's json and bool fields decoded. */
    async rows(collection, sql, params) {
      return decodeRows(collection, await execute(sql, params));
    },
  };
}
