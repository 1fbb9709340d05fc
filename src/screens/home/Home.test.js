import { addDays, dayOf } from '@dalguji/core/days.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { anId } from '../../../test/builders.js';
import { renderScreen } from '../../../test/renderScreen.js';
import { HomeScreen } from './HomeScreen.js';

const tap = async name =>
  fireEvent.press(await screen.findByRole('button', { name }));

async function aSaleWithNoStock({ add, perform }) {
  const product = await add('products');
  const client = await add('clients');
  await perform('postSale', {
    id: anId(),
    clientId: client.id,
    date: dayOf(Date.now()),
    lines: [
      { productId: product.id, qty: 3000, unitPrice: 1000, taxType: 'taxable' },
    ],
  });
}

async function aPlannedRound(
  { add, perform, driver },
  date = dayOf(Date.now()),
) {
  const client = await add('clients');
  const order = await add('orders', {
    clientId: client.id,
    deliveryDate: date,
  });
  const list = {
    id: anId(),
    date,
    driverId: driver.id,
    stops: [{ id: anId(), orderId: order.id }],
  };
  await perform('saveLists', { lists: [list] });
  return { listId: list.id };
}

test('the checklist stays while there are products but no client', async () => {
  await renderScreen(HomeScreen, { seed: ({ add }) => add('products') });

  expect(await screen.findByText('1 of 2 done')).toBeOnTheScreen();
});

test('the checklist is gone once there is a product and a client', async () => {
  await renderScreen(HomeScreen, { seed: aSaleWithNoStock });
  await screen.findByText('Recent activity');

  expect(screen.queryByText('Set up your business')).toBeNull();
});

async function aProductAndAClient({ add }) {
  await add('products');
  await add('clients');
}

test('after the checklist, Home offers to bring in the opening stock', async () => {
  const { route } = await renderScreen(HomeScreen, {
    seed: aProductAndAClient,
  });
  await tap(/Bring in your stock/);

  expect(route()).toMatchObject({ name: 'Import', params: { kind: 'stock' } });
});

test('a clerk is offered no step that only the owner can take', async () => {
  await renderScreen(HomeScreen, { as: 'clerk', seed: aProductAndAClient });
  await screen.findByText('Before your first sale');

  expect(screen.queryByText('Complete your details')).toBeNull();
});

test('the next steps are gone after the first sale', async () => {
  await renderScreen(HomeScreen, { seed: aSaleWithNoStock });
  await screen.findByText('Recent activity');

  expect(screen.queryByText('Before your first sale')).toBeNull();
});

test.each([
  ["Today's sales ₩3,300", 'Sales'],
  ['Receivables ₩3,300', 'Collections'],
  ['Low stock 1', 'Products'],
])('the figure "%s" opens %s', async (figure, list) => {
  const { route } = await renderScreen(HomeScreen, { seed: aSaleWithNoStock });
  await tap(figure);

  expect(route().name).toBe(list);
});

test('low stock is among the things to do', async () => {
  const { route } = await renderScreen(HomeScreen, { seed: aSaleWithNoStock });
  fireEvent.press(await screen.findByText('To do'));
  await tap('1 product is running low');

  expect(route()).toEqual({ name: 'Products', params: { lowStock: true } });
});

test('a clerk has no Employees tile', async () => {
  await renderScreen(HomeScreen, { as: 'clerk' });
  await screen.findByText('Reports');

  expect(screen.queryByText('Employees')).toBeNull();
});

test("a driver sees none of the business's figures", async () => {
  await renderScreen(HomeScreen, { as: 'driver', seed: aSaleWithNoStock });
  await screen.findByText('No deliveries for you yet');

  expect(screen.queryByText('₩3,300')).toBeNull();
});

test("a driver's big button leads from a planned round to loading the van", async () => {
  const { route, seeded } = await renderScreen(HomeScreen, {
    as: 'driver',
    seed: aPlannedRound,
  });
  await tap('Load and start');

  expect(route()).toEqual({ name: 'LoadingSheet', params: seeded });
});

test("a round left open yesterday does not hide today's", async () => {
  const { route, seeded } = await renderScreen(HomeScreen, {
    as: 'driver',
    async seed(business) {
      await aPlannedRound(business, addDays(dayOf(Date.now()), -1));
      return aPlannedRound(business);
    },
  });

  fireEvent.press(await screen.findByText('Next round'));

  expect(route()).toEqual({ name: 'LoadingSheet', params: seeded });
});

test('a Korean phone gets Home in Korean', async () => {
  await renderScreen(HomeScreen, { language: 'ko', seed: aSaleWithNoStock });

  expect(await screen.findByLabelText('오늘 매출 3,300원')).toBeOnTheScreen();
});

test('a driver is told when a delivery of his was not recorded', async () => {
  async function seed({ add, users }) {
    await add('attention', {
      kind: 'refused',
      state: 'open',
      op: 'completeStop',
      userId: users.driver.id,
    });
  }
  await renderScreen(HomeScreen, { as: 'driver', seed });

  expect(await screen.findByText('1 entry was not recorded')).toBeVisible();
});
