import { aBusiness, aClient } from '../../test/builders.js';

const MARKET = { address: '시장로 12', lat: 37.5, lng: 127, located: 'exact' };

let shop;
beforeEach(async () => {
  shop = await aBusiness();
});

const save = client => shop.perform('saveClients', { clients: [client] });
const locate = place => shop.perform('locateClients', { places: [place] });
const stored = ({ id }) => shop.store.get('clients', id);

test('a client that moves loses its old location', async () => {
  const client = await shop.add('clients', MARKET);

  await save({ ...client, address: '강변로 3' });

  expect((await stored(client)).lat).toBeNull();
});

test('editing anything else keeps the location', async () => {
  const client = await shop.add('clients', MARKET);

  await save({ ...client, phone: '02-555-0100' });

  expect((await stored(client)).lat).toBe(37.5);
});

test('a geocoding answer for an old address is ignored', async () => {
  const client = await shop.add('clients', { address: '강변로 3' });

  await locate({ ...MARKET, id: client.id });

  expect((await stored(client)).lat).toBeNull();
});

test('geocoding never moves a pin that someone set', async () => {
  const { id } = await shop.add('clients', { address: MARKET.address });
  await shop.perform('pinClient', { id, lat: 37.6, lng: 127.1 });

  await locate({ ...MARKET, id });

  expect((await stored({ id })).lat).toBe(37.6);
});

test('receiving hours cannot end before they begin', async () => {
  const client = aClient({ receiveFrom: '11:00', receiveUntil: '09:00' });

  await expect(save(client)).rejects.toThrow('clients.hoursBackwards');
});

test('a client with an order cannot be deleted', async () => {
  const client = await shop.add('clients');
  await shop.add('orders', { clientId: client.id });

  await expect(shop.perform('deleteClient', client)).rejects.toThrow(
    'clients.hasHistory',
  );
});
