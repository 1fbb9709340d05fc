import { read } from 'xlsx';
import { eventually } from '../../dev/world/eventually.js';
import { aWorldWithSale } from '../aWorldWithSale.js';
import { BUYER } from '../papers.js';

const sharedFile = phone =>
  eventually('a file', async () => (await phone.shared())[0]);

test('acceptance 10: a buyer with no registration number blocks the invoice, and is asked for one', async () => {
  const { phone } = await aWorldWithSale();

  await phone.tap('Issue tax invoice');

  await phone.see("The buyer's registration number is needed");
  await phone.seeNo(/^Issue$/);
  expect(await phone.query('SELECT id FROM taxInvoices')).toEqual([]);
});

test('a number with a wrong check digit is not kept', async () => {
  const { phone } = await aWorldWithSale();
  await phone.tap('Issue tax invoice');

  await phone.fill('Registration number', '123-45-67890');
  await phone.tap('Save and continue');

  await phone.see(await phone.t('common.problems.badRegNo'));
  expect(await phone.query('SELECT regNo FROM clients')).toEqual([
    { regNo: null },
  ]);
});

test('with the number entered on the spot, one tap issues a numbered invoice', async () => {
  const { phone } = await aWorldWithSale();
  await phone.tap('Issue tax invoice');
  await phone.fill('Registration number', '116-82-00276');
  await phone.tap('Save and continue');

  await phone.tap(/^Issue$/);
  await phone.see('To file');
  await phone.sync();

  expect(await phone.query('SELECT number, vatTotal FROM taxInvoices')).toEqual(
    [{ number: expect.stringMatching(/-001$/), vatTotal: 300 }],
  );
});

test("month end leads to Hometax's sheet and leaves nothing to file", async () => {
  const lastMonth = { date: '2026-12-15' };
  const { phone } = await aWorldWithSale({ client: BUYER, sale: lastMonth });
  await phone.navigate('TaxInvoices');

  await phone.tap('Month end');
  await phone.tap('Issue 1 invoice');
  await phone.tap(/^Issue$/);
  await phone.tap('Hometax sheets');
  await phone.tap(/1 tax invoice/);
  await phone.tap('Mark 1 as filed');
  await phone.tap('Yes, filed');

  await phone.see('Nothing to file');
  const { bytes } = await sharedFile(phone);
  expect(read(bytes).Sheets['엑셀업로드양식'].T7.v).toBe('3000');
});

test('an invoice is shared as a PDF named after its buyer and number', async () => {
  const { phone } = await aWorldWithSale({ client: BUYER });
  await phone.tap('Issue tax invoice');
  await phone.tap(/^Issue$/);
  await phone.see('To file');
  await phone.seeNo('Numbered at next sync');

  await phone.tap('Share PDF');

  expect((await sharedFile(phone)).name).toBe(
    '세금계산서_달빛분식_20270108-001.pdf',
  );
});
