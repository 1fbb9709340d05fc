// What a business has and is owed on the day it starts with the app. These are
// neither sales nor purchases. Each has a fixed id, so there can be only one.
import { z } from 'zod';
import { reviveRows } from '../actions/rows.js';
import { amountOf } from '../amounts.js';
import { timeAt } from '../days.js';
import * as field from '../fields.js';
import { Problem } from '../Problem.js';
import { OFFICE } from '../roles.js';
import { Account } from './ledger/Account.js';
import { dueDateOf } from './ledger/aging.js';
import { UNSETTLED } from './ledger/settle.js';
import { isBelievable } from './lines.js';
import { directionField } from './payments.js';
import { Stockroom } from './stock/Stockroom.js';

export const openingLotId = productId => `${productId}:opening`;

export const openingEntryId = (clientId, direction) =>
  `${clientId}:opening:${direction}`;

/** The first row whose id is already stored, or comes twice. */
async function findRepeat(store, collection, rows) {
  const ids = rows.map(row => row.id);
  const seen = new Set((await store.getMany(collection, ids)).keys());
  for (const row of rows) {
    if (seen.has(row.id)) {
      return row;
    }
    seen.add(row.id);
  }
  return null;
}

export const openingStockFields = z
  .object({
    productId: field.id,
    qty: field.qty,
    unitCost: field.unitPrice,
  })
  .refine(({ qty, unitCost }) => isBelievable([{ qty, unitPrice: unitCost }]), {
    error: 'common.tooLarge',
    path: ['unitCost'],
  });

export const openStock = {
  op: 'openStock',
  collection: 'lots',
  roles: OFFICE,
  payload: z.object({
    date: field.day,
    rows: field.listOf(openingStockFields),
  }),
  async run(context, { date, rows }) {
    const { store, actionId } = context;
    const productIds = rows.map(row => row.productId);
    const products = await reviveRows(context, 'products', productIds);
    const lots = rows.map(row => ({ ...row, id: openingLotId(row.productId) }));
    const repeat = await findRepeat(store, 'lots', lots);
    if (repeat) {
      const { name } = products.get(repeat.productId);
      throw new Problem('inventory.alreadyOpened', { name });
    }

    const room = await Stockroom.open(context, productIds, actionId);
    const receivedAt = timeAt(date, '00:00');
    for (const { id, productId, qty, unitCost } of lots) {
      const line = { productId, kind: 'opening', refId: id, lineNo: 1, date };
      const value = amountOf(qty, unitCost);
      room.receive(line, { id, qty, value, unitCost, receivedAt });
    }
    await room.save();
  },
};

export const openingBalanceFields = z.object({
  clientId: field.id,
  direction: directionField,
  // Negative for an advance.
  amount: z
    .int('common.notWhole')
    .refine(amount => amount !== 0, 'common.notPositive')
    .refine(amount => Math.abs(amount) <= field.MAX_AMOUNT, 'common.tooLarge'),
  // Since when it has been owed, for aging.
  date: field.optional(field.day),
});

async function unsettledByOpeningId(store, entries) {
  const clientId = entries.map(entry => entry.clientId);
  const found = await store.find('ledger', { clientId, state: UNSETTLED });
  const groups = new Map(entries.map(entry => [entry.id, []]));
  for (const entry of found) {
    groups.get(openingEntryId(entry.clientId, entry.direction))?.push(entry);
  }
  return groups;
}

export const openBalances = {
  op: 'openBalances',
  collection: 'ledger',
  roles: OFFICE,
  payload: z.object({
    date: field.day,
    rows: field.listOf(openingBalanceFields),
  }),
  async run(context, payload) {
    const { store } = context;
    const clientIds = payload.rows.map(row => row.clientId);
    const clients = await reviveRows(context, 'clients', clientIds);
    const entries = payload.rows.map(row => {
      const date = row.date ?? payload.date;
      return {
        ...row,
        id: openingEntryId(row.clientId, row.direction),
        kind: 'opening',
        date,
        at: timeAt(date, '00:00'),
        dueDate: dueDateOf(date, clients.get(row.clientId)),
      };
    });
    const repeat = await findRepeat(store, 'ledger', entries);
    if (repeat) {
      const { name } = clients.get(repeat.clientId);
      throw new Problem('money.alreadyOpened', { name });
    }

    const unsettled = await unsettledByOpeningId(store, entries);
    const accounts = entries.map(entry => {
      const account = new Account(store, unsettled.get(entry.id), entry.id);
      account.add(entry);
      return account;
    });
    await Account.saveAll(store, accounts);
  },
};
