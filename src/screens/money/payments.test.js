import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { anId } from '../../../test/builders.js';
import { renderScreen } from '../../../test/renderScreen.js';
import { aShop } from '../../../test/shop.js';
import { clientBalance } from '../../db/queries/figures.js';
import { PaymentFormScreen } from './PaymentFormScreen.js';
import { PaymentScreen } from './PaymentScreen.js';

test('an amount above what is owed is shown as an advance before saving', async () => {
  await renderScreen(PaymentFormScreen, {
    language: 'en',
    async seed(business) {
      const { clientId } = await (
        await aShop(business)
      ).sell({ unitPrice: 97_900 });
      return { direction: 'receivable', clientId };
    },
  });

  fireEvent.changeText(await screen.findByLabelText('Received'), '100000');

  expect(await screen.findByText(/^₩2,100 is more than is owed/)).toBeTruthy();
});

test('reversing a payment makes its bill owed again', async () => {
  const { db, seeded } = await renderScreen(PaymentScreen, {
    language: 'en',
    async seed(business) {
      const shop = await aShop(business);
      await shop.sell({ unitPrice: 33_000 });
      const { id, clientId } = await shop.pay(400_000);
      return { paymentId: id, clientId };
    },
  });

  fireEvent.press(await screen.findByLabelText('Reverse this payment'));
  fireEvent.press(await screen.findByLabelText('Reverse'));

  await screen.findByText(/This payment was reversed/);
  expect((await clientBalance(db, seeded)).receivable).toBe(33_000);
});

test('a driver’s payment that is entered again is still his cash, on his round', async () => {
  const listId = anId();
  const { db, users } = await renderScreen(PaymentFormScreen, {
    as: 'clerk',
    async seed(business) {
      const shop = await aShop(business);
      const { driver, client } = shop;
      const stop = { listId, driverId: driver.id, clientId: client.id };
      await shop.add('stops', stop);
      const mistake = await shop.pay(2_000_000, { listId, as: driver });
      await shop.reverse(mistake);
      return { direction: 'receivable', clientId: client.id, mistake };
    },
  });

  fireEvent.changeText(await screen.findByLabelText('Received'), '200000');
  fireEvent.press(screen.getByText(/^Save/));

  await waitFor(async () =>
    expect(await db.store.find('payments', { amount: 200_000 })).toMatchObject([
      { method: 'cash', listId, userId: users.driver.id },
    ]),
  );
});

const withAdvanceOf50000 = () =>
  renderScreen(PaymentFormScreen, {
    async seed(business) {
      const { clientId } = await (await aShop(business)).pay(50_000);
      return { direction: 'receivable', clientId };
    },
  });

test('no more than the advance is paid back', async () => {
  await withAdvanceOf50000();

  fireEvent.press(await screen.findByText('Pay the advance back'));
  fireEvent.changeText(await screen.findByLabelText('Refunded'), '500000');
  fireEvent.press(screen.getByText(/^Save/));

  expect(
    await screen.findByText('That is more than the advance.'),
  ).toBeTruthy();
});

test('part of an advance is paid back', async () => {
  const { db, seeded } = await withAdvanceOf50000();

  fireEvent.press(await screen.findByText('Pay the advance back'));
  fireEvent.changeText(await screen.findByLabelText('Refunded'), '30000');
  fireEvent.press(screen.getByText(/^Save/));

  await waitFor(async () =>
    expect((await clientBalance(db, seeded)).receivable).toBe(-20_000),
  );
});
