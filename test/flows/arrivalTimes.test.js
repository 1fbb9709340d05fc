import { timeAt } from '@dalguji/core/days.js';
import { aWorldWithOrders } from '../aWorldWithOrders.js';
import { anId } from '../builders.js';

// Every world begins at 08:45, and Shop 1 is twenty minutes away.
const JUST_AFTER_NINE = /09:0\d/;

async function aListPlannedFor(hour, firstClient) {
  const { world, date, orders } = await aWorldWithOrders(1, { firstClient });
  const [{ id: orderId }] = orders;
  const eta = timeAt(date, `${hour}:20`);
  const list = {
    id: anId(),
    date,
    driverId: world.users.driver.id,
    departAt: timeAt(date, `${hour}:00`),
    stops: [{ id: anId(), orderId, driveSeconds: 20 * 60, eta }],
  };
  await world.perform('saveLists', { lists: [list] });
  return { world, orderId, listId: list.id };
}

async function orderAsOfficeSeesIt(world, orderId) {
  const office = await world.openPhone({ as: 'clerk' });
  await office.navigate('Order', { orderId });
  await office.see('Arriving about');
  return office.text();
}

test("an early start moves the driver's next stop, with no network", async () => {
  const { world, listId } = await aListPlannedFor('14');
  const driver = await world.openPhone({ as: 'driver' });
  await driver.see('14:20');
  await driver.setOnline(false);

  await driver.navigate('Round', { listId });

  await driver.see(JUST_AFTER_NINE);
  expect(await driver.text()).not.toContain('14:20');
});

test("an early start moves the time on the office's order", async () => {
  const { world, listId, orderId } = await aListPlannedFor('14');

  await world.perform('startRound', { listId }, { as: 'driver' });

  expect(await orderAsOfficeSeesIt(world, orderId)).toMatch(JUST_AFTER_NINE);
});

test("an order says when a late van will miss its client's hours", async () => {
  const { world, orderId } = await aListPlannedFor('08', {
    receiveUntil: '08:30',
  });

  expect(await orderAsOfficeSeesIt(world, orderId)).toContain(
    'Late · by 08:30',
  );
});
