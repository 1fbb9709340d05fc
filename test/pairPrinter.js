import { SERIAL_PRINTER } from './fakePrinter.js';

/** Pairs a phone in the browser with its stand-in printer, as a user would. */
export async function pairPrinter(phone) {
  await phone.navigate('PrinterSettings');
  await phone.tap(await phone.t('printing.search.start'));
  await phone.tap(new RegExp(SERIAL_PRINTER.name));
  await phone.see(await phone.t('printing.test.print'));
}
