import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { anId } from '../../../test/builders.js';
import { anInvoicingBusiness } from '../../../test/invoicing.js';
import { renderScreen } from '../../../test/renderScreen.js';
import { HometaxSheet } from './HometaxSheet.js';
import { TaxInvoicesScreen } from './TaxInvoicesScreen.js';

// The real one loads its library with import(), which these tests cannot run.
jest.mock('@dalguji/core/sheets/writeWorkbook.js', () => ({
  writeWorkbook: async () => new Uint8Array(1),
}));

const press = async text => fireEvent.press(await screen.findByText(text));

/** The panel, open on one invoice for goods of these tax types. */
async function aPanel(taxTypes = ['taxable']) {
  async function seed(business) {
    const shop = await anInvoicingBusiness(() => business);
    const lines = taxTypes.map(taxType => ({ ...shop.lineOf(1), taxType }));
    const invoiceId = await shop.issue(await shop.sell(1, { lines }));
    return { invoiceId, laterSaleId: await shop.sell(2) };
  }
  const app = await renderScreen(TaxInvoicesScreen, { seed });
  const { db, controls, seeded } = app;
  await screen.findByText('달빛분식');
  await press('Hometax sheets');

  return {
    ...app,
    ...seeded,
    async send(file) {
      await press(file);
      await waitFor(() => expect(controls.shared.get()).toHaveLength(1));
    },
    async reopen() {
      fireEvent.press(screen.getByLabelText('Close'));
      await press('Hometax sheets');
    },
    issueAnother: () =>
      act(() =>
        db.perform('issueTaxInvoice', {
          id: anId(),
          docId: seeded.laterSaleId,
        }),
      ),
    toFile: () =>
      db.store.find('taxInvoices', { state: 'issued', filedAt: null }),
  };
}

async function markFiled() {
  await press(/^Mark \d as filed/);
  await press('Yes, filed');
  await screen.findByText(/marked as filed/);
}

test('an invoice that arrives after the file was sent is not marked filed with it', async () => {
  const { send, issueAnother, reopen, toFile, laterSaleId } = await aPanel();
  await send('1 tax invoice');
  await issueAnother();
  await reopen();

  await markFiled();

  expect(await toFile()).toMatchObject([{ docIds: [laterSaleId] }]);
});

test('an invoice that arrives after the file was sent gets a file of its own', async () => {
  const { send, issueAnother, reopen } = await aPanel();
  await send('1 tax invoice');

  await issueAnother();
  await reopen();

  expect(await screen.findAllByText('1 tax invoice')).toHaveLength(2);
});

test('a mixed invoice cannot be marked filed when only one of its files was sent', async () => {
  const { send } = await aPanel(['taxable', 'exempt']);

  await send('1 tax invoice');

  await screen.findByText('Sent');
  expect(screen.getByRole('button', { name: /as filed/ })).toBeDisabled();
});

test('a file that could not be shared cannot be marked filed', async () => {
  const { device } = await aPanel();
  jest.spyOn(device.files, 'write').mockRejectedValue(new Error('disk full'));
  jest.spyOn(device.crashes, 'report').mockReturnValue();

  await press('1 tax invoice');

  await waitFor(() => expect(device.crashes.report).toHaveBeenCalled());
  expect(screen.getByRole('button', { name: /as filed/ })).toBeDisabled();
});

test('an invoice cancelled after it went to Hometax can still be offset', async () => {
  const { db, send, toFile, invoiceId } = await aPanel();
  await send('1 tax invoice');
  await act(() => db.perform('cancelTaxInvoice', { id: invoiceId }));

  await press('It was issued');
  await press('Yes, filed');

  await waitFor(async () =>
    expect(await toFile()).toMatchObject([
      { amendsId: invoiceId, supplyTotal: -1000 },
    ]),
  );
});

test('a file with a filed invoice in it warns against issuing twice', async () => {
  async function seed(business) {
    const shop = await anInvoicingBusiness(() => business);
    const id = await shop.issue(await shop.sell(1));
    await shop.file(id);
    return { ids: [id] };
  }
  const Panel = ({ route }) => (
    <HometaxSheet visible selection={route.params} onClose={() => {}} />
  );

  await renderScreen(Panel, { seed });

  expect(await screen.findByText(/would issue it twice/)).toBeOnTheScreen();
});
