import { ONE } from '@dalguji/core/amounts.js';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aClient, anId, aProduct, TODAY } from '../../../test/builders.js';
import { renderScreen } from '../../../test/renderScreen.js';
import { OrderNeedsScreen } from './OrderNeedsScreen.js';

const mill = aClient({ name: '가람정미소' });
const dairy = aClient({ name: '푸른목장' });
const rice = aProduct({ name: '쌀' });
const milk = aProduct({ name: '우유' });

const lineOf = ({ id }, units) => ({ productId: id, qty: units * ONE });

const tap = async label => fireEvent.press(await screen.findByLabelText(label));

/** The day's needs after buying one of each [product, supplier] and taking an order for three. */
const openNeeds = ({ bought, ordered }) =>
  renderScreen(OrderNeedsScreen, {
    language: 'en',
    params: { date: TODAY },
    async seed({ perform }) {
      await perform('saveClients', { clients: [mill, dairy] });
      await perform('saveProducts', { products: [rice, milk] });
      for (const [product, supplier] of bought) {
        await perform('postPurchase', {
          id: anId(),
          clientId: supplier.id,
          date: TODAY,
          lines: [{ ...lineOf(product, 1), unitPrice: 900, taxType: 'exempt' }],
        });
      }
      await perform('addOrder', {
        id: anId(),
        clientId: mill.id,
        deliveryDate: TODAY,
        lines: ordered.map(product => lineOf(product, 3)),
      });
    },
  });

async function purchaseOpenedBy({ route }) {
  await waitFor(() => expect(route().name).toBe('DocumentForm'));
  return route().params;
}

test('a shortage opens a purchase from the supplier who last brought it', async () => {
  const app = await openNeeds({
    bought: [
      [rice, dairy],
      [rice, mill],
    ],
    ordered: [rice],
  });

  await tap('Record purchase');

  expect(await purchaseOpenedBy(app)).toMatchObject({
    clientId: mill.id,
    wanted: [lineOf(rice, 1)],
  });
});

test('of several suppliers, the chosen one gets only its own products', async () => {
  const app = await openNeeds({
    bought: [
      [rice, mill],
      [milk, dairy],
    ],
    ordered: [rice, milk],
  });

  await tap('Record purchase');
  await tap('푸른목장');

  expect(await purchaseOpenedBy(app)).toMatchObject({
    clientId: dairy.id,
    wanted: [lineOf(milk, 2)],
  });
});

test('everything can be bought from one supplier, also what was never bought before', async () => {
  const app = await openNeeds({
    bought: [[rice, mill]],
    ordered: [rice, milk],
  });

  await tap('Record purchase');
  await tap('Everything from one supplier');

  expect(await purchaseOpenedBy(app)).toMatchObject({
    clientId: null,
    wanted: [lineOf(rice, 2), lineOf(milk, 3)],
  });
});
