import { shareConnection } from './connection.js';

const PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  // A sale that was saved must outlive a flat battery.
  'PRAGMA synchronous = FULL',
  'PRAGMA cache_size = -16000',
];

async function executeAll(execute, statements) {
  for (const statement of statements) {
    await execute(statement);
  }
}

async function migrate(execute, migrations) {
  const [{ user_version: done }] = await execute('PRAGMA user_version');
  if (done < migrations.length) {
    await executeAll(execute, migrations.slice(done).flat());
    await execute(`PRAGMA user_version = ${migrations.length}`);
  }
}

/** Opens one of the device's databases and runs the migrations that it lacks. */
export async function openConnection(database, name, migrations) {
  const connection = shareConnection(await database.open(name));
  await connection.read(execute => executeAll(execute, PRAGMAS));
  await connection.transaction(execute => migrate(execute, migrations));
  return connection;
}
