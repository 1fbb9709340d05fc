import { ONE } from '@dalguji/core/amounts.js';
import { addDays } from '@dalguji/core/days.js';
import { aWorld } from './aWorld.js';
import { aClient, anId, aProduct } from './builders.js';

/**
 * A business whose clients, "Shop 1" onwards, are spread over the town. Each has
 * a confirmed order for 3 of rice at 1,000, due `inDays` from today.
 */
export async function aWorldWithOrders(
  count,
  { inDays = 0, firstClient } = {},
) {
  const world = await aWorld();
  const date = addDays(world.today, inDays);
  const rice = aProduct({ name: 'Rice', sellPrice: 1000 });
  const clients = world.places.slice(0, count).map((place, index) =>
    aClient({
      ...place,
      name: `Shop ${index + 1}`,
      located: 'exact',
      ...(index === 0 && firstClient),
    }),
  );
  const orders = clients.map(client => ({
    id: anId(),
    clientId: client.id,
    deliveryDate: date,
    lines: [{ productId: rice.id, qty: 3 * ONE }],
  }));

  await world.perform('saveProducts', { products: [rice] });
  await world.perform('openStock', {
    date: world.today,
    rows: [{ productId: rice.id, qty: 100 * ONE, unitCost: 800 }],
  });
  await world.perform('saveClients', { clients });
  await world.perform('locateClients', {
    places: clients.filter(client => client.address),
  });
  await world.perform('importOrders', {
    id: anId(),
    fileName: 'orders.xlsx',
    orders,
  });
  return { world, date, orders };
}

/** The same with every order on the driver's list for today. */
export async function aWorldWithList(count) {
  const { world, date, orders } = await aWorldWithOrders(count);
  const listId = anId();
  const stops = orders.map(order => ({ id: anId(), orderId: order.id }));
  await world.perform('saveLists', {
    lists: [{ id: listId, date, driverId: world.users.driver.id, stops }],
  });
  return { world, listId };
}

/** The names of the clients still to be visited on a phone's lists, in order. */
export async function pendingClients(phone, driverId) {
  const rows = await phone.query(
    `SELECT name FROM stops JOIN clients ON clients.id = clientId
     WHERE result = 'pending' AND driverId = coalesce(?, driverId) ORDER BY seq`,
    [driverId ?? null],
  );
  return rows.map(row => row.name);
}
