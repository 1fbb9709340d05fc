import { addDays } from '@dalguji/core/days.js';
import { TODAY } from '../../../test/builders.js';
import { aPhoneBusiness } from '../../../test/phone.js';
import { aShop } from '../../../test/shop.js';
import { accountList } from './accounts.js';

let shop;
beforeEach(async () => {
  shop = await aShop(await aPhoneBusiness());
});

const accounts = args =>
  accountList(shop.db, {
    direction: 'receivable',
    tab: 'all',
    today: TODAY,
    limit: 10,
    offset: 0,
    ...args,
  });

async function aDebtor(fields, owed) {
  const { id } = await shop.add('clients', fields);
  await shop.sell({ unitPrice: owed }, { clientId: id, date: '2027-01-01' });
}

test.each([
  [30, 'upTo30'],
  [31, 'upTo60'],
  [90, 'upTo90'],
  [91, 'over90'],
])('a bill that is %d days old counts as %s', async (days, age) => {
  await shop.sell({}, { date: addDays(TODAY, -days) });

  expect(await accounts()).toMatchObject([{ [age]: 1000, oldestDays: days }]);
});

test('a client is over the limit only above it', async () => {
  await aDebtor({ name: '우리마트', creditLimit: 5000 }, 5001);
  await aDebtor({ name: '바다횟집', creditLimit: 5000 }, 5000);

  expect(await accounts({ tab: 'overLimit' })).toMatchObject([
    { name: '우리마트' },
  ]);
});

test('lowering a limit puts a client over it', async () => {
  await shop.sell({ unitPrice: 5000 });

  await shop.store.update('clients', [{ id: shop.client.id, creditLimit: 0 }]);

  expect(await accounts({ tab: 'overLimit' })).toHaveLength(1);
});

test.each([2, 150])(
  'a search finds all of its %d debtors and no other',
  async count => {
    await aDebtor({ searchKey: '우리마트' }, 1000);
    for (let number = 0; number < count; number += 1) {
      await aDebtor({ searchKey: `식당${number}` }, 1000);
    }

    expect(
      await accounts({ terms: { text: '식당' }, limit: 200 }),
    ).toHaveLength(count);
  },
);

test('a client without terms is never overdue', async () => {
  await aDebtor({ name: '우리마트', termsDays: 3 }, 1000);
  await aDebtor({ name: '바다횟집' }, 1000);

  expect(await accounts({ tab: 'overdue' })).toMatchObject([
    { name: '우리마트' },
  ]);
});
