import { fireEvent, screen } from '@testing-library/react-native';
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
