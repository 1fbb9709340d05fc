import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Button } from 'react-native';
import { printedRows } from '../../dev/printer/readEscPos.js';
import { SERIAL_PRINTER } from '../../test/fakePrinter.js';
import { anInvoicingBusiness } from '../../test/invoicing.js';
import { renderScreen } from '../../test/renderScreen.js';
import { SlipView } from '../components/paper/SlipView.js';
import { pause } from '../printing/timing.js';
import { useAutoPrint } from './useAutoPrint.js';
import { usePaper } from './usePaper.js';
import { usePrinterOptions } from './usePrinterOptions.js';
import { useSetting } from './useSetting.js';

function Receipt({ id }) {
  const paper = usePaper({ kind: 'document', id });
  useAutoPrint(paper);
  return (
    <>
      <SlipView slip={paper.slip} />
      <Button title={paper.busy ? 'Printing' : 'Print'} onPress={paper.print} />
    </>
  );
}

/** Each tap on Open shows the sale's receipt anew, on a phone with a printer. */
function ReceiptScreen({ route: { params } }) {
  const [, pair] = useSetting('printer');
  const [, setOptions] = usePrinterOptions();
  const [visits, setVisits] = useState(0);
  function open() {
    pair(SERIAL_PRINTER);
    setOptions(params.options);
    setVisits(visits + 1);
  }
  return (
    <>
      <Button title="Open" onPress={open} />
      {visits > 0 && <Receipt key={visits} id={params.id} />}
    </>
  );
}

async function openReceipt() {
  fireEvent.press(await screen.findByText('Open'));
  await screen.findByText('현잔액');
}

async function aPhoneThatPrints(options) {
  async function seed(business) {
    const shop = await anInvoicingBusiness(() => business);
    return { id: await shop.sell(3), options };
  }
  const { controls } = await renderScreen(ReceiptScreen, { seed });
  return controls.printer;
}

const print = () => act(() => fireEvent.press(screen.getByText('Print')));

const isReprint = bytes => printedRows(bytes).includes('[재발행]');

test('the second print of a receipt is marked as a reprint', async () => {
  const printer = await aPhoneThatPrints();
  await openReceipt();
  await print();

  await print();

  expect(printer.jobs().map(isReprint)).toEqual([false, true]);
});

test('a delivery prints by itself when the user has asked for that', async () => {
  const printer = await aPhoneThatPrints({ afterDelivery: true });

  await openReceipt();

  await waitFor(() => expect(printer.jobs()).toHaveLength(1));
  await screen.findByText('Print');
});

test('an automatic print that failed is not repeated on coming back', async () => {
  const printer = await aPhoneThatPrints({ afterDelivery: true });
  printer.set({ fault: 'outOfPaper' });
  await openReceipt();
  await screen.findByText(/out of paper/);
  fireEvent.press(screen.getByLabelText('Close'));
  printer.set({ fault: null });

  await openReceipt();
  await act(() => pause(500));

  expect(printer.jobs()).toEqual([]);
});
