import { addDays } from '@dalguji/core/days.js';
import { TODAY } from '../../../test/builders.js';
import { aDeliveryDay } from '../../../test/deliveryDay.js';
import { aPhoneBusiness } from '../../../test/phone.js';
import { deliveryDay } from './deliveries.js';

const TOMORROW = addDays(TODAY, 1);

let day, list;
beforeEach(async () => {
  day = await aDeliveryDay(await aPhoneBusiness());
  list = await day.assign([await day.addOrder(), await day.addOrder()]);
  await day.deliver(list.stops[0]);
});

const seenOn = today => deliveryDay(day.db, { date: today, today });

test('a stop that nobody made is pointed out the next day', async () => {
  expect((await seenOn(TOMORROW)).leftOpen).toEqual({ date: TODAY, count: 1 });
});

test('a stop is not left open on its own day', async () => {
  expect((await seenOn(TODAY)).leftOpen).toBeNull();
});

test("an order that a closed round never reached waits for the next day's list", async () => {
  await day.perform('closeRound', { listId: list.id, reason: '방문 못 함' });

  expect(await seenOn(TOMORROW)).toMatchObject({
    leftOpen: null,
    waitingCount: 1,
  });
});
