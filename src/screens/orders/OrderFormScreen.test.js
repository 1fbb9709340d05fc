import { ONE } from '@dalguji/core/amounts.js';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aClient, anId, aProduct, TODAY } from '../../../test/builders.js';
import { renderScreen } from '../../../test/renderScreen.js';
import { orderStart } from '../../db/queries/orderEntry.js';
import { OrderFormScreen } from './OrderFormScreen.js';

const client = aClient();
const rice = aProduct({ name: '쌀 20kg' });
const orderId = anId();
const riceLines = sacks => [{ productId: rice.id, qty: sacks * ONE }];

/** The form, for a client who last ordered two sacks of rice, with seven typed in. */
async function enterSevenSacks(params) {
  const app = await renderScreen(OrderFormScreen, {
    language: 'en',
    params,
    async seed({ perform }) {
      await perform('saveClients', { clients: [client] });
      await perform('saveProducts', { products: [rice] });
      await perform('addOrder', {
        id: orderId,
        clientId: client.id,
        deliveryDate: TODAY,
        lines: riceLines(2),
      });
    },
  });
  fireEvent.changeText(await screen.findByLabelText('쌀 20kg'), '7');
  await waitFor(async () => expect(await app.db.drafts.all()).not.toEqual({}));
  return app;
}

test('a half-entered order comes back in the next new order’s form', async () => {
  const { db } = await enterSevenSacks({ clientId: client.id });

  expect(await orderStart(db, {})).toMatchObject({
    clientId: client.id,
    lines: riceLines(7),
  });
});

test('a half-entered order does not come back for another client', async () => {
  const { db } = await enterSevenSacks({ clientId: client.id });

  expect((await orderStart(db, { clientId: anId() })).lines).toEqual([]);
});

test('a half-made change to an order never passes for a new order', async () => {
  const { db } = await enterSevenSacks({ orderId });

  expect((await orderStart(db, {})).lines).toEqual([]);
});

test('an order that is saved is no longer half-entered', async () => {
  const { db, route } = await enterSevenSacks({ orderId });

  fireEvent.press(screen.getByLabelText('Save order'));
  await waitFor(() => expect(route().name).toBe('Home'));

  expect(await db.drafts.all()).toEqual({});
});
