import { aSharedServer } from '../server/sharedServer.js';
import { aSyncedTeam } from './team.js';

const server = aSharedServer();

/** The line of an app that knows fewer fields, and no `barcode` among them. */
async function ofAnOlderApp(send, request) {
  delete request.params.fields;
  const response = await send();
  return {
    ...response,
    data: response.data.replaceAll('"barcode"', '"unknown"'),
  };
}

async function aClerkWhoMissedABarcode() {
  const { owner, clerk, product } = await aSyncedTeam(server);
  await owner.perform('saveProducts', {
    products: [{ ...product, barcode: '8801234567893' }],
  });
  await owner.sync();
  await clerk.sync(ofAnOlderApp);
  await clerk.sync(ofAnOlderApp);
  return clerk;
}

test('an older app goes on syncing with a newer server', async () => {
  const clerk = await aClerkWhoMissedABarcode();

  expect(await clerk.find('products')).toMatchObject([{ barcode: null }]);
});

test('after its update, an app gets the fields that it had dropped', async () => {
  const clerk = await aClerkWhoMissedABarcode();

  await clerk.sync();

  expect(await clerk.find('products')).toMatchObject([
    { barcode: '8801234567893' },
  ]);
});

test('an updated app gets those rows only once', async () => {
  const clerk = await aClerkWhoMissedABarcode();
  await clerk.sync();
  const listener = jest.fn();
  clerk.db.subscribe(listener);

  await clerk.sync();

  expect(listener).not.toHaveBeenCalledWith('pull');
});
