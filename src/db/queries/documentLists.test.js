import { aClient, TODAY } from '../../../test/builders.js';
import { aPhoneBusiness } from '../../../test/phone.js';
import { aShop } from '../../../test/shop.js';
import { documentList } from './documentLists.js';

let shop;
beforeEach(async () => {
  shop = await aShop(await aPhoneBusiness());
});

const sales = args =>
  documentList(shop.db, {
    kind: 'sale',
    tab: 'all',
    from: TODAY,
    to: TODAY,
    limit: 10,
    offset: 0,
    ...args,
  });

test.each([
  ['its final number', '20260301-001'],
  ['the provisional number on its paper', 'P260301-K7Q2-01'],
  ['that number in lower case without hyphens', 'p260301k7q2'],
  ['its client’s initials', 'ㅇㄹㅁㅌ'],
])('an old sale is found by %s', async (_, text) => {
  const client = aClient({ name: '우리마트' });
  await shop.perform('saveClients', { clients: [client] });
  await shop.sell({});
  const { id } = await shop.sell(
    {},
    {
      clientId: client.id,
      date: '2026-03-01',
      provisionalNumber: 'P260301-K7Q2-01',
    },
  );

  expect(await sales({ terms: { text } })).toMatchObject([{ id }]);
});

test('the list of sales has their returns, but no purchases or drafts', async () => {
  await shop.returnPartOf(await shop.sell({}), {});
  await shop.buy({});
  await shop.draft({});

  expect(await sales()).toMatchObject([
    { kind: 'saleReturn' },
    { kind: 'sale' },
  ]);
});

test('unpaid sales are listed however old they are', async () => {
  await shop.sell({ qty: 3 }, { date: '2025-05-01' });
  await shop.pay(1000);

  expect(await sales({ tab: 'unpaid' })).toMatchObject([{ unpaid: 2000 }]);
});
