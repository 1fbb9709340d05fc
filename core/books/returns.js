import { z } from 'zod';
import * as field from '../fields.js';
import { Problem } from '../Problem.js';
import { EVERYONE } from '../roles.js';
import { amendTaxInvoiceForReturn } from '../tax/corrections.js';
import { assertMayRecord } from './access.js';
import { documentFields, postDocument, resultOf } from './documents.js';
import { flagDriverPrices } from './driverPrices.js';
import { DIRECTION_OF, RETURN_OF } from './kinds.js';
import { lineFields, linesOf, totalsOf } from './lines.js';
import {
  priceLooseReturn,
  priceReturn,
  returnableLines,
} from './returnLines.js';

const returnLineFields = lineFields.extend({
  originalLineNo: field.optional(field.wholeNumber(field.MAX_LINES)),
  scrapped: z.boolean().default(false),
});

export const returnFields = documentFields.extend({
  kind: field.oneOf('saleReturn', 'purchaseReturn'),
  lines: linesOf(returnLineFields),
  originalId: field.optional(field.rowId),
  listId: field.optional(field.rowId),
});

/** The returns that stand against a document. */
export const returnsOf = (store, originalId) =>
  store.find('documents', { originalId, status: 'posted' });

// While a return waits on a phone, its original can be corrected or lost in a
// restore. The goods came back all the same, so it then stands without one.
async function findOriginal(store, id) {
  const original = id && (await store.get('documents', id));
  return original?.correctionId ? null : original;
}

async function priceLinesOf(store, original, { kind, clientId, lines }) {
  if (!original) {
    return lines.map(priceLooseReturn);
  }
  if (RETURN_OF[original.kind] !== kind || original.clientId !== clientId) {
    throw new Problem('documents.notOnOriginal');
  }
  if (original.status !== 'posted') {
    throw new Problem('documents.originalNotPosted');
  }
  const earlier = await returnsOf(store, original.id);
  return priceReturn(returnableLines(original, earlier), lines);
}

// Money handed back with the goods is a payment in the other direction.
function refundOf(payment, lines) {
  if (payment && payment.amount > -totalsOf(lines).total) {
    throw new Problem('documents.refundsTooMuch');
  }
  return payment && { ...payment, amount: -payment.amount };
}

export const postReturn = {
  op: 'postReturn',
  collection: 'documents',
  roles: EVERYONE,
  payload: returnFields,
  async run(context, fields) {
    const direction = DIRECTION_OF[fields.kind];
    await assertMayRecord(context, { ...fields, direction });
    const original = await findOriginal(context.store, fields.originalId);
    const originalId = original?.id ?? null;
    const lines = await priceLinesOf(context.store, original, fields);
    const payment = refundOf(fields.payment, lines);
    const document = await postDocument(context, {
      ...fields,
      originalId,
      lines,
      payment,
    });
    if (original) {
      await amendTaxInvoiceForReturn(context, document);
    } else {
      await flagDriverPrices(context, document);
    }
    if (originalId !== fields.originalId) {
      context.flag('documents.originalGone', {
        collection: 'documents',
        id: document.id,
        details: { client: document.parties.client.name },
      });
    }
    return resultOf(document);
  },
};
