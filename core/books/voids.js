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

async function strikeOut(context, id, purpose) {
  const { store, at } = context;
  // Read now: voiding a return may have moved its original to another invoice.
  const document = await store.get('documents', id);
  await store.update('documents', [{ id, status: 'voided', voidedAt: at }]);

  const { clientId, kind } = document;
  const side = { clientId, direction: DIRECTION_OF[kind] };
  const account = await Account.open(store, side, `${id}:void`);
  await account.cancel(id);
  await account.save();

  await withdrawFromTaxInvoice(context, document, purpose);
}

/**
 * Voids a document, its returns first, in the ledger and the tax invoices, and gives
 * those whose goods are now to be put back. The `purpose` is 'void' if the deal is
 * off, or 'correction' if a copy replaces it.
 */
export async function strikeOutWithReturns(context, document, purpose) {
  if (document.status === 'draft') {
    throw new Problem('documents.isDraft');
  }
  if (document.status !== 'posted') {
    return [];
  }
  const struck = [...(await returnsOf(context.store, document.id)), document];
  for (const { id } of struck) {
    await strikeOut(context, id, purpose);
  }
  return struck;
}

export async function putGoodsBack(context, documents) {
  for (const document of documents) {
    await moveGoodsBack(context, document);
  }
}

/** Voiding a document again changes nothing. */
export const voidDocument = {
  op: 'voidDocument',
  collection: 'documents',
  roles: OFFICE,
  payload: z.object({ id: field.rowId }),
  async run(context, { id }) {
    const document = await requireRow(context.store, 'documents', id);
    const struck = await strikeOutWithReturns(context, document, 'void');
    await putGoodsBack(context, struck);
    return resultOf(document);
  },
};
