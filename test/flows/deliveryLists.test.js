import {
  aWorldWithList,
  aWorldWithOrders,
  pendingClients,
} from '../aWorldWithOrders.js';

async function aClerkOn(screen, count, options) {
  const { world, date } = await aWorldWithOrders(count, {
    inDays: 1,
    ...options,
  });
  const phone = await world.openPhone({ as: 'clerk' });
  await phone.navigate(screen, { date });
  return { world, phone };
}

async function optimiseAll(phone) {
  await phone.tap('Choose all');
  await phone.tap('Optimise route');
}

async function saveList(phone, label = 'Save list') {
  await phone.tap(label);
  await phone.see('Deliveries saved');
}

async function drag({ page }, name, ontoName) {
  const handleOf = shop => page.getByLabel(`Drag ${shop}`, { exact: true });
  const onto = await handleOf(ontoName).boundingBox();
  await handleOf(name).hover();
  await page.mouse.down();
  await page.waitForTimeout(300);
  await page.mouse.move(onto.x + onto.width / 2, onto.y + onto.height, {
    steps: 20,
  });
  await page.mouse.up();
}

test('acceptance 7: with the network off, Optimise orders the stops and labels them approximate', async () => {
  const { phone } = await aClerkOn('ListBuilder', 6);
  await phone.setOnline(false);

  await optimiseAll(phone);

  await phone.see('Approximate');
  expect(await phone.text()).toMatch(
    /6 stops.*shorter than the order you picked/s,
  );
});

test('a list optimised by road is saved with a time for every stop', async () => {
  const { phone } = await aClerkOn('ListBuilder', 6);
  await optimiseAll(phone);
  await phone.see('By road');

  await saveList(phone);

  expect(
    await phone.query('SELECT id FROM stops WHERE eta IS NOT NULL'),
  ).toHaveLength(6);
});

test('a stop with no location goes last, flagged', async () => {
  const { phone } = await aClerkOn('ListBuilder', 3, {
    firstClient: { address: null },
  });
  await optimiseAll(phone);
  await phone.see('Tap to place it on the map');

  await saveList(phone);

  expect((await pendingClients(phone)).at(-1)).toBe('Shop 1');
});

test('a stop that cannot be reached within its hours says so', async () => {
  const { phone } = await aClerkOn('ListBuilder', 3, {
    firstClient: { receiveUntil: '07:00' },
  });

  await optimiseAll(phone);

  await phone.see('By road');
  expect(await phone.text()).toContain('Late · by 07:00');
});

test('with location denied, the route starts from a typed address', async () => {
  const { world, phone } = await aClerkOn('ListBuilder', 3);
  const start = world.places[5];
  await phone.setPermission('location', 'blocked');
  await optimiseAll(phone);
  await phone.tap('Not now');

  await phone.fill('Another address', start.address);
  await phone.tap('Start from this address');
  await saveList(phone);

  const list = await phone.first('SELECT startLat FROM deliveryLists');
  expect(list.startLat).toBeCloseTo(start.lat, 3);
});

test('a 26th stop is refused with an offer to split the day', async () => {
  const { phone } = await aClerkOn('ListBuilder', 26);

  await phone.tap('Choose all');
  await phone.tap('Split them');

  await phone.see('Plan 26 orders');
  expect((await phone.route()).name).toBe('PlanDay');
});

test('planning the day gives every driver a list and every order a stop', async () => {
  const { phone } = await aClerkOn('PlanDay', 30);

  await phone.tap('Plan 30 orders');
  await saveList(phone, 'Save 3 lists');

  expect(await pendingClients(phone)).toHaveLength(30);
});

test('an order that the plan left out can be given to a driver by hand', async () => {
  const { world, phone } = await aClerkOn('PlanDay', 7, {
    firstClient: { address: null },
  });
  const { id, displayName } = world.users.driver2;
  await phone.tap('Plan 7 orders');

  await phone.tap('Left out (1)');
  await phone.tap('Shop 1');
  await phone.tap(displayName);
  await phone.see('Left out (0)');
  await saveList(phone, /^Save \d list/);

  expect(await pendingClients(phone, id)).toContain('Shop 1');
});

test('dragging a stop changes the order of a saved list', async () => {
  const { world, listId } = await aWorldWithList(3);
  const phone = await world.openPhone({ as: 'clerk' });
  await phone.navigate('ListBuilder', { listId });

  await drag(phone, 'Shop 1', 'Shop 3');
  await phone.see(/^3\s*Shop 1/);
  await saveList(phone);

  expect(await pendingClients(phone)).toEqual(['Shop 2', 'Shop 3', 'Shop 1']);
});

test("a stop that is handed over reaches the other driver's phone", async () => {
  const { world, listId } = await aWorldWithList(3);
  const office = await world.openPhone({ as: 'clerk' });
  await office.navigate('DeliveryList', { listId });

  await office.tap('Shop 2');
  await office.tap(world.users.driver2.displayName);
  await office.see('1 stop handed over');
  await office.sync();

  expect(
    await pendingClients(await world.openPhone({ as: 'driver2' })),
  ).toEqual(['Shop 2']);
});

test('a stop is not taken from a van on the road without a question', async () => {
  const { world, listId } = await aWorldWithList(2);
  await world.perform('startRound', { listId }, { as: 'driver' });
  const office = await world.openPhone({ as: 'clerk' });
  await office.navigate('DeliveryList', { listId });

  await office.tap('Shop 2');
  await office.tap(world.users.driver2.displayName);

  await office.see('is already on the road');
});
