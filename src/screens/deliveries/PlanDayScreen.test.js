import { addDays, dayOf, timeAt } from '@dalguji/core/days.js';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aDeliveryDay } from '../../../test/deliveryDay.js';
import { renderScreen } from '../../../test/renderScreen.js';
import { PlanDayScreen } from './PlanDayScreen.js';

const date = addDays(dayOf(Date.now()), 2);

const planAfter = prepare =>
  renderScreen(PlanDayScreen, {
    params: { date },
    seed: async business => prepare(await aDeliveryDay(business)),
  });

test('a plan that would leave while its driver is on another list says so', async () => {
  await planAfter(async day => {
    const stop = day.stopFor(await day.addOrder());
    await day.saveList({
      date,
      departAt: timeAt(date, '11:00'),
      stops: [{ ...stop, eta: timeAt(date, '11:20') }],
    });
  });

  expect(await screen.findByText(/Leave after 11:20/)).toBeOnTheScreen();
});

test('a client with no location can be placed before planning', async () => {
  const { route } = await planAfter(day =>
    day.addOrder({ deliveryDate: date }),
  );

  fireEvent.press(await screen.findByText('Place it'));

  await waitFor(() => expect(route().name).toBe('ClientPin'));
});

test('the warning counts every client with no location', async () => {
  await planAfter(async day => {
    const other = await day.add('clients');
    await day.addOrder({ deliveryDate: date });
    await day.addOrder({ deliveryDate: date, clientId: other.id });
  });

  expect(
    await screen.findByText(/and 1 more have no location/),
  ).toBeOnTheScreen();
});
