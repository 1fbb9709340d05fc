import { planOrders } from './planOrders.js';

const PLACE = { clientId: 'A1', deliveryDate: '2027-01-08' };

const linesOf = goods =>
  Object.entries(goods).map(([productId, qty]) => ({ productId, qty }));

const sheet = (goods, fields) => ({
  key: 'sheet',
  ...PLACE,
  lines: linesOf(goods),
  note: '',
  ...fields,
});

const earlier = (goods, fields) => ({
  id: 'first',
  ...PLACE,
  lines: linesOf(goods),
  state: 'confirmed',
  ...fields,
});

/** The plan for one sheet: its `item`, and the `orders` to save. */
function plan(order, existing, answer) {
  const { items, orders } = planOrders([order], existing, { sheet: answer });
  return { item: items[0], orders };
}

const replacedBy = order =>
  order.earlier.filter(seen => seen.isReplaced).map(seen => seen.id);

const REPLACE = { choice: 'replace' };

test('an order for another day is simply added', () => {
  const monday = earlier({ pork: 2 }, { deliveryDate: '2027-01-11' });

  expect(plan(sheet({ pork: 2 }), [monday]).orders).toMatchObject([
    { earlier: [] },
  ]);
});

describe('a sheet that comes again', () => {
  test('is left out', () => {
    expect(plan(sheet({ pork: 2 }), [earlier({ pork: 2 })]).orders).toEqual([]);
  });

  test('can be imported on purpose', () => {
    const { orders } = plan(sheet({ pork: 2 }), [earlier({ pork: 2 })], {
      choice: 'add',
    });

    expect(orders).toHaveLength(1);
  });

  test('is known when two orders hold it between them', () => {
    const both = [earlier({ pork: 2 }), earlier({ pork: 1 }, { id: 'rest' })];

    expect(plan(sheet({ pork: 3 }), both).item.standing).toBe('repeated');
  });

  test('does not bring a cancelled order back unasked', () => {
    const cancelled = earlier({ pork: 2 }, { state: 'cancelled' });

    expect(plan(sheet({ pork: 2 }), [cancelled]).item.choice).toBeNull();
  });
});

describe('a revised sheet', () => {
  const FIRST = [earlier({ pork: 2, leek: 1, rice: 4 })];
  const REVISED = sheet({ pork: 3, rice: 4, oil: 1 });

  test('shows what changes', () => {
    expect(plan(REVISED, FIRST).item.revision.changes).toEqual([
      { productId: 'pork', from: 2, to: 3 },
      { productId: 'oil', from: 0, to: 1 },
      { productId: 'leek', from: 1, to: 0 },
    ]);
  });

  test('saves nothing until the user has chosen', () => {
    expect(plan(REVISED, FIRST)).toMatchObject({
      item: { choice: null },
      orders: [],
    });
  });

  test('can replace the earlier order', () => {
    expect(plan(REVISED, FIRST, REPLACE).orders.map(replacedBy)).toEqual([
      ['first'],
    ]);
  });

  test('can be a further order, whole', () => {
    expect(plan(REVISED, FIRST, { choice: 'add' }).orders).toMatchObject([
      { lines: REVISED.lines, earlier: [{ isReplaced: false }] },
    ]);
  });

  test('takes no line off while one of its rows is unread', () => {
    const partly = sheet({ pork: 3 }, { isIncomplete: true });

    expect(plan(partly, FIRST, REPLACE).orders[0].lines).toEqual(
      linesOf({ pork: 3, leek: 1, rice: 4 }),
    );
  });

  test('keeps the earlier note for the driver', () => {
    const noted = earlier({ pork: 2 }, { note: '뒷문' });

    const { orders } = plan(
      sheet({ pork: 2 }, { note: '9시 전' }),
      [noted],
      REPLACE,
    );

    expect(orders[0].note).toBe('9시 전 · 뒷문');
  });

  test('is a new order if the earlier one was cancelled', () => {
    const cancelled = earlier({ pork: 2 }, { state: 'cancelled' });

    expect(plan(REVISED, [cancelled]).item.standing).toBe('new');
  });
});

describe('of two earlier orders', () => {
  const BOTH = [earlier({ pork: 2 }), earlier({ oil: 1 }, { id: 'byPhone' })];

  test('a sheet replaces the one that it resembles', () => {
    const { orders } = plan(sheet({ pork: 3 }), BOTH, REPLACE);

    expect(orders.map(replacedBy)).toEqual([['first']]);
  });

  test('a sheet replaces both if both are ticked', () => {
    const replacedIds = ['first', 'byPhone'];

    const { orders } = plan(sheet({ pork: 3 }), BOTH, {
      ...REPLACE,
      replacedIds,
    });

    expect(orders.map(replacedBy)).toEqual([replacedIds]);
  });
});

describe('after the delivery', () => {
  const DELIVERED = [
    earlier(
      { pork: 2, leek: 1 },
      { state: 'delivered', soldLines: linesOf({ pork: 3, leek: 1 }) },
    ),
  ];

  test('a revised sheet can add just what the client has not had', () => {
    const { orders } = plan(sheet({ pork: 5, leek: 1 }), DELIVERED, {
      choice: 'addRest',
    });

    expect(orders[0].lines).toEqual(linesOf({ pork: 2 }));
  });

  describe('once the rest is on order', () => {
    const WITH_REST = [...DELIVERED, earlier({ pork: 2 }, { id: 'rest' })];

    test('the same sheet again is left out', () => {
      const { item } = plan(sheet({ pork: 5, leek: 1 }), WITH_REST);

      expect(item.choice).toBe('skip');
    });

    test('a sheet for still more changes that order', () => {
      const { orders } = plan(sheet({ pork: 6, leek: 1 }), WITH_REST, REPLACE);

      expect(orders.map(replacedBy)).toEqual([['rest']]);
    });
  });

  test('a sheet for less has no rest to add', () => {
    expect(plan(sheet({ pork: 1 }), DELIVERED).item.choices).toEqual([
      'add',
      'skip',
    ]);
  });

  test('a user who had chosen to replace is asked again', () => {
    expect(plan(sheet({ pork: 5 }), DELIVERED, REPLACE).item.choice).toBeNull();
  });
});

describe('two files picked together', () => {
  const linesSaved = (second, answer) =>
    planOrders([sheet({ pork: 2 }), sheet(second, { key: 'second' })], [], {
      second: answer,
    }).orders.map(order => order.lines);

  test('make one order if they are the same', () => {
    expect(linesSaved({ pork: 2 })).toEqual([linesOf({ pork: 2 })]);
  });

  test('make one order if the second replaces the first', () => {
    expect(linesSaved({ pork: 3 }, REPLACE)).toEqual([linesOf({ pork: 3 })]);
  });
});
