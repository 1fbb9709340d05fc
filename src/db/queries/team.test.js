import { timeAt } from '@dalguji/core/days.js';
import { TODAY } from '../../../test/builders.js';
import { aPhoneBusiness } from '../../../test/phone.js';
import { employees, enteredSince } from './team.js';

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

test('a restore would lose a back-dated sale that was entered after the backup', async () => {
  const { db, add } = await aPhoneBusiness();
  await add('documents', {
    kind: 'sale',
    date: TODAY,
    at: timeAt(TODAY, '08:00'),
  });
  await add('documents', {
    kind: 'sale',
    date: '2026-12-30',
    at: timeAt(TODAY, '10:00'),
  });

  const { documents } = await enteredSince(db, {
    time: timeAt(TODAY, '09:00'),
  });

  expect(documents).toBe(1);
});

test('a restore would forget the filing of an invoice that was issued before the backup', async () => {
  const { db, add } = await aPhoneBusiness();
  await add('taxInvoices', {
    date: TODAY,
    issuedAt: timeAt(TODAY, '08:00'),
    filedAt: timeAt(TODAY, '10:00'),
  });

  const lost = await enteredSince(db, { time: timeAt(TODAY, '09:00') });

  expect(lost).toMatchObject({ taxInvoices: 0, filings: 1 });
});
