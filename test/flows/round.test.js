import { printedRows } from '../../dev/printer/readEscPos.js';
import { eventually } from '../../dev/world/eventually.js';
import { aWorldWithList, pendingClients } from '../aWorldWithOrders.js';
import { pairPrinter } from '../pairPrinter.js';

async function aDriverOnHisRound(stopCount) {
  const { world, listId } = await aWorldWithList(stopCount);
  const phone = await world.openPhone({ as: 'driver' });
  const openRound = () => phone.navigate('Round', { listId });
  await openRound();
  return { world, phone, openRound };
}

async function complete(phone, method) {
  await phone.tap(method);
  await phone.tap('Complete');
  await phone.see('Print receipt');
}

async function deliver(phone, method) {
  await phone.tap('Arrive');
  await complete(phone, method);
}

async function fail(phone) {
  await phone.tap('Arrive');
  await phone.tap("Can't deliver");
  await phone.tap('Shop closed');
  await phone.tap('Mark as failed');
  await phone.seeNo("Can't deliver");
}

async function officeAfterSync(world, phone) {
  await phone.setOnline(true);
  await phone.sync();
  return world.openPhone({ as: 'clerk' });
}

test('acceptance 8: Arrive and cash deliver the order, post a sale and offer the receipt', async () => {
  const { phone, openRound } = await aDriverOnHisRound(1);
  await pairPrinter(phone);
  await openRound();

  await deliver(phone, 'Cash');
  await phone.tap('Print receipt');
  await phone.see('Sent to the printer');

  expect(
    await phone.first(
      'SELECT state, status FROM orders JOIN documents ON documents.id = saleDocId',
    ),
  ).toEqual({ state: 'delivered', status: 'posted' });
  const [receipt] = await phone.printed();
  expect(printedRows(receipt)).toContainEqual(
    expect.stringMatching(/^합계 +3,300원$/),
  );
});

test('a whole round made offline reaches the office once it syncs', async () => {
  const { world, phone } = await aDriverOnHisRound(3);
  await phone.setOnline(false);
  await deliver(phone, 'Cash');
  await phone.tap('Next stop');
  await fail(phone);
  await deliver(phone, 'On credit');
  await phone.tap('Finish round');
  await phone.tap('Close round');
  await phone.see('Round closed');

  const office = await officeAfterSync(world, phone);
  await office.navigate('Deliveries');

  await office.see('Closed');
  expect(await office.text()).toMatch(/2\/3\s+1 failed/);
});

test('the summary shows the cash to hand over and what comes back', async () => {
  const { phone } = await aDriverOnHisRound(1);
  await phone.tap('Arrive');
  await phone.tap('Less: Rice');
  await complete(phone, 'Cash');

  await phone.tap('Finish round');

  await phone.see('Cash to hand over');
  expect(await phone.text()).toMatch(
    /hand over\s+₩2,200.*in the van\s+Rice\s+1 포/s,
  );
});

test("a failed stop's order is overdue when the next list is built", async () => {
  const { world, phone } = await aDriverOnHisRound(2);
  await fail(phone);

  const office = await officeAfterSync(world, phone);
  await office.navigate('ListBuilder');

  await office.see('Shop 1');
  expect(await office.text()).toMatch(/Shop 1\s+Overdue/);
});

test('Complete posts nothing until the way of paying is chosen', async () => {
  const { phone } = await aDriverOnHisRound(1);
  await phone.tap('Arrive');

  await phone.tap('Complete');

  await phone.see('Choose how it was paid.');
  expect(await phone.query('SELECT id FROM documents')).toEqual([]);
});

test('a zero too many at the door can be mended before it is posted', async () => {
  const { phone } = await aDriverOnHisRound(1);
  await phone.tap('Arrive');
  await phone.tap('Cash');
  await phone.fill('Received', '33000');
  await phone.tap('Complete');

  await phone.tap('Change it');
  await phone.fill('Received', '3300');
  await complete(phone, 'Cash');

  expect(await phone.query('SELECT amount FROM payments')).toEqual([
    { amount: 3300 },
  ]);
});

test('what was entered at the door survives the app being killed', async () => {
  const { phone, openRound } = await aDriverOnHisRound(1);
  await phone.tap('Arrive');
  await phone.tap('Less: Rice');
  await phone.see('1 포 short');

  await phone.reload();
  await openRound();
  await deliver(phone, 'Cash');

  expect(await phone.query('SELECT total FROM documents')).toEqual([
    { total: 2200 },
  ]);
});

test("the loading sheet's ticks survive the app being killed", async () => {
  const { world, listId } = await aWorldWithList(1);
  const phone = await world.openPhone({ as: 'driver' });
  await phone.navigate('LoadingSheet', { listId });
  await phone.tap('Rice');

  await phone.reload();
  await phone.navigate('LoadingSheet', { listId });

  await phone.see('1 of 1');
});

test('a driver who tries a failed stop again is told that it has been cancelled', async () => {
  const { world, phone } = await aDriverOnHisRound(1);
  const { id: stopId, orderId } = await phone.first('SELECT * FROM stops');
  await fail(phone);
  await phone.sync();
  await world.perform('cancelOrders', { ids: [orderId] });
  await phone.sync();

  await phone.navigate('Arrive', { stopId });

  await phone.see('before you unload');
});

test('a sale made offline is posted once, though the app is killed after it', async () => {
  const { world, phone } = await aDriverOnHisRound(1);
  await phone.setOnline(false);
  await deliver(phone, 'Cash');

  await phone.reload();

  const office = await officeAfterSync(world, phone);
  expect(await office.query('SELECT total FROM documents')).toEqual([
    { total: 3300 },
  ]);
});

test('a photo taken offline is uploaded once the phone is back', async () => {
  const { world, phone } = await aDriverOnHisRound(1);
  await phone.setOnline(false);
  await phone.tap('Arrive');
  phone.page.once('filechooser', camera =>
    camera.setFiles({
      name: 'door.jpg',
      mimeType: 'image/jpeg',
      buffer: Buffer.from('the door'),
    }),
  );
  await phone.tap('Photo');
  await eventually('the photo', () => phone.first('SELECT id FROM uploads'));
  await complete(phone, 'Cash');

  await phone.setOnline(true);

  const { photoFileId } = await phone.first(
    'SELECT photoFileId FROM documents',
  );
  const photo = await eventually('the upload', () =>
    world
      .apiAs('owner')
      .get(`/files/${photoFileId}`)
      .catch(() => null),
  );
  expect(photo.data).toBe('the door');
});

test('a stop can be taken out of turn', async () => {
  const { phone } = await aDriverOnHisRound(3);
  await phone.tap('All stops');
  await phone.see('Optimise from here');

  await phone.tap('Shop 3');
  await deliver(phone, 'Cash');

  expect(await pendingClients(phone)).toEqual(['Shop 1', 'Shop 2']);
});

test('optimising again starts with the stop where the van stands', async () => {
  const { world, phone } = await aDriverOnHisRound(3);
  await phone.setOnline(false);
  await phone.moveTo(world.places[2]);
  await phone.tap('All stops');

  await phone.tap('Optimise from here');

  await phone.see(/^Reordered/);
  expect((await pendingClients(phone))[0]).toBe('Shop 3');
});

test('the navigation app is asked for once and then remembered', async () => {
  const { world, phone } = await aDriverOnHisRound(1);
  const { lat, lng } = world.places[0];
  await phone.tap('Navigate');
  await phone.tap('Kakao Map');

  await phone.tap('Navigate');

  const link = `kakaomap://route?ep=${lat},${lng}&by=car`;
  expect(await phone.opened()).toEqual([link, link]);
});
