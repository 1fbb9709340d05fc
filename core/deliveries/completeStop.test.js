import { anId } from '../../test/builders.js';
import { aDeliveryDay } from '../../test/deliveryDay.js';

let day, order, list, stop;
beforeEach(async () => {
  day = await aDeliveryDay();
  await day.perform('openStock', {
    date: '2027-01-01',
    rows: [{ productId: day.rice.id, qty: 100_000, unitCost: 800 }],
  });
  order = await day.addOrder();
  list = await day.assign([order]);
  [stop] = list.stops;
});

const sales = () => day.store.find('documents');

test('a delivery turns the order into a sale', async () => {
  const sale = await day.deliver(stop);

  expect(await day.stored('orders', order)).toMatchObject({
    state: 'delivered',
    saleDocId: sale.id,
  });
});

test('the sale is for what was handed over, not what was ordered', async () => {
  await day.deliver(stop, { units: 2 });

  expect(await sales()).toMatchObject([{ total: 2200 }]);
});

test('cash at the door settles the sale', async () => {
  const sale = await day.deliver(stop, {
    payment: { method: 'cash', amount: 3300 },
  });

  expect((await day.stored('ledger', sale)).state).toBe('settled');
});

test('one stop never makes two sales', async () => {
  await day.deliver(stop);

  await expect(day.deliver(stop, { as: day.clerk })).rejects.toThrow(
    'round.alreadyDelivered',
  );
  expect(await sales()).toHaveLength(1);
});

test("a driver cannot complete another driver's stop", async () => {
  const stranger = await day.add('users');

  await expect(day.deliver(stop, { as: stranger })).rejects.toThrow(
    'common.notAllowed',
  );
});

test('a delivery wins over a cancellation, and is flagged', async () => {
  await day.perform('cancelOrders', { ids: [order.id] });

  await day.deliver(stop);

  expect((await day.stored('orders', order)).state).toBe('delivered');
  expect(await day.flags()).toEqual(['round.deliveredCancelled']);
});

test('a delivery brings back a list that the office had emptied', async () => {
  await day.perform('cancelOrders', { ids: [order.id] });

  await day.deliver(stop);

  expect(await day.stored('deliveryLists', list)).toMatchObject({
    deleted: false,
    state: 'inProgress',
  });
});

test('delivering a handed-over stop spares the second driver the trip', async () => {
  const other = await day.assign([order], day.clerk);

  await day.deliver(stop);

  expect((await day.stored('stops', other.stops[0])).result).toBe('removed');
  expect(await day.flags()).toEqual(['round.deliveredReassigned']);
});

test('when two drivers deliver one order, both sales post', async () => {
  const other = await day.assign([order], day.clerk);
  await day.deliver(other.stops[0], { as: day.clerk });

  await day.deliver(stop);

  expect(await sales()).toHaveLength(2);
  expect(await day.flags()).toEqual(['round.deliveredTwice']);
});

test('a failed stop can be delivered on a second try, with no flag', async () => {
  await day.fail(stop);

  await day.deliver(stop);

  expect((await day.stored('stops', stop)).result).toBe('done');
  expect(await day.flags()).toEqual([]);
});

describe('with 3 loaded', () => {
  const raiseOrderTo5 = () =>
    day.perform('editOrder', {
      id: order.id,
      lines: [{ productId: day.rice.id, qty: 5000 }],
    });

  beforeEach(() =>
    day.perform('startRound', {
      listId: list.id,
      load: [{ id: stop.id, loadedLines: order.lines }],
    }),
  );

  test('a delivery that misses a later change is flagged', async () => {
    await raiseOrderTo5();

    await day.deliver(stop, { units: 3 });

    expect(await day.flags()).toEqual(['round.missedChange']);
  });

  test('a delivery that follows a later change is not', async () => {
    await raiseOrderTo5();

    await day.deliver(stop, { units: 5 });

    expect(await day.flags()).toEqual([]);
  });
});

test('the office hears of a delivery that is a whole unit short', async () => {
  await day.deliver(stop, { units: 2 });

  expect(await day.flags()).toEqual(['round.deliveredShort']);
});

test('goods that weigh a little under the order trouble nobody', async () => {
  await day.deliver(stop, { units: 2.8 });

  expect(await day.flags()).toEqual([]);
});

describe('a delivery whose stop a restore has taken', () => {
  test('still delivers its order when the owner applies it', async () => {
    const unassigned = await day.addOrder();

    const sale = await day.deliver(day.stopFor(unassigned), { as: day.owner });

    expect(await day.stored('orders', unassigned)).toMatchObject({
      state: 'delivered',
      saleDocId: sale.id,
    });
  });

  test('is still a sale if its order has gone too', async () => {
    await day.deliver(day.stopFor({ id: anId() }), { as: day.owner });

    expect(await sales()).toMatchObject([
      { clientId: day.client.id, total: 3300 },
    ]);
  });

  test('is not sold again once it has been entered on a new list', async () => {
    await day.deliver(stop);

    await expect(
      day.deliver(day.stopFor(order), { as: day.owner }),
    ).rejects.toThrow('round.alreadyDelivered');
  });

  test('gives a driver no way to sell off his lists', async () => {
    await expect(day.deliver(day.stopFor(order))).rejects.toThrow(
      'common.notFound',
    );
  });
});
