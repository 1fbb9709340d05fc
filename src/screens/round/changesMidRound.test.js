import { ONE } from '@dalguji/core/amounts.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { aDeliveryDay } from '../../../test/deliveryDay.js';
import { renderScreen } from '../../../test/renderScreen.js';
import { LoadingSheetScreen } from './LoadingSheetScreen.js';
import { RoundScreen } from './RoundScreen.js';

/** A list of one stop, and an order of 달빛분식's that is not on it. */
async function aListAndALateOrder(business) {
  const day = await aDeliveryDay(business);
  const list = await day.assign([await day.addOrder()]);
  const client = await day.add('clients', { name: '달빛분식' });
  const order = await day.addOrder({ clientId: client.id });
  const longerList = { ...list, stops: [...list.stops, day.stopFor(order)] };
  return { day, list, order, longerList };
}

function leave(day, list) {
  const loadedLines = [{ productId: day.rice.id, qty: 3 * ONE }];
  const load = list.stops.map(({ id }) => ({ id, loadedLines }));
  return day.perform('startRound', { listId: list.id, load });
}

test('a loading tick comes off when the office adds more of that product', async () => {
  const { db, seeded } = await renderScreen(LoadingSheetScreen, {
    async seed(business) {
      const { list, longerList } = await aListAndALateOrder(business);
      return { listId: list.id, longerList };
    },
  });
  fireEvent.press(await screen.findByRole('checkbox'));
  await screen.findByRole('checkbox', { checked: true });

  await act(() => db.perform('saveLists', { lists: [seeded.longerList] }));

  expect(
    await screen.findByRole('checkbox', { checked: false }),
  ).toBeOnTheScreen();
});

test('the map names a stop that was added after the van left', async () => {
  await renderScreen(RoundScreen, {
    as: 'driver',
    async seed(business) {
      const { day, list, longerList } = await aListAndALateOrder(business);
      await leave(day, list);
      await day.saveList(longerList);
      return { listId: list.id };
    },
  });

  expect(
    await screen.findByText('Added since loading: 달빛분식'),
  ).toBeOnTheScreen();
});
