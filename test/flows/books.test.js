import { ONE } from '@dalguji/core/amounts.js';
import { read, utils } from 'xlsx';
import { eventually } from '../../dev/world/eventually.js';
import { aWorld } from '../aWorld.js';
import { aClient, anId, aProduct } from '../builders.js';

/** A business with one product, at 1,100, and one client. */
async function aTrader(clientFields) {
  const world = await aWorld();
  const product = aProduct({
    name: '쌀 20kg',
    sellPrice: 1100,
    barcode: '8801234567893',
  });
  const client = aClient({ name: '달빛분식', ...clientFields });
  await world.perform('saveProducts', { products: [product] });
  await world.perform('saveClients', { clients: [client] });
  const ids = { productId: product.id, clientId: client.id };

  async function post(op, units, unitPrice) {
    const id = anId();
    const line = {
      productId: product.id,
      qty: units * ONE,
      unitPrice,
      taxType: 'exempt',
    };
    await world.perform(op, {
      id,
      clientId: client.id,
      date: world.today,
      lines: [line],
    });
    return id;
  }

  async function open(screen, params) {
    const phone = await world.openPhone({ as: 'owner', language: 'en' });
    await phone.navigate(screen, params);
    return phone;
  }

  async function startSale(units) {
    const phone = await open('DocumentForm', {
      kind: 'sale',
      clientId: client.id,
    });
    await phone.tap('Add product');
    await phone.tap('쌀 20kg');
    await phone.fill('쌀 20kg', String(units));
    return phone;
  }

  return { world, ...ids, post, open, startSale };
}

async function sharedSheet(phone) {
  const { bytes } = await eventually(
    'a file',
    async () => (await phone.shared())[0],
  );
  const { Sheets, SheetNames } = read(bytes);
  return Sheets[SheetNames[0]];
}

test('acceptance 2: selling 15 empties the older lot and costs 16,000', async () => {
  const { post, startSale, productId } = await aTrader();
  await post('postPurchase', 10, 1000);
  await post('postPurchase', 10, 1200);

  const phone = await startSale(15);
  await phone.tap('Save sale');

  await phone.see(/Cost of goods\s*₩16,000/);
  await phone.navigate('ProductStock', { productId });
  await phone.see(/at ₩1,000.*\D0 포 left.*at ₩1,200.*\D5 포 left/);
});

test('acceptance 3: a client’s final price fills the line', async () => {
  const { world, startSale, productId, clientId } = await aTrader();
  await world.perform('setClientPrices', {
    prices: [{ clientId, productId, finalUnitPrice: 900 }],
  });

  const phone = await startSale(1);

  await phone.see('₩900 · 포');
  await phone.see('Final price');
});

test('acceptance 4: a taxable sale of 3 × 1,000 opens a receivable of 3,300', async () => {
  const { startSale } = await aTrader();
  const phone = await startSale(3);
  await phone.tap('Edit 쌀 20kg');
  await phone.fill('Unit price', '1000');
  await phone.tap('Done');

  await phone.tap('Save sale');

  await phone.see('Sale saved');
  await phone.see(/Supply\s*₩3,000\s*VAT\s*₩300\s*Total\s*₩3,300/);
  await phone.navigate('Collections');
  await phone.see(/달빛분식\s*₩3,300\s*1 open/);
});

test('acceptance 5: 4,000 settles the older bill and leaves 1,300 on the next', async () => {
  const { post, open } = await aTrader();
  await post('postSale', 1, 3300);
  await post('postSale', 1, 2000);
  const phone = await open('Collections');

  await phone.tap('달빛분식');
  await phone.see('Closing balance');
  await phone.tap('Record payment');
  await phone.fill('Received', '4000');
  await phone.tap('Save payment');

  await phone.see('Payment saved');
  await phone.see(/Settled.*₩3,300.*Partial.*₩1,300 left/);
});

test('a one-product sale takes five taps from Home', async () => {
  const phone = await (await aTrader()).open('Home');

  for (const label of [
    'New sale',
    '달빛분식',
    'Add product',
    '쌀 20kg',
    'Save sale',
  ]) {
    await phone.tap(label);
  }

  await phone.see('Sale saved');
});

test('a half-entered sale survives the app being killed', async () => {
  const phone = await (await aTrader()).startSale(7);

  await phone.reload();
  await phone.tap('New sale');
  await phone.tap('Save sale');

  await phone.see('Sale saved');
  await phone.see('7 포 × ₩1,100');
});

test('scanning a product twice makes one line of two', async () => {
  const { open, clientId } = await aTrader();
  const phone = await open('DocumentForm', { kind: 'sale', clientId });

  for (const total of ['₩1,210', '₩2,420']) {
    await phone.tap('Scan');
    await phone.scan('8801234567893');
    await phone.see(total);
  }
});

test('a sale made offline is found by its provisional number after it has synced', async () => {
  const phone = await (await aTrader()).startSale(1);
  await phone.setOnline(false);
  await phone.tap('Save sale');
  await phone.see('It gets its final number at the next sync.');
  await phone.setOnline(true);
  await phone.sync();
  const sale = await phone.first('SELECT * FROM documents');

  await phone.navigate('Sales');
  await phone.fill('Client or number', sale.provisionalNumber);

  await phone.seeNo('Drafts');
  await phone.see(sale.number);
});

test('correcting a sale voids it and saves its copy', async () => {
  const { post, open } = await aTrader();
  const phone = await open('Document', {
    docId: await post('postSale', 30, 1000),
  });

  await phone.tap('Correct');
  await phone.fill('쌀 20kg', '3');
  await phone.tap('Save sale');

  await phone.see('Sale saved');
  expect(
    await phone.query('SELECT status, supplyTotal FROM documents ORDER BY at'),
  ).toEqual([
    { status: 'voided', supplyTotal: 30_000 },
    { status: 'posted', supplyTotal: 3000 },
  ]);
});

test('a return taken at the door while offline reaches the office’s stock and balance', async () => {
  const { world, post, open, clientId, productId } = await aTrader();
  await post('postPurchase', 10, 700);
  const [orderId, listId] = [anId(), anId()];
  await world.perform('addOrder', {
    id: orderId,
    clientId,
    deliveryDate: world.today,
    lines: [{ productId, qty: ONE }],
  });
  await world.perform('saveLists', {
    lists: [
      {
        id: listId,
        date: world.today,
        driverId: world.users.driver.id,
        stops: [{ id: anId(), orderId }],
      },
    ],
  });
  const van = await world.openPhone({ as: 'driver', language: 'en' });
  await van.setOnline(false);

  await van.navigate('ReturnForm', { kind: 'saleReturn', clientId, listId });
  for (const label of ['Add product', '쌀 20kg', 'Save return']) {
    await van.tap(label);
  }
  await van.see('Return saved');
  await van.setOnline(true);
  await van.sync();

  const office = await open('ProductStock', { productId });
  await office.see('11 포');
  await office.navigate('Collections');
  await office.see(/Advance\s*₩1,210/);
});

test('a name that starts with = is text in the exported list', async () => {
  const { post, open } = await aTrader({ name: '=1+1' });
  await post('postSale', 1, 5000);
  const phone = await open('Collections');

  await phone.tap('Export');

  const { A2 } = await sharedSheet(phone);
  expect([A2.t, A2.v, A2.f]).toEqual(['s', '=1+1', undefined]);
});

test('a statement in Excel ends with the closing balance', async () => {
  const { post, open, clientId } = await aTrader();
  await post('postSale', 2, 5000);
  const phone = await open('Statement', { clientId, direction: 'receivable' });

  await phone.tap('Excel');

  const rows = utils.sheet_to_json(await sharedSheet(phone), { header: 1 });
  expect(rows.at(-1).slice(-3)).toEqual([10_000, 0, 10_000]);
});
