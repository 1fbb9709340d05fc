import { fireEvent, screen } from '@testing-library/react-native';
import { aDeliveryDay } from '../../../test/deliveryDay.js';
import { renderScreen } from '../../../test/renderScreen.js';
import { ArriveScreen } from './ArriveScreen.js';
import { CloseRoundScreen } from './CloseRoundScreen.js';
import { RoundScreen } from './RoundScreen.js';

/** A driver who left with two orders. The office has since cancelled the first. */
async function seed(business) {
  const day = await aDeliveryDay(business);
  const client = await day.add('clients', { name: '달빛분식' });
  const order = await day.addOrder({ clientId: client.id });
  const list = await day.assign([order, await day.addOrder()]);
  const params = { listId: list.id, stopId: list.stops[0].id };
  const load = [{ id: params.stopId, loadedLines: order.lines }];
  await day.perform('startRound', { listId: list.id, load });
  await day.perform('cancelOrders', { ids: [order.id] });
  return params;
}

const open = component => renderScreen(component, { as: 'driver', seed });

test('the map names a stop that the office has taken off', async () => {
  await open(RoundScreen);

  expect(
    await screen.findByText('Taken off by the office: 달빛분식'),
  ).toBeOnTheScreen();
});

test('a driver at the door of a cancelled order is told before he unloads', async () => {
  await open(ArriveScreen);

  expect(await screen.findByText(/before you unload/)).toBeOnTheScreen();
});

test('he is told too if the order of his failed stop has gone to another van', async () => {
  await renderScreen(ArriveScreen, {
    as: 'driver',
    async seed(business) {
      const day = await aDeliveryDay(business);
      const order = await day.addOrder();
      const [stop] = (await day.assign([order])).stops;
      await day.fail(stop);
      await day.assign([order], day.clerk);
      return { stopId: stop.id };
    },
  });

  expect(await screen.findByText(/before you unload/)).toBeOnTheScreen();
});

test('closing a round with a stop left asks first', async () => {
  await open(CloseRoundScreen);

  fireEvent.press(await screen.findByText('Close round'));

  expect(await screen.findByText('1 stop is still left')).toBeOnTheScreen();
});

test('the summary says when a delivery of the round was not recorded', async () => {
  await renderScreen(CloseRoundScreen, {
    as: 'driver',
    async seed(business) {
      const params = await seed(business);
      await business.add('attention', {
        kind: 'refused',
        state: 'open',
        op: 'completeStop',
        payload: { stopId: params.stopId },
        userId: business.driver.id,
      });
      return params;
    },
  });

  expect(await screen.findByText(/1 entry was not recorded/)).toBeOnTheScreen();
});
