import { migrate } from '../../server/src/migrations/index.js';
import { connectToPostgres } from '../../server/src/store/connect.js';
import { createPostgresStore } from '../../server/src/store/index.js';
import {
  asAdministrator,
  createDatabase,
  databaseNames,
  dropDatabase,
  urlOf,
} from '../postgres.js';
import { seedDemo } from './seedDemo.js';

const UNFINISHED = 'dalguji_seeding';

async function seed(name, clock) {
  await dropDatabase(name);
  await createDatabase(name);
  const knex = connectToPostgres(urlOf(name));
  try {
    await migrate(knex);
    await seedDemo({ store: createPostgresStore(knex), clock });
    await knex.raw('analyze');
  } finally {
    await knex.destroy();
  }
}

/**
 * Makes a database of this name with the demo in it, unless there is one. It gets
 * its name last, so an interrupted run leaves no half-filled demo behind.
 */
export async function ensureDemoDatabase(name, { clock, onSeed }) {
  const exists = async () => (await databaseNames()).includes(name);
  if (await exists()) {
    return;
  }
  await asAdministrator(async client => {
    await client.query('select pg_advisory_lock(hashtext($1))', [UNFINISHED]);
    if (!(await exists())) {
      onSeed?.();
      await seed(UNFINISHED, clock);
      await client.query(`alter database ${UNFINISHED} rename to ${name}`);
    }
  });
}
