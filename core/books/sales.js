import { z } from 'zod';
import { saveRows } from '../actions/rows.js';
import { clientPriceId } from '../catalog/prices.js';
import * as field from '../fields.js';
import { signatureField } from '../paper/signature.js';
import { OFFICE } from '../roles.js';
import {
  markCorrected,
  replaceSaleOf,
  stopCorrectedBy,
} from './corrections.js';
import {
  documentFields,
  postDocument,
  resultOf,
  sourceFields,
} from './documents.js';
import { closeDraft } from './drafts.js';
import { flagDriverPrices } from './driverPrices.js';
import { priceLine } from './lines.js';

export const saleFields = documentFields.extend({
  signature: field.optional(signatureField),
  photoFileId: field.optional(field.rowId),
});

/** Posts a sale, made in the office or at the door. */
export async function recordSale(context, sale) {
  const document = await postDocument(context, {
    kind: 'sale',
    ...sale,
    lines: sale.lines.map(priceLine),
  });
  await flagDriverPrices(context, document);
  return document;
}

async function keepAsFinalPrices({ store, at }, sale, productIds) {
  const { clientId, lines } = sale;
  const prices = lines
    .filter(line => productIds.includes(line.productId))
    .map(({ productId, unitPrice }) => ({
      id: clientPriceId(clientId, productId),
      clientId,
      productId,
      finalUnitPrice: unitPrice,
      updatedAt: at,
    }));
  await saveRows(store, 'clientPrices', prices);
}

export const postSale = {
  op: 'postSale',
  collection: 'documents',
  roles: OFFICE,
  payload: saleFields.extend({
    ...sourceFields,
    // The products whose price on this sale is the client's from now on.
    keepPrices: z.array(field.id).max(field.MAX_LINES).default([]),
  }),
  async run(context, { draftId, keepPrices, ...sale }) {
    const stop = await stopCorrectedBy(context.store, sale);
    const document = await recordSale(context, {
      orderId: stop?.orderId,
      listId: stop?.listId,
      ...sale,
    });
    if (stop) {
      await replaceSaleOf(context.store, stop, document.id);
    }
    await keepAsFinalPrices(context, sale, keepPrices);
    await closeDraft(context, draftId, document);
    await markCorrected(context, sale.correctsId, document);
    return resultOf(document);
  },
};
