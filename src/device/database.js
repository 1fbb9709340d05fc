import { open } from '@op-engineering/op-sqlite';

const openFile = name => open({ name: `${name}.sqlite` });

export const database = {
  async open(name) {
    const sqlite = openFile(name);
    return {
      execute: async (sql, params) => (await sqlite.execute(sql, params)).rows,
      close: async () => sqlite.close(),
    };
  },

  remove: async name => openFile(name).delete(),
};
