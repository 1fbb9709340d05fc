import { timeAt } from '@dalguji/core/days.js';
import { TODAY } from '../../../test/builders.js';
import { aPhoneBusiness } from '../../../test/phone.js';
import { hoursOfMonth, workLogToOpen } from './workLogs.js';

async function aClosedRound() {
  const { db, driver, add } = await aPhoneBusiness();
  const list = await add('deliveryLists', {
    date: TODAY,
    driverId: driver.id,
    departAt: timeAt(TODAY, '08:00'),
    closedAt: timeAt(TODAY, '14:20'),
  });
  const open = () => workLogToOpen(db, { listId: list.id, userId: driver.id });
  return { driver, list, add, open };
}

test("a closed round's entry runs from its departure to its closing", async () => {
  const { open } = await aClosedRound();

  expect(await open()).toMatchObject({
    date: TODAY,
    startTime: '08:00',
    endTime: '14:20',
  });
});

test('a driver who was at a door before the planned departure started then', async () => {
  const { list, add, open } = await aClosedRound();

  await add('stops', { listId: list.id, arrivedAt: timeAt(TODAY, '07:35') });

  expect((await open()).startTime).toBe('07:35');
});

test('a round that has an entry opens it, instead of a second one', async () => {
  const { driver, list, add, open } = await aClosedRound();

  const entry = await add('workLogs', {
    userId: driver.id,
    date: TODAY,
    deliveryListId: list.id,
  });

  expect((await open()).id).toBe(entry.id);
});

test('a round ends the entry that its driver began that morning', async () => {
  const { driver, list, add, open } = await aClosedRound();

  const { id } = await add('workLogs', {
    userId: driver.id,
    date: TODAY,
    startTime: '06:30',
  });

  expect(await open()).toMatchObject({
    id,
    startTime: '06:30',
    endTime: '14:20',
    deliveryListId: list.id,
  });
});

test("a month's hours count a split shift as one day, and no other month", async () => {
  const { db, driver, add } = await aPhoneBusiness();
  const work = (date, startTime, endTime) =>
    add('workLogs', { userId: driver.id, date, startTime, endTime });
  await work('2027-01-31', '06:00', '10:00');
  await work('2027-01-31', '14:00', '15:30');
  await work('2027-02-01', '06:00', '10:00');

  expect(await hoursOfMonth(db, { month: '2027-01' })).toMatchObject([
    { days: 1, minutes: 330 },
  ]);
});
