import { anId, TODAY } from '../../test/builders.js';
import { aDeliveryDay } from '../../test/deliveryDay.js';
import { timeAt } from '../days.js';
import { stopsOf } from './stops.js';

let day, orders, list;
beforeEach(async () => {
  day = await aDeliveryDay();
  orders = [await day.addOrder(), await day.addOrder(), await day.addOrder()];
  list = await day.assign(orders);
});

const asDriver = (op, payload) =>
  day.perform(op, { listId: list.id, ...payload }, { as: day.driver });

test('a failed stop keeps its reason', async () => {
  await day.fail(list.stops[0], '휴무');

  expect(await day.stored('stops', list.stops[0])).toMatchObject({
    result: 'failed',
    failReason: '휴무',
  });
});

test('the order of a failed stop is confirmed again', async () => {
  await day.fail(list.stops[0]);

  expect((await day.stored('orders', orders[0])).state).toBe('confirmed');
});

test('a failure needs a reason', async () => {
  await expect(day.fail(list.stops[0], ' ')).rejects.toThrow('common.required');
});

test('a failure does not bring a cancelled order back', async () => {
  await day.perform('cancelOrders', { ids: [orders[0].id] });

  await day.fail(list.stops[0]);

  expect((await day.stored('orders', orders[0])).state).toBe('cancelled');
});

test('the office hears of a closed door that it has sent another van to', async () => {
  await day.assign([orders[0]], day.owner);

  await day.fail(list.stops[0]);

  expect(await day.flags()).toEqual(['round.failedReassigned']);
});

test('reordering puts what is left after what is finished', async () => {
  const [a, b, c] = list.stops;
  await day.deliver(b);

  await asDriver('reorderStops', { stops: [c, a] });

  expect(await stopsOf(day.store, list.id)).toMatchObject([b, c, a]);
});

test('starting a round notes when the van set out', async () => {
  const at = '2027-01-07T22:03:00.000Z';

  await day.perform('startRound', { listId: list.id }, { at });

  expect((await day.stored('deliveryLists', list)).timedAt).toBe(at);
});

test('closing a round frees the orders that were not reached', async () => {
  await day.deliver(list.stops[0]);

  await asDriver('closeRound', { reason: '방문 못 함' });

  const states = (await day.store.find('orders')).map(order => order.state);
  expect(states).toEqual(['delivered', 'confirmed', 'confirmed']);
});

test('a closed round does not start again', async () => {
  await asDriver('closeRound', { reason: '방문 못 함' });

  await asDriver('startRound');

  expect((await day.stored('deliveryLists', list)).state).toBe('closed');
});

test("a driver's load names only his own stops", async () => {
  const [other] = (await day.assign([await day.addOrder()], day.owner)).stops;
  const loadedLines = [{ productId: day.rice.id, qty: 1000 }];

  await asDriver('startRound', { load: [{ id: other.id, loadedLines }] });

  expect((await day.stored('stops', other)).loadedLines).toBeNull();
});

test('the load is kept though the office finished a stop before it arrived', async () => {
  const [first, second] = list.stops;
  const loadedLines = [{ productId: day.rice.id, qty: 1000 }];
  await day.deliver(first, { as: day.clerk });

  await asDriver('startRound', { load: [{ id: second.id, loadedLines }] });

  expect(await day.stored('stops', second)).toMatchObject({ loadedLines });
});

test('a second start does not change the load', async () => {
  const [{ id }] = list.stops;
  const loadOf = qty => ({
    id,
    loadedLines: [{ productId: day.rice.id, qty }],
  });
  await asDriver('startRound', { load: [loadOf(1000)] });

  await asDriver('startRound', { load: [loadOf(5000)] });

  expect(await day.stored('stops', { id })).toMatchObject(loadOf(1000));
});

describe('a stop handed over before the office hears that the van left at 14:00', () => {
  async function loadAfterHandOverAt(clock) {
    const [{ id }] = list.stops;
    const stops = [day.stopFor(orders[0])];
    const lists = [{ id: anId(), date: TODAY, driverId: day.owner.id, stops }];
    await day.perform('saveLists', { lists }, { at: timeAt(TODAY, clock) });

    const load = [{ id, loadedLines: orders[0].lines }];
    const at = timeAt(TODAY, '14:00');
    await day.perform('startRound', { listId: list.id, load }, { at });
    return (await day.stored('stops', { id })).loadedLines;
  }

  test('takes its goods along if that was after he left', async () => {
    expect(await loadAfterHandOverAt('15:00')).toBeNull();
  });

  test('leaves him the goods that he loaded afterwards', async () => {
    expect(await loadAfterHandOverAt('13:00')).toEqual(orders[0].lines);
  });
});
