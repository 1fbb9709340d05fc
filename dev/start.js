// `npm run dev`: the real server on a development database. --reset seeds it anew.
import { createPostgresAddressBook } from '../server/src/addresses/postgresAddressBook.js';
import { migrate } from '../server/src/migrations/index.js';
import { connectToPostgres } from '../server/src/store/connect.js';
import { createPostgresStore } from '../server/src/store/index.js';
import { systemClock } from '../server/src/systemClock.js';
import { ensureDemoDatabase } from './demo/demoDatabase.js';
import { dropDatabase, urlOf } from './postgres.js';
import { runDevelopment } from './runDevelopment.js';

const DATABASE = 'dalguji_dev';

await runDevelopment(async () => {
  if (process.argv.includes('--reset')) {
    await dropDatabase(DATABASE);
  }
  await ensureDemoDatabase(DATABASE, {
    clock: systemClock,
    onSeed: () => console.log(`Creating ${DATABASE} with the demo wholesaler…`),
  });
  const knex = connectToPostgres(urlOf(DATABASE));
  await migrate(knex);
  return {
    store: createPostgresStore(knex),
    addressBook: createPostgresAddressBook(knex),
  };
});
