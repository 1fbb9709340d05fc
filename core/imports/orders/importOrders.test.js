import { aBusiness, anId, TODAY } from '../../../test/builders.js';

let business, client, rice;

beforeEach(async () => {
  business = await aBusiness();
  client = await business.add('clients');
  rice = await business.add('products');
});

const anOrder = (qty, fields) => ({
  id: anId(),
  clientId: client.id,
  deliveryDate: TODAY,
  lines: [{ productId: rice.id, qty }],
  earlier: [],
  ...fields,
});

const replacing = (...orders) => ({
  earlier: orders.map(({ id, lines }) => ({ id, lines, isReplaced: true })),
});

const importSheet = (id, orders) =>
  business.perform('importOrders', { id, fileName: '발주서.xlsx', orders });

async function imported(qty, fields) {
  const order = { ...anOrder(qty, fields), importId: anId() };
  await importSheet(order.importId, [order]);
  return order;
}

const undo = order => business.perform('undoImport', { id: order.importId });

const setState = ({ id }, state) =>
  business.store.update('orders', [{ id, state }]);

/** Every order as 'confirmed 2', oldest first. */
async function allOrders() {
  const rows = await business.store.find('orders', { deleted: false });
  return rows.map(({ state, lines }) => `${state} ${lines[0].qty}`);
}

test('imported orders are confirmed', async () => {
  await imported(2);

  expect(await allOrders()).toEqual(['confirmed 2']);
});

test('one order that cannot be saved stops the whole import', async () => {
  const sheet = [anOrder(2), anOrder(3, { clientId: anId() })];

  await expect(importSheet(anId(), sheet)).rejects.toThrow('common.notFound');
  expect(await allOrders()).toEqual([]);
});

test('an order that names no earlier ones is added whatever is there', async () => {
  await imported(2);

  await imported(2, { earlier: undefined });

  expect(await allOrders()).toEqual(['confirmed 2', 'confirmed 2']);
});

test('a further order stands beside the earlier one', async () => {
  const first = await imported(2);

  await imported(2, { earlier: [first] });

  expect(await allOrders()).toEqual(['confirmed 2', 'confirmed 2']);
});

describe('a revised sheet', () => {
  test.each(['new', 'confirmed', 'assigned'])(
    'changes an order and leaves it %s',
    async state => {
      const first = await imported(2);
      await setState(first, state);

      await imported(3, replacing(first));

      expect(await allOrders()).toEqual([`${state} 3`]);
    },
  );

  test('makes one of two orders, keeping the one that is on a list', async () => {
    const first = await imported(2);
    const further = await imported(1, { earlier: [first] });
    await setState(further, 'assigned');

    await imported(4, replacing(first, further));

    expect(await allOrders()).toEqual(['cancelled 2', 'assigned 4']);
  });
});

describe('from a phone that was offline', () => {
  test('a sheet that another phone has imported is ordered once', async () => {
    await imported(2);

    await imported(2);

    expect(await allOrders()).toEqual(['confirmed 2', 'cancelled 2']);
    expect(await business.flags()).toEqual(['imports.enteredTwice']);
  });

  test('a revision that another phone has made is ordered once', async () => {
    const first = await imported(2);
    await imported(3, replacing(first));

    await imported(3, replacing(first));

    expect(await allOrders()).toEqual(['confirmed 3', 'cancelled 3']);
  });

  test('a sheet that differs from another phone’s is held for a person to compare', async () => {
    await imported(2);

    await imported(3);

    expect(await allOrders()).toEqual(['confirmed 2', 'new 3']);
    expect(await business.flags()).toEqual(['imports.changedMeanwhile']);
  });

  test('a sheet for other goods than another phone’s is not held', async () => {
    const milk = await business.add('products');
    await imported(2);

    await imported(3, { lines: [{ productId: milk.id, qty: 3 }] });

    expect(await allOrders()).toEqual(['confirmed 2', 'confirmed 3']);
  });

  test('a revision does not overwrite another phone’s', async () => {
    const first = await imported(2);
    await imported(3, replacing(first));

    await imported(4, replacing(first));

    expect(await allOrders()).toEqual(['confirmed 3', 'new 4']);
  });

  test.each(['delivered', 'cancelled'])(
    'a revision of an order that was %s meanwhile is held',
    async state => {
      const first = await imported(2);
      await setState(first, state);

      await imported(3, replacing(first));

      expect(await allOrders()).toEqual([`${state} 2`, 'new 3']);
    },
  );
});

describe('undoing an import', () => {
  test('removes its orders and no others', async () => {
    const first = await imported(2);

    await undo(await imported(3, { earlier: [first] }));

    expect(await allOrders()).toEqual(['confirmed 2']);
  });

  test('puts back the orders that it replaced', async () => {
    const first = await imported(2);
    const further = await imported(1, { earlier: [first] });

    await undo(await imported(4, replacing(first, further)));

    expect(await allOrders()).toEqual(['confirmed 2', 'confirmed 1']);
  });

  test('on a second phone does not undo what came after', async () => {
    const first = await imported(2);
    const mistake = await imported(30, replacing(first));
    await undo(mistake);
    await imported(3, replacing(first));

    await undo(mistake);

    expect(await allOrders()).toEqual(['confirmed 3']);
  });

  test('is refused once an order that it made has a driver', async () => {
    const first = await imported(2);
    await setState(first, 'assigned');

    await expect(undo(first)).rejects.toThrow('imports.alreadyAssigned');
  });

  test('is refused once an order that it replaced is delivered', async () => {
    const first = await imported(2);
    const revised = await imported(3, replacing(first));
    await setState(first, 'delivered');

    await expect(undo(revised)).rejects.toThrow('orders.alreadyDelivered');
  });

  test('is refused once an order that it replaced was edited by hand', async () => {
    const first = await imported(2);
    const revised = await imported(3, replacing(first));
    await business.perform('editOrder', anOrder(4, { id: first.id }));

    await expect(undo(revised)).rejects.toThrow('imports.editedSince');
  });

  test('is refused while a later sheet’s revision would go with it', async () => {
    const first = await imported(2);
    await imported(3, replacing(first));

    await expect(undo(first)).rejects.toThrow('imports.revisedSince');
  });
});
