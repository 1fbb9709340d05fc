import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { anId } from '../../../test/builders.js';
import { anInvoicingBusiness } from '../../../test/invoicing.js';
import { renderScreen } from '../../../test/renderScreen.js';
import { HometaxSheet } from './HometaxSheet.js';

// The real one loads its library with import(), which these tests cannot run.
jest.mock('@dalguji/core/sheets/writeWorkbook.js', () => ({
  writeWorkbook: async () => new Uint8Array(1),
}));

const SheetScreen = ({ route }) => (
  <HometaxSheet visible selection={route.params} onClose={() => {}} />
);

test('an invoice that arrives after the file was sent is not marked filed with it', async () => {
  let laterSaleId;
  async function seed(business) {
    const shop = await anInvoicingBusiness(() => business);
    await shop.issue(await shop.sell(1));
    laterSaleId = await shop.sell(2);
    return { ids: [] };
  }
  const { db, controls } = await renderScreen(SheetScreen, { seed });
  fireEvent.press(await screen.findByText('1 tax invoice'));
  await waitFor(() => expect(controls.shared.get()).toHaveLength(1));
  await act(() =>
    db.perform('issueTaxInvoice', { id: anId(), docId: laterSaleId }),
  );

  fireEvent.press(await screen.findByText(/^Mark \d as filed/));
  fireEvent.press(await screen.findByText('Yes, filed'));

  await waitFor(async () =>
    expect(await db.store.find('taxInvoices', { filedAt: null })).toMatchObject(
      [{ docIds: [laterSaleId] }],
    ),
  );
});

test('a file with a filed invoice in it warns against issuing twice', async () => {
  async function seed(business) {
    const shop = await anInvoicingBusiness(() => business);
    const id = await shop.issue(await shop.sell(1));
    await shop.file(id);
    return { ids: [id] };
  }

  await renderScreen(SheetScreen, { seed });

  expect(await screen.findByText(/would issue it twice/)).toBeOnTheScreen();
});
