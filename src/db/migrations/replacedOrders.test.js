import { createSqlJsDatabase } from '../../../dev/sqlJsDatabase.js';
import { openConnection } from '../openConnection.js';
import { createSqliteStore } from '../sqliteStore.js';
import { migrations } from './index.js';
import { statements } from './replacedOrders.js';

test('an earlier import opens whole, as having replaced nothing', async () => {
  const database = createSqlJsDatabase();
  const earlier = migrations.slice(0, migrations.indexOf(statements));
  const old = await openConnection(database, 'db', earlier);
  await old.execute("INSERT INTO imports (id, orderCount) VALUES ('sheet', 3)");
  await old.close();

  const { execute } = await openConnection(database, 'db', migrations);

  expect(await createSqliteStore(execute).find('imports')).toMatchObject([
    { id: 'sheet', orderCount: 3, replaced: null },
  ]);
});
