import { dayOf, timeAt } from '@dalguji/core/days.js';
import { screen } from '@testing-library/react-native';
import { aDeliveryDay } from '../../../test/deliveryDay.js';
import { renderScreen } from '../../../test/renderScreen.js';
import { RoundScreen } from '../round/RoundScreen.js';
import { DeliveriesScreen } from './DeliveriesScreen.js';

/** A van that should have left at midnight, for a second stop that closed soon after. */
async function seed(business) {
  const day = await aDeliveryDay(business);
  const date = dayOf(Date.now());
  const departAt = timeAt(date, '00:00');
  async function stopAt(fields) {
    const client = await day.add('clients', { lat: 37.5, lng: 127, ...fields });
    const order = await day.addOrder({ clientId: client.id });
    return { ...day.stopFor(order), driveSeconds: 60, eta: departAt };
  }
  const stops = [
    await stopAt({ name: '바다횟집' }),
    await stopAt({ name: '달빛분식', receiveUntil: '00:01' }),
  ];
  const list = await day.saveList({ date, departAt, stops });
  return { listId: list.id };
}

test("the day's lists show which van is running late", async () => {
  await renderScreen(DeliveriesScreen, { seed });

  expect(
    await screen.findByText('Running late for: 달빛분식'),
  ).toBeOnTheScreen();
});

test("the driver's map warns of a late stop further on", async () => {
  await renderScreen(RoundScreen, { as: 'driver', seed });

  expect(
    await screen.findByText('Running late for: 달빛분식'),
  ).toBeOnTheScreen();
});
