import * as field from '../fields.js';
import { OFFICE } from '../roles.js';
import { documentFields, postDocument, resultOf } from './documents.js';
import { closeDraft } from './drafts.js';
import { priceLine } from './lines.js';

export const postPurchase = {
  op: 'postPurchase',
  collection: 'documents',
  roles: OFFICE,
  payload: documentFields.extend({ draftId: field.optional(field.id) }),
  async run(context, { draftId, ...purchase }) {
    const document = await postDocument(context, {
      ...purchase,
      kind: 'purchase',
      lines: purchase.lines.map(priceLine),
    });
    await closeDraft(context, draftId, document);
    return resultOf(document);
  },
};
