import { createSqlJsDatabase } from '../sqlJsDatabase.js';

const SAVE_DELAY_MS = 100;

const isBegin = sql => /^\s*BEGIN\b/i.test(sql);
const isEnd = sql => /^\s*(COMMIT|ROLLBACK)\s*;?\s*$/i.test(sql);

/**
 * Saves a connection shortly after each change. A save copies the whole file,
 * which SQLite allows only between transactions.
 */
function withAutosave(connection) {
  let inTransaction = false;
  let savedChanges = null;
  let timer;

  async function flush() {
    clearTimeout(timer);
    const [{ changes }] = await connection.execute(
      'SELECT total_changes() AS changes',
    );
    if (!inTransaction && changes !== savedChanges) {
      savedChanges = changes;
      await connection.save();
    }
  }

  return {
    flush,
    execute(sql, params) {
      inTransaction = isBegin(sql) || (inTransaction && !isEnd(sql));
      clearTimeout(timer);
      if (!inTransaction) {
        timer = setTimeout(flush, SAVE_DELAY_MS);
      }
      return connection.execute(sql, params);
    },
    close() {
      clearTimeout(timer);
      return connection.close();
    },
  };
}

/** The device's database, kept on `disk` so that it survives a reload. */
export function createSavedDatabase(disk) {
  const locateFile = file => `/sql.js/${file}`;
  const database = createSqlJsDatabase({ disk, locateFile });
  const connections = new Set();

  async function open(name) {
    const connection = withAutosave(await database.open(name));
    connections.add(connection);
    return {
      execute: connection.execute,
      close() {
        connections.delete(connection);
        return connection.close();
      },
    };
  }

  const flush = () => Promise.all([...connections].map(each => each.flush()));

  return { open, remove: database.remove, flush };
}
