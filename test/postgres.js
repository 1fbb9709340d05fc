import { randomUUID } from 'node:crypto';
import { createDatabase, dropDatabase, urlOf } from '../dev/postgres.js';
import { migrate } from '../server/src/migrations/index.js';
import { connectToPostgres } from '../server/src/store/connect.js';
import { createPostgresStore } from '../server/src/store/index.js';

/** A PostgreSQL database with no tables, for one test file alone. */
export async function anEmptyDatabase({ poolSize = 5 } = {}) {
  const name = `dalguji_test_${randomUUID().replaceAll('-', '')}`;
  await createDatabase(name);
  const knex = connectToPostgres(urlOf(name), { poolSize });
  return {
    name,
    url: urlOf(name),
    knex,
    async drop() {
      await knex.destroy();
      await dropDatabase(name);
    },
  };
}

/** The same, migrated and with its store: {url, knex, store, drop}. */
export async function aDatabase(options) {
  const database = await anEmptyDatabase(options);
  await migrate(database.knex);
  return { ...database, store: createPostgresStore(database.knex) };
}
