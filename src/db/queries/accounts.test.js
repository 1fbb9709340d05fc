import { addDays } from '@dalguji/core/days.js';
import { TODAY } from '../../../test/builders.js';
import { aPhoneBusiness } from '../../../test/phone.js';
import { aShop } from '../../../test/shop.js';
import { accountList } from './accounts.js';
import { clientStatement } from './statement.js';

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

test('a client without terms is never overdue', async () => {
  await aDebtor({ name: '우리마트', termsDays: 3 }, 1000);
  await aDebtor({ name: '바다횟집' }, 1000);

  expect(await accounts({ tab: 'overdue' })).toMatchObject([
    { name: '우리마트' },
  ]);
});

test('a statement opens with what was owed before its period', async () => {
  await shop.sell({ unitPrice: 7000 }, { date: '2026-12-31' });
  const sale = await shop.sell({ qty: 3 });
  await shop.returnPartOf(sale, { qty: 1 });
  await shop.pay(4000);

  const statement = await clientStatement(shop.db, {
    clientId: shop.client.id,
    direction: 'receivable',
    from: '2027-01-01',
    to: TODAY,
  });

  expect(statement).toMatchObject({
    opening: 7000,
    billed: 2000,
    paid: 4000,
    closing: 5000,
  });
  expect(statement.rows.map(row => row.balance)).toEqual([10_000, 9000, 5000]);
});
