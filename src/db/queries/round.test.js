import { aDeliveryDay } from '../../../test/deliveryDay.js';
import { aPhoneBusiness } from '../../../test/phone.js';
import {
  departingLoad,
  loadingSheet,
  roundSummary,
  stopAtDoor,
  takenOffClients,
} from './round.js';

let day;
beforeEach(async () => {
  day = await aDeliveryDay(await aPhoneBusiness());
});

test('the loading sheet tells two sizes of one product apart', async () => {
  const lines = [];
  for (const spec of ['1.8L', '18L']) {
    const oil = await day.add('products', { name: '식용유', spec });
    lines.push({ productId: oil.id, qty: 1000 });
  }
  const list = await day.assign([await day.addOrder({ lines })]);

  const { totals } = await loadingSheet(day.db, { listId: list.id });

  expect(totals.map(total => total.name)).toEqual([
    '식용유 1.8L',
    '식용유 18L',
  ]);
});

test('the last stop is loaded first', async () => {
  const list = await day.assign([await day.addOrder(), await day.addOrder()]);

  const { stops } = await loadingSheet(day.db, { listId: list.id });

  expect(stops.map(stop => stop.seq)).toEqual([2, 1]);
});

test("at the door a line has the client's own price", async () => {
  const price = {
    clientId: day.client.id,
    productId: day.rice.id,
    finalUnitPrice: 900,
  };
  await day.perform('setClientPrices', { prices: [price] });
  const list = await day.assign([await day.addOrder()]);

  const { lines } = await stopAtDoor(day.db, {
    stopId: list.stops[0].id,
    addedIds: [],
  });

  expect(lines).toMatchObject([{ unitPrice: 900 }]);
});

describe('a van that left with two orders of 3', () => {
  let order, list, listId;
  beforeEach(async () => {
    order = await day.addOrder();
    list = await day.assign([order, await day.addOrder()]);
    listId = list.id;
    const load = await departingLoad(day.db, { listId });
    await day.perform('startRound', { listId, load }, { as: day.driver });
  });

  const comingBack = async () =>
    (await roundSummary(day.db, { listId })).comingBack;

  test('brings back the goods of an order that is cancelled on the way', async () => {
    await day.perform('cancelOrders', { ids: [order.id] });

    expect(await comingBack()).toMatchObject([{ qty: 6000 }]);
  });

  test('holds no more because an order is raised on the way', async () => {
    const lines = [{ productId: day.rice.id, qty: 10_000 }];
    await day.perform('editOrder', { id: order.id, lines });

    expect(await comingBack()).toMatchObject([{ qty: 6000 }]);
  });

  test('holds no more because a failed order is tried again', async () => {
    await day.fail(list.stops[0]);
    await day.saveList({ id: listId, stops: [day.stopFor(order)] });

    expect(await comingBack()).toMatchObject([{ qty: 6000 }]);
  });

  test('is told of a stop that is handed over', async () => {
    await day.assign([order], day.owner);

    expect(await takenOffClients(day.db, { listId })).toEqual([
      { name: day.client.name },
    ]);
  });

  test('passes goods on with a stop that is handed over', async () => {
    await day.assign([order], day.owner);

    expect(await comingBack()).toMatchObject([{ qty: 3000 }]);
  });
});

test('an order that never joined a list is not said to be taken off it', async () => {
  const order = await day.addOrder();
  await day.deliver((await day.assign([order])).stops[0]);

  const list = await day.assign([order, await day.addOrder()], day.clerk);

  expect(await takenOffClients(day.db, { listId: list.id })).toEqual([]);
});
