import { z } from 'zod';
import { requireRow } from '../actions/rows.js';
import * as field from '../fields.js';
import { Problem } from '../Problem.js';
import { OFFICE } from '../roles.js';
import { withdrawFromTaxInvoice } from '../tax/corrections.js';
import { resultOf } from './documents.js';
import { DIRECTION_OF } from './kinds.js';
import { Account } from './ledger/Account.js';
import { returnsOf } from './returns.js';
import { moveGoodsBack } from './stock/moveGoods.js';

async function undo(context, id, purpose) {
  const { store, at } = context;
  // Read now: voiding a return may have moved its original to another invoice.
  const document = await store.get('documents', id);
  await store.update('documents', [{ id, status: 'voided', voidedAt: at }]);

  const { clientId, kind } = document;
  const side = { clientId, direction: DIRECTION_OF[kind] };
  const account = await Account.open(store, side, `${id}:void`);
  await account.cancel(id);
  await account.save();

  await moveGoodsBack(context, document);
  await withdrawFromTaxInvoice(context, document, purpose);
}

/**
 * Voids a document, its returns first. Voiding it again changes nothing. The
 * `purpose` is 'void' if the deal is off, or 'correction' if a copy replaces it.
 */
export async function voidWithReturns(context, id, purpose) {
  const document = await requireRow(context.store, 'documents', id);
  if (document.status === 'draft') {
    throw new Problem('documents.isDraft');
  }
  if (document.status === 'posted') {
    for (const returned of await returnsOf(context.store, id)) {
      await undo(context, returned.id, purpose);
    }
    await undo(context, id, purpose);
  }
  return resultOf(document);
}

export const voidDocument = {
  op: 'voidDocument',
  collection: 'documents',
  roles: OFFICE,
  payload: z.object({ id: field.rowId }),
  run: (context, { id }) => voidWithReturns(context, id, 'void'),
};
