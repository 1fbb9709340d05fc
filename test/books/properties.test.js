import { sumOf } from '@dalguji/core/amounts.js';
import { DIRECTION_OF } from '@dalguji/core/books/kinds.js';
import { leftOn, UNSETTLED } from '@dalguji/core/books/ledger/settle.js';
import fc from 'fast-check';
import { aShop } from '../shop.js';
import { anyTrade, trade } from './randomTrade.js';

const afterAnyTrade = check => () =>
  fc.assert(
    fc.asyncProperty(anyTrade, async steps => {
      const shop = await aShop();
      await trade(shop, steps);
      const sum = async (collection, field, where) =>
        sumOf(await shop.store.find(collection, where), field);
      await check({ ...shop, find: shop.store.find, sum });
    }),
    { seed: 20270108, numRuns: 60 },
  );

async function accountsOf(find) {
  const clients = await find('clients');
  return clients.flatMap(({ id }) => [
    { clientId: id, direction: 'receivable' },
    { clientId: id, direction: 'payable' },
  ]);
}

test(
  'each lot equals its moves',
  afterAnyTrade(async ({ find, sum }) => {
    for (const lot of await find('lots')) {
      expect(lot.qtyLeft).toBe(await sum('moves', 'qty', { lotId: lot.id }));
      expect(lot.valueLeft).toBe(
        await sum('moves', 'value', { lotId: lot.id }),
      );
    }
  }),
);

test(
  'an empty lot is worth nothing',
  afterAnyTrade(async ({ find }) => {
    expect(await find('lots', { qtyLeft: 0, valueLeft: { not: 0 } })).toEqual(
      [],
    );
  }),
);

test(
  'stock on hand is what was bought, less what was sold, scrapped or lost',
  afterAnyTrade(async ({ find, sum }) => {
    const linesOf = async kind =>
      (await find('documents', { kind, status: 'posted' })).flatMap(
        document => document.lines,
      );
    const bought = await linesOf(['purchase', 'purchaseReturn']);
    const sold = await linesOf(['sale', 'saleReturn']);

    expect(await sum('lots', 'qtyLeft')).toBe(
      sumOf(bought, 'qty') -
        sumOf(
          sold.filter(line => !line.scrapped),
          'qty',
        ) +
        (await sum('moves', 'qty', { kind: 'adjust' })),
    );
  }),
);

test(
  'a product has a negative lot only when it has nothing else',
  afterAnyTrade(async ({ find }) => {
    for (const { productId } of await find('lots', { negative: true })) {
      expect(await find('lots', { productId, qtyLeft: { gt: 0 } })).toEqual([]);
    }
  }),
);

test(
  'a voided document leaves no cost behind',
  afterAnyTrade(async ({ find, costOf }) => {
    for (const document of await find('documents', { status: 'voided' })) {
      expect(await costOf(document)).toBe(0);
    }
  }),
);

test(
  'each client’s balance equals its documents less its payments',
  afterAnyTrade(async ({ find, sum, balance }) => {
    for (const { clientId, direction } of await accountsOf(find)) {
      const posted = await find('documents', { clientId, status: 'posted' });
      const billed = posted.filter(
        ({ kind }) => DIRECTION_OF[kind] === direction,
      );
      const paid = await sum('payments', 'amount', { clientId, direction });

      expect(await balance(direction, clientId)).toBe(
        sumOf(billed, 'total') - paid,
      );
    }
  }),
);

test(
  'what is paid on each entry equals its allocations',
  afterAnyTrade(async ({ find, sum }) => {
    for (const { id, paid } of await find('ledger')) {
      const received = await sum('allocations', 'amount', { ledgerId: id });
      const given = await sum('allocations', 'amount', { paymentId: id });

      expect(paid).toBe(received - given);
    }
  }),
);

test(
  'no client has an unpaid bill and an advance at once',
  afterAnyTrade(async ({ find }) => {
    for (const account of await accountsOf(find)) {
      const entries = await find('ledger', { ...account, state: UNSETTLED });
      const signs = new Set(entries.map(entry => Math.sign(leftOn(entry))));

      expect(signs.size).toBeLessThan(2);
    }
  }),
);
