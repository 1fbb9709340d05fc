import { aPhoneBusiness } from '../../../test/phone.js';
import { employees } from './team.js';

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
