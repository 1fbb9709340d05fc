import { z } from 'zod';
import { requireRow, reviveRows } from '../actions/rows.js';
import { dayOf } from '../days.js';
import * as field from '../fields.js';
import { Problem } from '../Problem.js';
import { EVERYONE, OFFICE } from '../roles.js';
import { assertMayRecord } from './access.js';
import { Account } from './ledger/Account.js';

export const METHODS = ['cash', 'transfer', 'card'];

export const directionField = field.oneOf('receivable', 'payable');

/** The balance that was on the screen, and so on the paper. Left out, it is the ledger's. */
export const previousBalanceField = field.optional(z.int('common.notWhole'));

export const spotPaymentFields = z.object({
  method: field.oneOf(...METHODS),
  amount: field.amount,
});

export const paymentFields = spotPaymentFields.extend({
  id: field.id,
  clientId: field.id,
  direction: directionField,
  date: field.day,
  previousBalance: previousBalanceField,
  listId: field.optional(field.rowId),
  note: field.optional(field.text(500)),
  // Money that goes the other way: an advance handed back.
  isRefund: z.boolean().default(false),
  // The reversed payment that this one is entered in place of.
  correctsId: field.optional(field.rowId),
});

export const signedAmountOf = ({ amount, isRefund }) =>
  isRefund ? -amount : amount;

export function paymentKindOf({ amount, reversesId }) {
  if (reversesId) {
    return 'reversal';
  }
  return amount > 0 ? 'payment' : 'refund';
}

/** Stores a payment and adds it to the account, which the caller saves. */
export async function enterPayment({ store, user, at }, account, fields) {
  const { id, clientId, direction, date, amount } = fields;
  const previousBalance = fields.previousBalance ?? account.balance;
  await store.insert('payments', [
    { userId: user.id, ...fields, previousBalance, at },
  ]);
  const kind = paymentKindOf(fields);
  account.add({ id, kind, clientId, direction, date, at, amount: -amount });
}

/** The office mends a figure, but the money stays with whoever took it, on his round. */
async function takenOverFrom({ store, user }, { correctsId, clientId }) {
  const mistake = correctsId && (await store.get('payments', correctsId));
  if (!mistake || !OFFICE.includes(user.role)) {
    return {};
  }
  const docId = mistake.clientId === clientId ? mistake.docId : null;
  return { userId: mistake.userId, listId: mistake.listId, docId };
}

export const recordPayment = {
  op: 'recordPayment',
  collection: 'payments',
  roles: EVERYONE,
  payload: paymentFields,
  async run(context, payment) {
    if (payment.isRefund && !OFFICE.includes(context.user.role)) {
      throw new Problem('common.notAllowed');
    }
    await assertMayRecord(context, payment);
    await reviveRows(context, 'clients', [payment.clientId]);
    const account = await Account.open(context.store, payment, payment.id);
    const takenOver = await takenOverFrom(context, payment);
    const amount = signedAmountOf(payment);
    await enterPayment(context, account, { ...payment, ...takenOver, amount });
    await account.save();
  },
};

export const spotPaymentIdOf = docId => `${docId}:payment`;

export const reversalIdOf = paymentId => `${paymentId}:reversal`;

/** What was paid on the spot for a document, and has not been reversed. */
export async function paymentsOn(store, { id }) {
  const payments = await store.find('payments', { docId: id });
  const reversedIds = payments.map(payment => payment.reversesId);
  return payments.filter(
    payment => !payment.reversesId && !reversedIds.includes(payment.id),
  );
}

/** A mistake stays in the history, and an opposite payment cancels it. */
export const reversePayment = {
  op: 'reversePayment',
  collection: 'payments',
  roles: OFFICE,
  payload: z.object({ id: field.rowId }),
  async run(context, payload) {
    const { store, at } = context;
    const mistake = await requireRow(store, 'payments', payload.id);
    if (mistake.reversesId) {
      throw new Problem('money.isReversal');
    }
    const id = reversalIdOf(mistake.id);
    if (await store.get('payments', id)) {
      return;
    }
    const account = await Account.open(store, mistake, id);
    await account.release(mistake.id);
    await enterPayment(context, account, {
      ...mistake,
      id,
      amount: -mistake.amount,
      date: dayOf(at),
      previousBalance: null,
      reversesId: mistake.id,
      note: null,
      userId: context.user.id,
    });
    account.settleTogether([mistake.id, id]);
    await account.save();
  },
};
