import { collections } from '@dalguji/core/schema/index.js';
import { tables } from '../server/src/store/tables.js';
import { aPhoneBusiness } from './phone.js';
import { aDatabase } from './postgres.js';

const SQLITE_TYPES = {
  text: 'TEXT',
  day: 'TEXT',
  time: 'TEXT',
  json: 'TEXT',
  int: 'INTEGER',
  won: 'INTEGER',
  qty: 'INTEGER',
  bool: 'INTEGER',
  real: 'REAL',
};

const POSTGRES_NAMES = {
  float8: 'double precision',
  timestamptz: 'timestamp with time zone',
};

const typesByName = columns =>
  Object.fromEntries(columns.map(({ name, type }) => [name, type]));

let postgres;
let phone;

beforeAll(async () => {
  postgres = await aDatabase();
  phone = await aPhoneBusiness();
});
afterAll(() => postgres.drop());

describe.each(Object.keys(collections))('%s', collection => {
  test('has the fields of the schema on a phone', async () => {
    const fields = Object.entries({ id: 'text', ...collections[collection] });
    const columns = await phone.db.all(`PRAGMA table_info(${collection})`);

    expect(typesByName(columns)).toEqual(
      Object.fromEntries(
        fields.map(([name, type]) => [name, SQLITE_TYPES[type]]),
      ),
    );
  });

  test('has the fields of the schema on the server', async () => {
    const table = tables[collection];
    const fields = Object.values(table.columns).map(({ name, type }) => ({
      name: name.replaceAll('"', ''),
      type: POSTGRES_NAMES[type] ?? type,
    }));
    const columns = await postgres
      .knex('information_schema.columns')
      .select('column_name as name', 'data_type as type')
      .where({ table_schema: 'public', table_name: table.name });

    expect(typesByName(columns)).toEqual({
      business_id: 'uuid',
      version: 'bigint',
      ...typesByName(fields),
    });
  });
});
