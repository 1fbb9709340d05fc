import { dayOf } from '@dalguji/core/days.js';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../test/renderScreen.js';
import { aShop } from '../../../../test/shop.js';
import { halfEntered } from '../../../db/queries/halfEntered.js';
import { DocumentFormScreen } from './DocumentFormScreen.js';

const tap = async label => fireEvent.press(await screen.findByLabelText(label));
const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** The form with a draft for 2 × 1,100 in it. */
const openDraft = prepare =>
  renderScreen(DocumentFormScreen, {
    language: 'en',
    async seed(business) {
      const shop = await aShop(business);
      await prepare?.(shop);
      const { id } = await shop.draft(
        { qty: 2, unitPrice: 1100 },
        { date: '2025-03-03', at: '2025-03-03T01:00:00.000Z' },
      );
      return { kind: 'sale', draftId: id };
    },
  });

async function save({ db, route }) {
  await tap('Save sale');
  await waitFor(() => expect(route().name).toBe('Document'));
  return db.store.get('documents', route().params.docId);
}

test('a sale that passes the credit limit says by how much', async () => {
  await openDraft(({ store, client }) =>
    store.update('clients', [{ id: client.id, creditLimit: 2000 }]),
  );

  expect(await screen.findByText('₩420 over the credit limit')).toBeTruthy();
});

test('a line that wants more than is in stock says how much is short', async () => {
  await openDraft(shop => shop.buy({ qty: 0.5 }));

  expect(await screen.findByText('1.5 포 short')).toBeTruthy();
});

test('a quantity of zero gets a message, and the rest of the form stays', async () => {
  const app = await openDraft();
  await tap('Cash');
  await type('쌀 20kg', '0');

  await tap('Save sale');
  await screen.findAllByText('Enter more than 0.');
  await type('쌀 20kg', '1.5');

  expect(await save(app)).toMatchObject({
    total: 1815,
    paidAmount: 1815,
    paidMethod: 'cash',
  });
});

test('a barcode typed as the quantity gets a message', async () => {
  await openDraft();
  await type('쌀 20kg', '8801234567893');

  await tap('Save sale');

  expect(
    await screen.findByText(/^쌀 20kg · This number is too large/),
  ).toBeTruthy();
});

test.each([
  ['0', 'Enter more than 0.'],
  ['-500', 'Enter 0 or more.'],
  ['999999999999', 'This number is too large. Check the digits.'],
])('%s as the amount received gets a message', async (amount, message) => {
  await openDraft();
  await tap('Cash');
  await type('Received', amount);

  await tap('Save sale');

  expect(await screen.findByText(message)).toBeTruthy();
});

test('a ticked price is kept for the client', async () => {
  const app = await openDraft();
  await tap('Edit 쌀 20kg');
  await type('Unit price', '950');
  await tap('Keep this price for this client');
  await tap('Done');
  await screen.findByText('New final price');

  await save(app);

  expect(await app.db.store.find('clientPrices')).toMatchObject([
    { finalUnitPrice: 950 },
  ]);
});

test('choosing another client brings that client’s prices', async () => {
  await openDraft(async ({ add, perform, product }) => {
    const { id } = await add('clients', { name: '우리마트' });
    await perform('setClientPrices', {
      prices: [{ clientId: id, productId: product.id, sellingUnitPrice: 800 }],
    });
  });

  await tap('Customer');
  fireEvent.press(await screen.findByText('우리마트'));

  expect(await screen.findByText('₩800 · 포')).toBeTruthy();
});

test('an old draft is dated the day it is posted', async () => {
  const sale = await save(await openDraft());

  expect(sale.date).toBe(dayOf(sale.at));
});

test('a sale that is saved is no longer half-entered', async () => {
  const app = await openDraft();
  await type('쌀 20kg', '7');
  await waitFor(async () =>
    expect(await halfEntered(app.db, 'documents', {})).not.toBeNull(),
  );

  await save(app);

  expect(await app.db.drafts.all()).toEqual({});
});

test('the copy of a sale paid on the spot warns against entering that money twice', async () => {
  await renderScreen(DocumentFormScreen, {
    language: 'en',
    async seed(business) {
      const shop = await aShop(business);
      const sale = await shop.sell(
        {},
        { payment: { method: 'cash', amount: 700 } },
      );
      await shop.void(sale);
      return { kind: 'sale', copyOf: sale.id };
    },
  });

  expect(await screen.findByText(/^The ₩700 paid on/)).toBeTruthy();
});

test('a paid sale made out to another client is not printed as owed', async () => {
  const app = await renderScreen(DocumentFormScreen, {
    language: 'en',
    async seed(business) {
      const shop = await aShop(business);
      await shop.add('clients', { name: '을식당' });
      const payment = { method: 'cash', amount: 700 };
      return { kind: 'sale', copyOf: (await shop.sell({}, { payment })).id };
    },
  });

  fireEvent.press(await screen.findByText('달빛분식'));
  fireEvent.press(await screen.findByText('을식당'));
  await screen.findByText(/moves to this client/);
  await screen.findByText('−₩700');

  expect((await save(app)).previousBalance).toBe(-700);
});

describe('the correction of a sale that took the last of the stock', () => {
  const openCorrection = () =>
    renderScreen(DocumentFormScreen, {
      language: 'en',
      async seed(business) {
        const shop = await aShop(business);
        await shop.buy({ qty: 2 });
        return { kind: 'sale', copyOf: (await shop.sell({ qty: 2 })).id };
      },
    });

  test('is short of only what it adds', async () => {
    await openCorrection();

    await type('쌀 20kg', '3');

    expect(await screen.findByText('1 포 short')).toBeTruthy();
  });

  test('does not print its original as a previous balance', async () => {
    const app = await openCorrection();
    await screen.findByText('Previous balance');

    expect((await save(app)).previousBalance).toBe(0);
  });
});

describe('a purchase opened for a shortage', () => {
  const openPurchase = () =>
    renderScreen(DocumentFormScreen, {
      language: 'en',
      async seed(business) {
        const { product } = await aShop(business);
        return {
          kind: 'purchase',
          wanted: [{ productId: product.id, qty: 3000 }],
        };
      },
    });

  test('has its quantity at the buy price', async () => {
    await openPurchase();

    expect(await screen.findByText('1 item · ₩3,300')).toBeTruthy();
  });

  test('shows the usual price beside one with a digit too many', async () => {
    await openPurchase();

    await tap('Edit 쌀 20kg');
    await type('Unit price', '10000');
    await tap('Done');

    expect(await screen.findByText('Usually ₩1,000')).toBeTruthy();
  });
});

test('a double tap saves one sale', async () => {
  const app = await openDraft();
  const button = await screen.findByLabelText('Save sale');

  fireEvent.press(button);
  fireEvent.press(button);

  await waitFor(() => expect(app.route().name).toBe('Document'));
  expect(
    await app.db.store.find('documents', { status: 'posted' }),
  ).toHaveLength(1);
});
