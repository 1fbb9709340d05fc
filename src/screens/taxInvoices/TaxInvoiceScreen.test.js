import { fireEvent, screen } from '@testing-library/react-native';
import { anInvoicingBusiness } from '../../../test/invoicing.js';
import { renderScreen } from '../../../test/renderScreen.js';
import { TaxInvoiceScreen } from './TaxInvoiceScreen.js';

async function seed(business) {
  const shop = await anInvoicingBusiness(() => business);
  return { invoiceId: await shop.issue(await shop.sell(3)) };
}

test('a cancelled invoice stays on the screen, marked', async () => {
  await renderScreen(TaxInvoiceScreen, { seed });

  fireEvent.press(await screen.findByText('Cancel invoice'));
  fireEvent.press(await screen.findByText('Cancel it'));

  expect(await screen.findByText('Cancelled')).toBeVisible();
});

test('the office is not offered to cancel an invoice', async () => {
  await renderScreen(TaxInvoiceScreen, { seed, as: 'clerk' });

  await screen.findByText('Mark as filed');

  expect(screen.queryByText('Cancel invoice')).toBeNull();
});
