import { open } from '@op-engineering/op-sqlite';

const openFile = name => open({ name: `${name}.sqlite` });

export const database = {
  async open(name) {
    const sqlite = openFile(name);
    // Before Android 13 SQLite finds no folder for its temporary files, and a large
    // write or sort fails with "disk I/O error".
    await sqlite.execute('PRAGMA temp_store = MEMORY');
    return {
      execute: async (sql, params) => (await sqlite.execute(sql, params)).rows,
      close: async () => sqlite.close(),
    };
  },

  remove: async name => openFile(name).delete(),
};
