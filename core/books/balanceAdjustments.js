import { z } from 'zod';
import { reviveRows } from '../actions/rows.js';
import * as field from '../fields.js';
import { OFFICE } from '../roles.js';
import { Account } from './ledger/Account.js';
import { dueDateOf } from './ledger/aging.js';
import { openingBalanceFields } from './opening.js';

export const balanceAdjustmentFields = z.object({
  ...openingBalanceFields.shape,
  id: field.id,
  date: field.day,
  reason: field.text(200),
});

/**
 * Changes what is owed when neither goods nor money move: a remainder let go, a
 * bad debt, a mistyped opening balance. It touches no sales, VAT or cash.
 */
export const adjustBalance = {
  op: 'adjustBalance',
  collection: 'ledger',
  roles: OFFICE,
  payload: balanceAdjustmentFields,
  async run(context, adjustment) {
    const { store, user, at } = context;
    const { id, clientId, date } = adjustment;
    const clients = await reviveRows(context, 'clients', [clientId]);
    const account = await Account.open(store, adjustment, id);
    account.add({
      ...adjustment,
      kind: 'adjustment',
      dueDate: dueDateOf(date, clients.get(clientId)),
      adjustedBy: user.id,
      at,
    });
    await account.save();
  },
};
