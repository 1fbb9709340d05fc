import { newId } from '../../src/db/newId.js';
import { aSharedServer } from '../server/sharedServer.js';
import { aSyncedTeam, syncAll } from './team.js';

const server = aSharedServer();

test('a sheet that two offline phones import is one order on both', async () => {
  const { owner, clerk, client, product, today } = await aSyncedTeam(server);
  const order = {
    clientId: client.id,
    deliveryDate: today,
    lines: [{ productId: product.id, qty: 2000 }],
    earlier: [],
  };

  for (const phone of [owner, clerk]) {
    await phone.perform('importOrders', {
      id: newId(),
      fileName: '발주서.xlsx',
      orders: [{ ...order, id: newId() }],
    });
  }
  await syncAll(owner, clerk);

  for (const phone of [owner, clerk]) {
    expect(await phone.find('orders', { state: 'confirmed' })).toHaveLength(1);
  }
});
