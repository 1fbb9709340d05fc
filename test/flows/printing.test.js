import { printedRows, readEscPos } from '../../dev/printer/readEscPos.js';
import { aWorldWithSale } from '../aWorldWithSale.js';
import { pairPrinter } from '../pairPrinter.js';

async function aSaleAndAPrinter(fields) {
  const sale = await aWorldWithSale(fields);
  await pairPrinter(sale.phone);
  await sale.openSale();
  return sale;
}

async function print(phone, button = 'Print') {
  await phone.tap(button);
  await phone.see('Sent to the printer');
  return (await phone.printed()).at(-1);
}

test('acceptance 9: Print with no printer paired prompts to pair and offers Share PDF', async () => {
  const { phone } = await aWorldWithSale();

  await phone.tap('Print');
  await phone.see('Pair a printer');
  await phone.tap('Share PDF');
  await phone.seeNo('Pair a printer');

  expect(await phone.shared()).toMatchObject([{ type: 'application/pdf' }]);
});

test('the receipt that asked for a printer comes out as soon as one is paired', async () => {
  const { phone } = await aWorldWithSale();
  await phone.tap('Print');
  await phone.tap('Pair a printer');

  const bytes = await print(phone, /SPP-R200/);

  expect(printedRows(bytes)).toContain('합계                     3,300원');
});

test('a paired printer prints after the app has been closed and opened', async () => {
  const { phone, openSale } = await aSaleAndAPrinter();
  await phone.reload();
  await openSale();

  expect(printedRows(await print(phone))).toContain(
    '합계                     3,300원',
  );
});

test('with a new roll in, Try again prints the receipt', async () => {
  const { phone } = await aSaleAndAPrinter();
  await phone.setPrinter({ fault: 'outOfPaper' });
  await phone.tap('Print');
  await phone.see(/out of paper/);

  await phone.setPrinter({ fault: null });
  await print(phone, 'Try again');

  expect(await phone.printed()).toHaveLength(1);
});

test("a name outside the printer's font comes out as an image with ink in it", async () => {
  const { phone } = await aSaleAndAPrinter({ product: { name: '똠얌꿍' } });

  const marks = readEscPos(await print(phone));

  expect(marks.find(mark => mark.type === 'image').bits.some(Boolean)).toBe(
    true,
  );
});

test('a garbled test page turns receipts into pictures', async () => {
  const { phone, openSale } = await aWorldWithSale();
  await pairPrinter(phone);
  await phone.tap('Print a test page');
  await phone.tap("It's garbled");
  await openSale();

  const marks = readEscPos(await print(phone));

  expect(new Set(marks.map(mark => mark.type))).toEqual(
    new Set(['image', 'feed', 'cut']),
  );
});

test('a PDF shared offline reaches the server once the phone is back online', async () => {
  const { world, phone } = await aWorldWithSale();
  await phone.setOnline(false);
  await phone.tap('Print');
  await phone.see('Pair a printer');
  await phone.tap('Share PDF');
  await phone.seeNo('Pair a printer');

  const upload = phone.page.waitForResponse(/\/files\?/);
  await phone.setOnline(true);
  const { id } = await (await upload).json();

  expect((await world.apiAs('owner').get(`/files/${id}`)).data).toMatch(
    /^%PDF/,
  );
});
