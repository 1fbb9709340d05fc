import { businessOf } from '@dalguji/core/team/business.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/renderScreen.js';
import { PrinterSettingsScreen } from './PrinterSettingsScreen.js';

test('the preview shows a bank account as it is typed', async () => {
  await renderScreen(PrinterSettingsScreen);

  fireEvent.changeText(
    await screen.findByLabelText('Bank account'),
    '가람은행 110',
  );

  expect(await screen.findByText('계좌 가람은행 110')).toBeVisible();
});

test("the receipt's words are saved for the whole business", async () => {
  const { db } = await renderScreen(PrinterSettingsScreen);
  fireEvent.changeText(await screen.findByLabelText('Footer'), '감사합니다');
  fireEvent.changeText(screen.getByLabelText('Bank account'), '가람은행 110');

  fireEvent.press(await screen.findByText('Save'));

  await screen.findByText('Find a printer');
  expect(await businessOf(db.store)).toMatchObject({
    receiptFooter: '감사합니다',
    bankAccount: '가람은행 110',
  });
});

test('searching with Bluetooth off says to turn it on', async () => {
  const { controls } = await renderScreen(PrinterSettingsScreen, {
    as: 'driver',
  });
  controls.printer.set({ fault: 'bluetoothOff' });

  fireEvent.press(await screen.findByText('Find a printer'));

  expect(await screen.findByText(/Bluetooth is off/)).toBeOnTheScreen();
});
