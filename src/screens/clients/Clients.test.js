import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aClient, anId, aProduct, TODAY } from '../../../test/builders.js';
import { renderScreen } from '../../../test/renderScreen.js';
import { ClientFormScreen } from './ClientFormScreen.js';
import { ClientScreen } from './ClientScreen.js';
import { ClientsScreen } from './ClientsScreen.js';

const shop = aClient({
  name: '달빛분식',
  type: 'customer',
  phone: '02-123-4567 (가게)',
  regNo: '1168200276',
  creditLimit: 2000,
});
const supplier = aClient({ name: '가람유통', type: 'supplier' });
const rice = aProduct({ name: '쌀 20kg' });

async function seed({ perform }) {
  const deal = { clientId: shop.id, date: TODAY };
  await perform('saveClients', { clients: [shop, supplier] });
  await perform('saveProducts', { products: [rice] });
  await perform('postSale', {
    id: anId(),
    ...deal,
    lines: [
      { productId: rice.id, qty: 3000, unitPrice: 1000, taxType: 'taxable' },
    ],
  });
  await perform('recordPayment', {
    id: anId(),
    ...deal,
    direction: 'receivable',
    amount: 1000,
    method: 'cash',
  });
  return { clientId: shop.id };
}

const tap = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const fill = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

test('the supplier filter leaves customers out', async () => {
  await renderScreen(ClientsScreen, { seed });
  await tap('Suppliers', 'tab');
  await screen.findByText(supplier.name);

  expect(screen.queryByText(shop.name)).toBeNull();
});

test('a name is enough for a new client, with no server', async () => {
  const { db } = await renderScreen(ClientFormScreen);
  await fill('Client name', '바다횟집');
  await tap('Save');
  await screen.findByText('Saved');

  expect(await db.store.find('clients')).toMatchObject([
    { name: '바다횟집', type: 'customer' },
  ]);
});

test('fields that stay folded away keep their values', async () => {
  const { db } = await renderScreen(ClientFormScreen, { seed });
  await fill('Client name', '달빛분식 본점');
  await tap('Save');
  await screen.findByText('Saved');

  expect(await db.store.get('clients', shop.id)).toMatchObject({
    name: '달빛분식 본점',
    regNo: shop.regNo,
    creditLimit: 2000,
  });
});

test('a wrong registration number unfolds its section to say so', async () => {
  await renderScreen(ClientFormScreen, { seed });
  await tap('Business details');
  await fill('Registration number', '123-45-67890');
  await tap('Business details');
  await tap('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /not a registration number/,
  );
});

test("a client's page says how far it is over its credit limit", async () => {
  await renderScreen(ClientScreen, { seed });

  expect(
    await screen.findByText('₩300 over the ₩2,000 limit'),
  ).toBeOnTheScreen();
});

test("a client's history holds its sales and payments, newest first", async () => {
  await renderScreen(ClientScreen, { seed });

  const titles = await screen.findAllByText(/^(Sale|Payment in)$/);
  expect(titles.map(title => title.props.children)).toEqual([
    'Payment in',
    'Sale',
  ]);
});

test("a payment taken with a sale has its own row in the client's history", async () => {
  await renderScreen(ClientScreen, {
    async seed(business) {
      const params = await seed(business);
      await business.perform('postSale', {
        id: anId(),
        clientId: shop.id,
        date: TODAY,
        lines: [
          { productId: rice.id, qty: 1000, unitPrice: 1000, taxType: 'exempt' },
        ],
        payment: { amount: 50_000, method: 'cash' },
      });
      return params;
    },
  });

  expect(await screen.findByText('₩50,000')).toBeOnTheScreen();
});

test("an opening balance is in the client's history", async () => {
  await renderScreen(ClientScreen, {
    async seed({ perform }) {
      await perform('saveClients', { clients: [shop] });
      await perform('openBalances', {
        date: TODAY,
        rows: [{ clientId: shop.id, direction: 'receivable', amount: 350_000 }],
      });
      return { clientId: shop.id };
    },
  });

  expect(await screen.findByText('Opening balance')).toBeOnTheScreen();
});

test("a balance adjustment is in the client's history, with its reason", async () => {
  await renderScreen(ClientScreen, {
    async seed(business) {
      const { clientId } = await seed(business);
      await business.perform('adjustBalance', {
        id: anId(),
        clientId,
        date: TODAY,
        direction: 'receivable',
        amount: -300,
        reason: '끝전 정리',
      });
      return { clientId };
    },
  });

  expect(await screen.findByText(/끝전 정리/)).toBeOnTheScreen();
});

test('Call dials the number without the words around it', async () => {
  const { controls } = await renderScreen(ClientScreen, { seed });
  await tap('Call');

  await waitFor(() => expect(controls.opened.get()).toEqual(['tel:021234567']));
});

test('a final price is set from the price list', async () => {
  const { db } = await renderScreen(ClientScreen, { seed });
  await tap('Price list', 'tab');
  await tap('Add a price');
  await tap(rice.name);
  await fill('Final unit price', '900');
  await tap('Save');
  await screen.findByText('₩900');

  expect(await db.store.find('clientPrices')).toMatchObject([
    { clientId: shop.id, productId: rice.id, finalUnitPrice: 900 },
  ]);
});

test('a name that another client has is pointed out', async () => {
  await renderScreen(ClientFormScreen, { seed });
  await fill('Client name', supplier.name);

  expect(await screen.findByText(/Another client has this name/)).toBeVisible();
});
