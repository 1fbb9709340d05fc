import { sumOf } from '@dalguji/core/amounts.js';
import { AGES } from '@dalguji/core/books/ledger/aging.js';
import fc from 'fast-check';
import { accountList, agingTotals } from '../../src/db/queries/accounts.js';
import { clientBalance, homeFigures } from '../../src/db/queries/figures.js';
import {
  marginByClient,
  marginByProduct,
  periodReport,
} from '../../src/db/queries/reports.js';
import { clientStatement } from '../../src/db/queries/statement.js';
import { TODAY } from '../builders.js';
import { aPhoneBusiness } from '../phone.js';
import { aShop } from '../shop.js';
import { anyTrade, trade } from './randomTrade.js';

const ALL_TIME = { from: '2026-01-01', to: TODAY };
const RECEIVABLES = {
  direction: 'receivable',
  today: TODAY,
  tab: 'all',
  limit: 10,
  offset: 0,
};

const afterAnyTrade = check => () =>
  fc.assert(
    fc.asyncProperty(anyTrade, async steps => {
      const shop = await aShop(await aPhoneBusiness());
      await trade(shop, steps);
      await check(shop);
    }),
    { seed: 20270109, numRuns: 12 },
  );

test(
  'value bought equals cost of goods plus stock value plus write-offs',
  afterAnyTrade(async ({ db, store }) => {
    const bought = await store.find('documents', {
      kind: ['purchase', 'purchaseReturn'],
      status: 'posted',
    });

    const { cost, stockValue, writeOffs } = await periodReport(db, ALL_TIME);

    expect(cost + stockValue + writeOffs).toBe(sumOf(bought, 'supplyTotal'));
  }),
);

test(
  'the reports by day, by product and by client add up to the same',
  afterAnyTrade(async ({ db }) => {
    const totalsOf = rows => [sumOf(rows, 'sales'), sumOf(rows, 'cost')];

    const { sales, cost } = await periodReport(db, ALL_TIME);

    expect(totalsOf(await marginByProduct(db, ALL_TIME))).toEqual([
      sales,
      cost,
    ]);
    expect(totalsOf(await marginByClient(db, ALL_TIME))).toEqual([sales, cost]);
  }),
);

test(
  'Home, Collections and the statement show the same balance',
  afterAnyTrade(async ({ db, store }) => {
    const accounts = await accountList(db, RECEIVABLES);
    for (const { id: clientId } of await store.find('clients')) {
      const { closing } = await clientStatement(db, {
        ...RECEIVABLES,
        ...ALL_TIME,
        clientId,
      });
      expect(accounts.find(({ id }) => id === clientId)?.balance ?? 0).toBe(
        closing,
      );
      expect((await clientBalance(db, { clientId })).receivable).toBe(closing);
    }

    const owed = sumOf(
      accounts.filter(({ balance }) => balance > 0),
      'balance',
    );
    expect((await homeFigures(db, RECEIVABLES)).receivable).toBe(owed);
    expect((await agingTotals(db, RECEIVABLES)).owed).toBe(owed);
  }),
);

test(
  'each age’s total is the sum of the clients’ debts of that age',
  afterAnyTrade(async ({ db }) => {
    const accounts = await accountList(db, RECEIVABLES);

    const totals = await agingTotals(db, RECEIVABLES);

    for (const { name } of AGES) {
      expect(totals[name]).toBe(sumOf(accounts, name));
    }
  }),
);
