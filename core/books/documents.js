import { z } from 'zod';
import { reviveRows } from '../actions/rows.js';
import * as field from '../fields.js';
import { businessOf } from '../team/business.js';
import { DIRECTION_OF } from './kinds.js';
import { Account } from './ledger/Account.js';
import { dueDateOf } from './ledger/aging.js';
import { lineFields, linesOf, totalsOf } from './lines.js';
import {
  enterPayment,
  previousBalanceField,
  spotPaymentFields,
  spotPaymentIdOf,
} from './payments.js';
import { moveGoods } from './stock/moveGoods.js';

/** What every kind of document carries in its payload. */
export const documentFields = z.object({
  id: field.id,
  clientId: field.id,
  date: field.day,
  lines: linesOf(lineFields),
  provisionalNumber: field.optional(field.text(30)),
  previousBalance: previousBalanceField,
  payment: field.optional(spotPaymentFields),
  note: field.optional(field.text(500)),
});

/** What a sale or purchase entered in the office may have started from. */
export const sourceFields = {
  draftId: field.optional(field.id),
  // The voided document that it is a corrected copy of.
  correctsId: field.optional(field.rowId),
};

/** A business or a client as a document names it. */
export const partyOf = party => ({
  name: party.name,
  regNo: party.regNo,
  representative: party.representative,
  address: party.address,
  phone: party.phone,
  email: party.email,
  businessType: party.businessType,
  businessItem: party.businessItem,
});

async function partiesOf(store, client) {
  const business = await businessOf(store);
  return {
    business: { ...partyOf(business), bankAccount: business.bankAccount },
    client: partyOf(client),
  };
}

/** The lines with the names that their products have today, to keep for good. */
export async function withProductNames(context, lines) {
  const productIds = lines.map(line => line.productId);
  const products = await reviveRows(context, 'products', productIds);
  return lines.map(line => {
    const { code, name, spec, unit } = products.get(line.productId);
    return { code, name, spec, unit, ...line };
  });
}

async function enterInLedger(context, account, { document, client }) {
  const { id, kind, clientId, date, at, listId, originalId } = document;
  const common = { clientId, direction: DIRECTION_OF[kind], date, docId: id };
  const dueDate = dueDateOf(date, client);
  account.add({ id, kind, at, amount: document.total, dueDate, ...common });

  const paymentId = spotPaymentIdOf(id);
  if (document.paidAmount !== 0) {
    await enterPayment(context, account, {
      id: paymentId,
      ...common,
      amount: document.paidAmount,
      method: document.paidMethod,
      previousBalance: document.previousBalance + document.total,
      listId,
    });
  }
  // A return goes against its refund, then its original, before anything older.
  if (document.total < 0) {
    account.settleTogether([id, paymentId]);
    account.settleTogether([id, originalId]);
  }
  await account.save();
}

/**
 * Posts a document of any kind from its priced lines: numbers it, enters it and
 * its payment in the client's ledger, and moves its goods.
 */
export async function postDocument(
  context,
  { lines, payment, correctsId, ...fields },
) {
  const { store, user, at } = context;
  const { id, kind, clientId, date } = fields;
  const client = (await reviveRows(context, 'clients', [clientId])).get(
    clientId,
  );
  const direction = DIRECTION_OF[kind];
  const account = await Account.open(store, { clientId, direction }, id);

  const document = {
    status: 'posted',
    ...fields,
    ...totalsOf(await withProductNames(context, lines)),
    number: await context.nextNumber('documents', date),
    parties: await partiesOf(store, client),
    previousBalance: fields.previousBalance ?? account.balance,
    paidAmount: payment?.amount ?? 0,
    paidMethod: payment?.method ?? null,
    createdBy: user.id,
    at,
  };
  await store.insert('documents', [document]);
  await enterInLedger(context, account, { document, client });
  if (context.keepsStock) {
    await moveGoods(context, document, correctsId);
  }
  return document;
}

/** What the phone that made a document is told about it. */
export const resultOf = ({ id, number }) => ({ id, number });
