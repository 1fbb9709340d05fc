import { dayOf } from '@dalguji/core/days.js';
import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/renderScreen.js';
import { aShop } from '../../../test/shop.js';
import { CalendarScreen } from './CalendarScreen.js';

test('an advance that was paid back is not called a collection', async () => {
  await renderScreen(CalendarScreen, {
    language: 'en',
    async seed(business) {
      const shop = await aShop(business);
      await shop.pay(5000, { isRefund: true, date: dayOf(Date.now()) });
    },
  });

  expect(await screen.findByText(/^Refund/)).toBeTruthy();
});
