import initSqlJs from 'sql.js';
import { createMemoryDisk } from './standIns/memoryDisk.js';

function rowsOf(sqlite, sql, params) {
  const statement = sqlite.prepare(sql, params);
  try {
    const columns = statement.getColumnNames();
    const rows = [];
    while (statement.step()) {
      const values = statement.get();
      const row = {};
      columns.forEach((column, index) => {
        row[column] = values[index];
      });
      rows.push(row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

/**
 * The device's database on sql.js, for Node and the browser. `execute` runs one
 * statement. A database lives in memory and reaches `disk` when it is saved or
 * closed.
 */
export function createSqlJsDatabase({
  disk = createMemoryDisk(),
  locateFile,
} = {}) {
  async function open(name) {
    const { Database } = await initSqlJs({ locateFile });
    const sqlite = new Database(await disk.read(name));
    const save = () => disk.write(name, sqlite.export());

    return {
      execute: async (sql, params) => rowsOf(sqlite, sql, params),
      save,
      async close() {
        await save();
        sqlite.close();
      },
    };
  }

  return { open, remove: name => disk.remove(name) };
}
