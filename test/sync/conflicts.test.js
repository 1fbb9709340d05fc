import { newId } from '../../src/db/newId.js';
import { aProduct } from '../builders.js';
import { aSharedServer } from '../server/sharedServer.js';
import { aPhoneFor } from './syncedPhone.js';
import { aSyncedTeam, stockOn, syncAll } from './team.js';

const server = aSharedServer();

const codesOn = async phone =>
  (await phone.find('attention')).map(entry => entry.code);

const anotherDriver = async owner =>
  aPhoneFor(server, await server.anEmployee(owner, 'driver'));

test('a delivery wins over a cancellation, and is flagged', async () => {
  const { owner, driver, aStop, deliver } = await aSyncedTeam(server);
  const stop = await aStop();

  await owner.perform('cancelOrders', { ids: [stop.orderId] });
  await deliver(driver, stop);
  await syncAll(owner, driver);

  expect(await owner.get('orders', stop.orderId)).toMatchObject({
    state: 'delivered',
  });
  expect(await codesOn(owner)).toEqual(['round.deliveredCancelled']);
});

test('a driver may complete a stop that was handed to another meanwhile', async () => {
  const { owner, driver, aStop, putOnList, deliver } =
    await aSyncedTeam(server);
  const other = await anotherDriver(owner);
  const stop = await aStop();

  await putOnList(stop.orderId, { to: other });
  await deliver(driver, stop);
  await syncAll(driver, owner, other);

  expect(await other.find('stops', { result: 'pending' })).toEqual([]);
  expect(await codesOn(owner)).toEqual(['round.deliveredReassigned']);
});

test('an order that two drivers deliver makes two sales, flagged', async () => {
  const { owner, driver, aStop, putOnList, deliver } =
    await aSyncedTeam(server);
  const other = await anotherDriver(owner);
  const stop = await aStop();

  await deliver(other, await putOnList(stop.orderId, { to: other }));
  await deliver(driver, stop);
  await syncAll(other, driver, owner);

  expect(await owner.find('documents')).toHaveLength(2);
  expect(await codesOn(owner)).toEqual(['round.deliveredTwice']);
});

test('one stop never makes two sales', async () => {
  const { owner, driver, aStop, deliver } = await aSyncedTeam(server);
  const stop = await aStop();

  const first = await deliver(owner, stop);
  await deliver(driver, stop);
  await syncAll(owner, driver);

  expect(await driver.find('documents')).toMatchObject([{ id: first.id }]);
});

test.each([
  ['price', { unitPrice: 900 }],
  ['tax type', { taxType: 'exempt' }],
])(
  'a sale whose %s differs from the office’s posts as printed, flagged',
  async (_what, printed) => {
    const { owner, driver, aStop, deliver } = await aSyncedTeam(server);

    const sale = await deliver(driver, await aStop(), printed);
    await syncAll(driver, owner);

    expect(await owner.get('documents', sale.id)).toMatchObject({
      lines: [printed],
    });
    expect(await owner.find('attention')).toMatchObject([
      { kind: 'flagged', refId: sale.id },
    ]);
  },
);

test('the second void of a sale changes nothing', async () => {
  const { owner, clerk, books, buy, sell } = await aSyncedTeam(server);
  await buy(owner, 10);
  const { id } = await sell(owner, 4);
  await syncAll(owner, clerk);

  await owner.perform('voidDocument', { id });
  await clerk.perform('voidDocument', { id });
  await syncAll(owner, clerk);

  expect(await stockOn(books)).toBe(10);
  expect(await codesOn(owner)).toEqual([]);
});

test('the second tax invoice of a sale gives way to the first', async () => {
  const { owner, sell } = await aSyncedTeam(server);
  const tablet = await aPhoneFor(server, owner);
  const sale = await sell(owner);
  await syncAll(owner, tablet);
  const issueOn = phone =>
    phone.perform('issueTaxInvoice', { id: newId(), docId: sale.id });

  const first = await issueOn(owner);
  await issueOn(tablet);
  await syncAll(owner, tablet);

  expect(await tablet.find('taxInvoices')).toMatchObject([{ id: first.id }]);
  expect(await codesOn(tablet)).toEqual([]);
});

test('when two phones create one code both stay, the later with a suffix and a flag', async () => {
  const { owner, clerk } = await aSyncedTeam(server);
  const add = phone =>
    phone.perform('saveProducts', {
      products: [aProduct({ code: 'OIL', name: '식용유' })],
    });

  await add(owner);
  await add(clerk);
  await syncAll(owner, clerk);

  expect(await clerk.find('products', { name: '식용유' })).toMatchObject([
    { code: 'OIL' },
    { code: expect.stringMatching(/^OIL-/) },
  ]);
  expect(await codesOn(clerk)).toEqual(['products.codeTaken']);
});

test('a sale for a deleted client and product posts and brings them back', async () => {
  const { owner, clerk, client, product, sell } = await aSyncedTeam(server);

  await owner.perform('deleteClient', { id: client.id });
  await owner.perform('deleteProduct', { id: product.id });
  await sell(clerk);
  await syncAll(owner, clerk);

  expect(await owner.find('documents')).toHaveLength(1);
  expect(await owner.find('clients')).toMatchObject([{ deleted: false }]);
  expect(await owner.find('products')).toMatchObject([{ deleted: false }]);
});
