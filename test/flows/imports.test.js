import { eventually } from '../../dev/world/eventually.js';
import { anOrderDesk, chooseSheets, orderedLines } from '../orderDesk.js';
import { aWorkbook, ORDER_HEADER } from '../sheets.js';

let desk, phone, day;

beforeEach(async () => {
  desk = await anOrderDesk();
  day = desk.day(1);
  phone = await desk.open('Import', { kind: 'orders' });
});

async function confirm(label) {
  await phone.tap(label);
  await phone.see('Import more');
}

async function importAgain(sheet) {
  await phone.tap('Import more');
  await chooseSheets(phone, sheet);
}

test('acceptance 6: five rows with one unknown product code list one error and create four orders', async () => {
  const codes = ['RICE-20', 'MILK-1', 'NOPE-9', 'MILK-1', 'RICE-20'];
  const rows = desk.clients.map((client, index) => [
    client.name,
    codes[index],
    2,
    day,
  ]);
  await chooseSheets(phone, [ORDER_HEADER, ...rows]);

  await phone.see('To fix (1)');
  await phone.see('Row 4');
  await phone.see('No product has the code or name NOPE-9');
  await confirm('Create 4 orders');
  await phone.tap('See orders');

  await phone.see('4 orders · ₩9,680');
});

test('bad rows mended in the preview are imported', async () => {
  await chooseSheets(phone, [
    ORDER_HEADER,
    ['솔밭식당', 'RICE-2O', 4, day],
    ['별빛분식', 'MILK-1', '많이', day],
    ['고향집', 'MILK-1', 1, '내일'],
  ]);

  await phone.tap('Use RICE-20 쌀 20kg');
  await phone.tap('Enter quantity');
  await phone.fill('Quantity', '12');
  await phone.tap('Done');
  await phone.tap('Pick a date');
  await phone.pick(day);
  await confirm('Create 3 orders');

  expect(await orderedLines(phone)).toEqual([
    '솔밭식당 RICE-20 4',
    '별빛분식 MILK-1 12',
    '고향집 MILK-1 1',
  ]);
});

test('a client’s own name for a product is known the next time', async () => {
  const sheetFor = date => [ORDER_HEADER, ['솔밭식당', '우유', 6, date]];
  await chooseSheets(phone, sheetFor(day));
  await phone.tap('Choose…');
  await phone.tap('우유 1L');
  await confirm('Create 1 order');

  await importAgain(sheetFor(desk.day(2)));

  await phone.see('They call it “우유”');
});

test('a client that is new can be added from its row', async () => {
  await chooseSheets(phone, [ORDER_HEADER, ['새봄반찬', 'MILK-1', 6, day]]);

  await phone.tap('Choose a client');
  await phone.tap(/^(Add|New) /);
  await phone.tap('Save');
  await confirm('Create 1 order');

  expect(await orderedLines(phone)).toEqual(['새봄반찬 MILK-1 6']);
});

test('columns pointed out on one phone are known on another', async () => {
  const sheetFor = client => [
    ['거래처', '물건', '수량', '납품일'],
    [client, '쌀 20kg', 2, day],
  ];
  await chooseSheets(phone, sheetFor('솔밭식당'));
  await phone.tap('Point out the columns');
  await phone.tap(/^Column B/);
  await phone.tap('Product name');
  await phone.tap('Use these columns');
  await confirm('Create 1 order');
  await phone.sync();

  const other = await desk.open('Import', { kind: 'orders' });
  await chooseSheets(other, sheetFor('고향집'));

  await other.see('Create 1 order');
});

test('a sheet with no client or date column asks for them', async () => {
  await chooseSheets(phone, [
    ['품명', '수량'],
    ['쌀 20kg', 2],
  ]);

  await phone.tap('Choose a client');
  await phone.tap('고향집');
  await phone.tap('Pick a date');
  await phone.pick(day);
  await confirm('Create 1 order');

  expect(await orderedLines(phone)).toEqual(['고향집 RICE-20 2']);
});

test('a damaged file among several is named and the others are imported', async () => {
  const sheetOf = client => [ORDER_HEADER, [client, 'RICE-20', 1, day]];
  const damaged = aWorkbook(sheetOf('고향집')).slice(0, 2000);
  await chooseSheets(phone, sheetOf('솔밭식당'), damaged, sheetOf('별빛분식'));

  await phone.see('This file is damaged');
  await confirm('Create 2 orders');

  expect(await orderedLines(phone)).toEqual([
    '솔밭식당 RICE-20 1',
    '별빛분식 RICE-20 1',
  ]);
});

test('a sheet imported again adds only what is new', async () => {
  const sheet = [ORDER_HEADER, ['솔밭식당', 'RICE-20', 1, day]];
  await chooseSheets(phone, sheet);
  await confirm('Create 1 order');

  await importAgain([...sheet, ['고향집', 'MILK-1', 2, day]]);
  await phone.see('Already there (1)');
  await confirm('Create 1 order');

  expect(await orderedLines(phone)).toEqual([
    '솔밭식당 RICE-20 1',
    '고향집 MILK-1 2',
  ]);
});

describe('a revised sheet', () => {
  beforeEach(async () => {
    await desk.addOrder({ deliveryDate: day });
    await phone.sync();
    await chooseSheets(phone, [ORDER_HEADER, ['솔밭식당', 'RICE-20', 5, day]]);
    await phone.see('3 포 → 5 포');
  });

  test('replaces the earlier order', async () => {
    await phone.tap('Replace');
    await confirm('Save 1 order');
    await phone.sync();

    expect(await orderedLines(phone)).toEqual(['솔밭식당 RICE-20 5']);
  });

  test('can be a further order instead', async () => {
    await phone.tap('Further order');
    await confirm('Create 1 order');
    await phone.sync();

    expect(await orderedLines(phone)).toEqual([
      '솔밭식당 RICE-20 3',
      '솔밭식당 RICE-20 5',
    ]);
  });
});

test('an import can be undone from the recent imports', async () => {
  await chooseSheets(phone, [ORDER_HEADER, ['솔밭식당', 'RICE-20', 1, day]]);
  await confirm('Create 1 order');
  await phone.tap('Import more');
  await phone.see('Recent imports');

  await phone.tap('Undo');
  await phone.tap('Remove orders');
  await phone.see('The import was undone');

  expect(await orderedLines(phone)).toEqual([]);
});

test('the template is shared as a workbook', async () => {
  await phone.tap('Share a template');

  const file = await eventually(
    'the template',
    async () => (await phone.shared())[0],
  );

  expect(file.name).toMatch(/^Orders.template\.xlsx$/);
});

describe('other lists', () => {
  async function switchTo(kind) {
    await phone.tap('Import something else');
    await phone.tap(kind);
  }

  test('a product list imported twice doubles nothing', async () => {
    const listAt = price => [
      ['코드', '품명', '판매가'],
      ['T-1', '두부', price],
    ];
    await switchTo('Products');
    await chooseSheets(phone, listAt(5000));
    await confirm('Save 1 product');

    await importAgain(listAt(5500));
    await confirm('Save 1 product');

    expect(
      await phone.query("SELECT sellPrice FROM products WHERE name = '두부'"),
    ).toEqual([{ sellPrice: 5500 }]);
  });

  test('imported clients are placed on the map in the background', async () => {
    const [{ address, lat }] = desk.world.places;
    await switchTo('Clients');
    await chooseSheets(phone, [
      ['상호', '주소'],
      ['새봄반찬', address],
    ]);
    await confirm('Save 1 client');

    const client = await eventually('its location', () =>
      phone.first('SELECT lat FROM clients WHERE lat IS NOT NULL'),
    );

    expect(client.lat).toBeCloseTo(lat, 3);
  });

  test('opening stock imported a second time is a row error', async () => {
    const sheet = [
      ['품명', '현재고', '원가'],
      ['쌀 20kg', 40, 900],
    ];
    await switchTo('Opening stock');
    await chooseSheets(phone, sheet);
    await confirm('Stock 1 product');

    await importAgain(sheet);

    await phone.see('쌀 20kg already has its opening figure');
  });
});
