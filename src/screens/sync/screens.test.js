import { actionsByOp } from '@dalguji/core/actions/index.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { aClient, aProduct } from '../../../test/builders.js';
import { renderScreen } from '../../../test/renderScreen.js';
import words from '../../i18n/en/sync.json';
import { AttentionScreen } from './AttentionScreen.js';
import { SyncStatusScreen } from './SyncStatusScreen.js';

async function aRefusal({ add, users }) {
  await add('attention', {
    kind: 'refused',
    state: 'open',
    code: 'sync.beforeRestore',
    op: 'saveClients',
    payload: { clients: [aClient({ name: '바다횟집' })] },
    userId: users.clerk.id,
    at: '2027-01-08T00:00:00.000Z',
  });
}

test('every action has words that a user can read', () => {
  expect([...actionsByOp.keys()].filter(op => !words.ops[op])).toEqual([]);
});

test('work done offline is listed by what it is about', async () => {
  const { db } = await renderScreen(SyncStatusScreen);
  await screen.findByText('Nothing is waiting');

  await act(() =>
    db.perform('saveProducts', {
      products: [aProduct({ name: '간장' }), aProduct()],
    }),
  );

  expect(await screen.findByText('Saving a product')).toBeOnTheScreen();
  expect(screen.getByText(/간장 and 1 more/)).toBeOnTheScreen();
});

test('the author of refused work sees why, and that the owner decides', async () => {
  await renderScreen(AttentionScreen, { as: 'clerk', seed: aRefusal });

  expect(
    await screen.findByText(/before a backup was restored/),
  ).toBeOnTheScreen();
  expect(screen.getByText(/The owner will/)).toBeOnTheScreen();
  expect(screen.queryByText('Apply')).toBeNull();
});

test('the owner applies refused work after a confirmation', async () => {
  const { db } = await renderScreen(AttentionScreen, { seed: aRefusal });

  fireEvent.press(await screen.findByText('Apply'));
  fireEvent.press(await screen.findByText('Apply it'));

  await screen.findByText('Nothing to look at');
  expect(await db.store.find('clients')).toMatchObject([{ name: '바다횟집' }]);
});

test('a flag names the client of the order that it is about', async () => {
  async function seed({ add, users }) {
    const client = await add('clients', { name: '바다횟집' });
    const order = await add('orders', { clientId: client.id });
    await add('attention', {
      kind: 'flagged',
      state: 'open',
      code: 'deliveries.leftOut',
      details: { driver: '김기사' },
      op: 'saveLists',
      refCollection: 'orders',
      refId: order.id,
      userId: users.clerk.id,
      at: '2027-01-08T00:00:00.000Z',
    });
  }
  await renderScreen(AttentionScreen, { seed });

  expect(await screen.findByText(/바다횟집/)).toBeOnTheScreen();
});
