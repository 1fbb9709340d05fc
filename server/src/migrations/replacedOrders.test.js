import { anId } from '../../../test/builders.js';
import { anEmptyDatabase } from '../../../test/postgres.js';
import * as businesses from './businesses.js';
import * as catalog from './catalog.js';
import * as orders from './orders.js';
import * as replacedOrders from './replacedOrders.js';

let database;
beforeAll(async () => {
  database = await anEmptyDatabase();
});
afterAll(() => database.drop());

test('an earlier import opens whole, as having replaced nothing', async () => {
  const { knex } = database;
  for (const { up } of [businesses, catalog, orders]) {
    await up(knex);
  }
  const sheet = {
    business_id: anId(),
    id: anId(),
    version: 1,
    order_count: 3,
    undone: false,
  };
  await knex('imports').insert(sheet);

  await replacedOrders.up(knex);

  expect(await knex('imports')).toMatchObject([{ ...sheet, replaced: null }]);
});
