import { aDeliveryDay } from '../../test/deliveryDay.js';
import { stopsOf } from './stops.js';

let day, first, second;
beforeEach(async () => {
  day = await aDeliveryDay();
  first = await day.addOrder();
  second = await day.addOrder();
});

const ordersOn = async list =>
  (await stopsOf(day.store, list.id)).map(stop => stop.orderId);

test('a list keeps its stops in the order given', async () => {
  const list = await day.assign([second, first]);

  expect(await ordersOn(list)).toEqual([second.id, first.id]);
});

test('an order on a list is assigned', async () => {
  await day.assign([first]);

  expect((await day.stored('orders', first)).state).toBe('assigned');
});

test('a 26th stop is refused', async () => {
  const orders = await Promise.all(
    Array.from({ length: 26 }, () => day.addOrder()),
  );

  await expect(day.assign(orders)).rejects.toThrow('deliveries.listFull');
});

test('one order cannot be put on a list twice', async () => {
  await expect(day.assign([first, first])).rejects.toThrow('common.invalid');
});

test('a saved list can gain a stop', async () => {
  const list = await day.assign([first]);

  await day.saveList({ ...list, stops: [day.stopFor(second), ...list.stops] });

  expect(await ordersOn(list)).toEqual([second.id, first.id]);
});

test('an order taken off its list waits for a driver again', async () => {
  const list = await day.assign([first, second]);

  await day.saveList({
    ...list,
    stops: [],
    removedStopIds: [list.stops[0].id],
  });

  expect((await day.stored('orders', first)).state).toBe('confirmed');
});

test('an order handed to another driver leaves its first list', async () => {
  const list = await day.assign([first, second]);

  await day.assign([first], day.clerk);

  expect(await ordersOn(list)).toEqual([second.id]);
});

test('a list that loses a stop no longer claims its old length', async () => {
  const list = await day.saveList({
    stops: [first, second].map(day.stopFor),
    route: { seconds: 540, meters: 4900 },
  });

  await day.perform('cancelOrders', { ids: [first.id] });

  expect(await day.stored('deliveryLists', list)).toMatchObject({
    seconds: null,
    meters: null,
  });
});

test('a list that loses its last stop is gone', async () => {
  const list = await day.assign([first]);

  await day.assign([first], day.clerk);

  expect((await day.stored('deliveryLists', list)).deleted).toBe(true);
});

test('a stale form does not take back a stop that was handed over', async () => {
  const list = await day.assign([first, second]);
  const other = await day.assign([first], day.clerk);

  await day.saveList(list);

  expect(await ordersOn(other)).toEqual([first.id]);
});

test('a stale form keeps a stop that it did not know of', async () => {
  const list = await day.assign([first]);
  await day.saveList({ ...list, stops: [day.stopFor(second), ...list.stops] });

  await day.saveList(list);

  expect(await ordersOn(list)).toEqual([first.id, second.id]);
});

test('an order cancelled meanwhile is left out, with a flag', async () => {
  await day.perform('cancelOrders', { ids: [first.id] });

  const list = await day.assign([first, second]);

  expect(await ordersOn(list)).toEqual([second.id]);
  expect(await day.flags()).toEqual(['deliveries.leftOut']);
});
