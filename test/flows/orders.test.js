import { anOrderDesk, orderedLines } from '../orderDesk.js';

let desk;

beforeEach(async () => {
  desk = await anOrderDesk();
});

test('"same as last time" repeats an order in four taps from Orders', async () => {
  await desk.addOrder({ deliveryDate: desk.day(-7) });
  const phone = await desk.open('Orders');

  for (const label of [
    'New order',
    '솔밭식당',
    'Same as last time',
    'Save order',
  ]) {
    await phone.tap(label);
  }

  await phone.see('1 order · ₩3,630');
});

test('a scan and a search each add a line', async () => {
  const phone = await desk.open('OrderForm', { clientId: desk.clients[0].id });

  await phone.tap('Scan');
  await phone.scan(desk.milk.barcode);
  await phone.see('우유 1L');
  await phone.tap('Add product');
  await phone.fill('Name, code or barcode', 'rice');
  await phone.tap('쌀 20kg');
  await phone.tap('More: 쌀 20kg');
  await phone.tap('Save order');
  await phone.see('Order saved');

  expect(await orderedLines(phone)).toEqual([
    '솔밭식당 MILK-1 1',
    '솔밭식당 RICE-20 2',
  ]);
});

test('an order with nothing on it is not saved', async () => {
  const phone = await desk.open('OrderForm', { clientId: desk.clients[0].id });

  await phone.tap('Save order');

  await phone.see('Add at least one item.');
});

test('an edited order shows its new quantity and the edit', async () => {
  const { id: orderId } = await desk.addOrder();
  const phone = await desk.open('Order', { orderId });

  await phone.tap('Edit order');
  await phone.fill('쌀 20kg', '7.5');
  await phone.tap('Save order');

  await phone.see('7.5 포 × ₩1,100');
  await phone.see('Edited');
});

describe('several orders at once', () => {
  let phone;

  beforeEach(async () => {
    await desk.addOrder({ state: 'new' });
    await desk.addOrder({ state: 'new', clientId: desk.clients[1].id });
    phone = await desk.open('Orders');
    await phone.tap('Select orders');
    await phone.tap('솔밭식당');
    await phone.tap('별빛분식');
    await phone.see('2 selected');
  });

  const distinct = column =>
    phone.query(`SELECT DISTINCT ${column} FROM orders`);

  test('are confirmed', async () => {
    await phone.tap('Confirm');
    await phone.see('2 orders confirmed');

    expect(await distinct('state')).toEqual([{ state: 'confirmed' }]);
  });

  test('are moved to another day', async () => {
    await phone.tap('Move');
    await phone.pick(desk.day(2));
    await phone.see('No orders for this day');

    expect(await distinct('deliveryDate')).toEqual([
      { deliveryDate: desk.day(2) },
    ]);
  });

  test('are cancelled after a question', async () => {
    await phone.tap('Cancel orders');
    await phone.see('Cancel 2 orders?');
    await phone.tap('Cancel orders');
    await phone.see('2 orders cancelled');

    expect(await distinct('state')).toEqual([{ state: 'cancelled' }]);
  });
});

test('what a day needs shows the shortage', async () => {
  await desk.addOrder();
  const phone = await desk.open('Orders');

  await phone.tap('What we need');

  await phone.see('3 포 short');
});
