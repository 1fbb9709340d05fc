import { toQty } from '@dalguji/core/amounts.js';
import { aWorld } from './aWorld.js';
import { aClient, anId, aProduct } from './builders.js';

/** The owner's phone, open on a posted sale of 3 × 1,000. */
export async function aWorldWithSale(fields = {}) {
  const world = await aWorld();
  const product = aProduct(fields.product);
  const client = aClient(fields.client);
  const docId = anId();
  await world.perform('saveProducts', { products: [product] });
  await world.perform('saveClients', { clients: [client] });
  await world.perform('postSale', {
    id: docId,
    clientId: client.id,
    date: world.today,
    lines: [
      {
        productId: product.id,
        qty: toQty(3),
        unitPrice: 1000,
        taxType: 'taxable',
      },
    ],
    ...fields.sale,
  });
  const phone = await world.openPhone({ as: 'owner' });
  const openSale = () => phone.navigate('Document', { docId });
  await openSale();
  return { world, phone, docId, openSale };
}
