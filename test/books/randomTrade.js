import { fromQty, toQty } from '@dalguji/core/amounts.js';
import { RETURN_OF } from '@dalguji/core/books/kinds.js';
import { returnableLines } from '@dalguji/core/books/returnLines.js';
import { returnsOf } from '@dalguji/core/books/returns.js';
import { addDays } from '@dalguji/core/days.js';
import fc from 'fast-check';
import { anId, TODAY } from '../builders.js';

const choice = fc.nat(1000);
const thousandths = fc.oneof(
  fc.integer({ min: 1, max: 20_000 }),
  fc.integer({ min: 1, max: 20 }).map(units => units * 1000),
);
const amount = fc.integer({ min: 1, max: 60_000 });

const anyStep = fc.record({
  move: fc.constantFrom(
    ...['buy', 'buy', 'sell', 'sell', 'sell', 'takeBack', 'sendBack', 'adjust'],
    ...['returnPart', 'returnPart', 'void', 'void', 'pay', 'pay', 'reverse'],
    ...['count', 'correct', 'correct'],
  ),
  lines: fc.array(
    fc.record({
      product: choice,
      qty: thousandths,
      unitPrice: fc.integer({ min: 0, max: 4999 }),
      taxType: fc.constantFrom('taxable', 'exempt'),
      scrapped: fc.boolean(),
    }),
    { minLength: 1, maxLength: 3 },
  ),
  payment: fc.option(fc.record({ method: fc.constant('cash'), amount }), {
    freq: 2,
  }),
  direction: fc.constantFrom('receivable', 'payable'),
  daysAgo: fc.nat(100),
  which: choice,
  amount,
});

/** Weeks of trade, back-dated at random and in awkward fractions. */
export const anyTrade = fc.array(anyStep, {
  minLength: 1,
  maxLength: 40,
  size: 'max',
});

const pick = (rows, which) => rows[which % rows.length];

async function aSaleOrPurchase(shop, which) {
  const where = { status: 'posted', kind: Object.keys(RETURN_OF) };
  return pick(await shop.store.find('documents', where), which);
}

// The copy is for more, so that the original's returns still fit.
async function correct(shop, { which, lines: [{ qty, unitPrice }] }) {
  const original = await aSaleOrPurchase(shop, which);
  const changed = line => ({
    ...line,
    qty: fromQty(line.qty) + qty,
    unitPrice,
  });
  return original && shop.correct(original, original.lines.map(changed));
}

async function returnPart(shop, { which, lines: [{ qty, scrapped }] }) {
  const original = await aSaleOrPurchase(shop, which);
  if (!original) {
    return;
  }
  const lines = returnableLines(
    original,
    await returnsOf(shop.store, original.id),
  );
  const left = pick(lines, which);
  if (left.qty > 0) {
    await shop.returnPartOf(original, {
      productId: left.productId,
      originalLineNo: lines.indexOf(left) + 1,
      qty: Math.min(qty, fromQty(left.qty)),
      scrapped,
    });
  }
}

// It is timed a few steps ahead, so those arrive late, as from an offline phone.
async function count(shop, { which, lines: [{ productId, qty }] }) {
  const [last] = await shop.store.find('moves', {}, { orderBy: ['-at'] });
  const at =
    last && new Date(Date.parse(last.at) + (which % 8) * 1000).toISOString();
  const payload = { id: anId(), productId, qty: toQty(qty), reason: '실사' };
  await shop.perform('countStock', payload, { at });
}

const MOVES = {
  buy: (shop, { lines, fields, payment }) =>
    shop.buy(lines, { ...fields, payment }),
  sell: (shop, { lines, fields, payment }) =>
    shop.sell(lines, { ...fields, payment }),
  takeBack: (shop, { lines, fields }) => shop.takeBack(lines, fields),
  sendBack: (shop, { lines, fields }) => shop.sendBack(lines, fields),
  returnPart,
  correct,
  count,
  adjust: (shop, { lines: [{ qty, productId, scrapped }] }) =>
    shop.adjust(scrapped ? -qty : qty, productId),
  pay: (shop, step) =>
    shop.pay(step.amount, { ...step.fields, direction: step.direction }),
  async void(shop, { which }) {
    const document = pick(await shop.store.find('documents'), which);
    return document && shop.void(document);
  },
  async reverse(shop, { which }) {
    const payments = await shop.store.find('payments', { reversesId: null });
    return payments.length > 0 && shop.reverse(pick(payments, which));
  },
};

/** Plays the steps in a shop with two products and two clients. */
export async function trade(shop, steps) {
  const products = [
    shop.product,
    await shop.add('products', { buyPrice: 333 }),
  ];
  const clients = [shop.client, await shop.add('clients', { termsDays: 7 })];
  for (const step of steps) {
    const lines = step.lines.map(({ product, qty, ...line }) => ({
      ...line,
      productId: pick(products, product).id,
      qty: fromQty(qty),
    }));
    const fields = {
      clientId: pick(clients, step.which).id,
      date: addDays(TODAY, -step.daysAgo),
    };
    await MOVES[step.move](shop, { ...step, lines, fields });
  }
}
