import { randomUUID } from 'node:crypto';
import { aClient, anId, aProduct, TODAY } from '../builders.js';

/** Pushes one outbox row as an up-to-date phone would, and gives the reply. */
export async function pushAs(server, person, op, payload) {
  const head =
    person?.user && (await server.store.headOf(person.user.businessId));
  const at = server.clock.now().toISOString();
  const row = { id: randomUUID(), op, payload, at, epoch: head?.epoch ?? 1 };
  return server
    .as(person)
    .post('/sync/push')
    .send({ rows: [row] });
}

/** The same for a row that has to be accepted. Gives its outcome. */
export async function perform(server, person, op, payload) {
  const { body } = await pushAs(server, person, op, payload);
  const [outcome] = body.results;
  if (outcome.status !== 'accepted') {
    throw new Error(`${op} was refused: ${outcome.reason}`);
  }
  return outcome;
}

export const deactivate = (server, owner, person) =>
  perform(server, owner, 'setActive', { id: person.user.id, active: false });

/** What the server holds of a collection in this person's business. */
export const rowsOf = (server, person, collection) =>
  server.store.readBusiness(person.user.businessId, business =>
    business.store.find(collection),
  );

/** An owner whose business has bought ten of one product and sold three to one client. */
export async function aTradingBusiness(server) {
  const owner = await server.anOwner();
  const product = aProduct();
  const client = aClient();
  const document = units => ({
    id: anId(),
    clientId: client.id,
    date: TODAY,
    lines: [
      {
        productId: product.id,
        qty: units * 1000,
        unitPrice: 1000,
        taxType: 'taxable',
      },
    ],
  });
  const sell = () => perform(server, owner, 'postSale', document(3));

  await perform(server, owner, 'saveProducts', { products: [product] });
  await perform(server, owner, 'saveClients', { clients: [client] });
  await perform(server, owner, 'postPurchase', {
    ...document(10),
    date: '2027-01-07',
  });
  await sell();
  return { owner, product, client, sell };
}
