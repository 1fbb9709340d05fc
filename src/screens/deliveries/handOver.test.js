import { dayOf } from '@dalguji/core/days.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { aDeliveryDay } from '../../../test/deliveryDay.js';
import { renderScreen } from '../../../test/renderScreen.js';
import { DeliveryListScreen } from './DeliveryListScreen.js';

const HOUR_MS = 60 * 60 * 1000;

/** Gives the clerk both stops of a van whose start has not reached the office. */
async function handOverListLeavingIn(hours) {
  const departAt = new Date(Date.now() + hours * HOUR_MS).toISOString();
  const app = await renderScreen(DeliveryListScreen, {
    async seed(business) {
      const day = await aDeliveryDay(business);
      const orders = [await day.addOrder(), await day.addOrder()];
      const stops = orders.map(day.stopFor);
      const date = dayOf(departAt);
      const list = await day.saveList({ date, departAt, stops });
      return { listId: list.id, orders };
    },
  });
  fireEvent.press(await screen.findByText('Hand over'));
  fireEvent.press(await screen.findByText(app.users.clerk.displayName));
  return app;
}

test('a list that is not yet due to leave is handed over at once', async () => {
  await handOverListLeavingIn(1);

  expect(await screen.findByText('2 stops handed over')).toBeOnTheScreen();
});

test('a van that may have left offline is asked about first', async () => {
  await handOverListLeavingIn(-1);

  expect(await screen.findByText(/may have left already/)).toBeOnTheScreen();
});

test('a stop that goes while the question is open is not handed over', async () => {
  const { db, seeded } = await handOverListLeavingIn(-1);
  await screen.findByText(/Call first/);
  await act(() => db.perform('cancelOrders', { ids: [seeded.orders[0].id] }));

  fireEvent.press(screen.getAllByText('Hand over').at(-1));

  expect(await screen.findByText('1 stop handed over')).toBeOnTheScreen();
});

test('a van on the road keeps the stop that it is driving to', async () => {
  const { db, users, seeded } = await renderScreen(DeliveryListScreen, {
    async seed(business) {
      const day = await aDeliveryDay(business);
      async function orderAt(lat) {
        const client = await day.add('clients', { lat, lng: 127 });
        return day.addOrder({ clientId: client.id });
      }
      const farStop = day.stopFor(await orderAt(37.6));
      const running = await day.saveList({
        driverId: day.clerk.id,
        startLat: 37.5,
        startLng: 127,
        stops: [farStop],
      });
      await day.perform('startRound', { listId: running.id });
      const nearby = await day.assign([await orderAt(37.51)]);
      return { listId: nearby.id, farStop };
    },
  });

  fireEvent.press(await screen.findByText('Hand over'));
  fireEvent.press(await screen.findByText(users.clerk.displayName));

  await screen.findByText('1 stop handed over');
  expect(await db.store.get('stops', seeded.farStop.id)).toMatchObject({
    seq: 1,
  });
});
