import { aPhoneBusiness } from '../../../test/phone.js';
import { countStopsLeft, employees } from './team.js';

test('employees are listed by rank, and the deactivated last', async () => {
  const { db, add } = await aPhoneBusiness();
  await add('users', { role: 'owner', active: false });

  const rows = await employees(db, { limit: 10, offset: 0 });

  expect(rows.map(row => row.role)).toEqual([
    'owner',
    'office',
    'driver',
    'owner',
  ]);
});

test('a driver on the road has only his undelivered stops left', async () => {
  const { db, add, driver } = await aPhoneBusiness();
  const list = await add('deliveryLists', {
    driverId: driver.id,
    state: 'inProgress',
  });
  await add('stops', { listId: list.id, result: 'done' });
  await add('stops', { listId: list.id, result: 'pending' });

  expect(await countStopsLeft(db, { userId: driver.id })).toBe(1);
});
