import { addMonths, monthOf } from '@dalguji/core/days.js';
import { anOrderDesk } from '../orderDesk.js';

let desk;

beforeEach(async () => {
  desk = await anOrderDesk();
});

test('a day in next month lists its delivery, which opens the order', async () => {
  const deliveryDate = `${addMonths(monthOf(desk.day(0)), 1)}-15`;
  const order = await desk.addOrder({ deliveryDate });
  const phone = await desk.open('Calendar');

  await phone.tap('Next month');
  await phone.tap(/ 15 \w+ · Deliveries$/);
  await phone.tap('솔밭식당');
  await phone.reach('Order');

  expect((await phone.route()).params).toEqual({ orderId: order.id });
});

describe('a weekly client who missed its day', () => {
  let phone;

  beforeEach(async () => {
    for (const daysAgo of [30, 23, 16, 9]) {
      await desk.addOrder({ deliveryDate: desk.day(-daysAgo) });
    }
    phone = await desk.open('Calendar', { tab: 'late' });
    await phone.see('2 days late');
  });

  test('shows its pattern', async () => {
    await phone.tap('솔밭식당');

    await phone.see(/^Usual days: \w+$/);
    await phone.see('7 days');
  });

  test('can be called', async () => {
    await phone.tap('Call');

    expect(await phone.opened()).toEqual([
      expect.stringMatching(/^tel:010-?0000-?0001$/),
    ]);
  });

  test('is on time again after the same order as last time', async () => {
    await phone.tap('Same as last time');
    await phone.tap('Save order');

    await phone.see('Everyone is on time');
  });
});
