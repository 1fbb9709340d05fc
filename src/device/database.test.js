import { open } from '@op-engineering/op-sqlite';
import { createSqlJsDatabase } from '../../dev/sqlJsDatabase.js';
import { database } from './database.js';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));

const IN_MEMORY = 2;

test('a large write needs no temporary folder, which Android 12 lacks', async () => {
  const sqlite = await createSqlJsDatabase().open('phone');
  open.mockReturnValue({
    execute: async sql => ({ rows: await sqlite.execute(sql) }),
  });

  const db = await database.open('phone');

  expect(await db.execute('PRAGMA temp_store')).toEqual([
    { temp_store: IN_MEMORY },
  ]);
});
