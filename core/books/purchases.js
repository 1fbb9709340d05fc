import { OFFICE } from '../roles.js';
import { markCorrected } from './corrections.js';
import {
  documentFields,
  postDocument,
  resultOf,
  sourceFields,
} from './documents.js';
import { closeDraft } from './drafts.js';
import { priceLine } from './lines.js';

export const postPurchase = {
  op: 'postPurchase',
  collection: 'documents',
  roles: OFFICE,
  payload: documentFields.extend(sourceFields),
  async run(context, { draftId, ...purchase }) {
    const document = await postDocument(context, {
      ...purchase,
      kind: 'purchase',
      lines: purchase.lines.map(priceLine),
    });
    await closeDraft(context, draftId, document);
    await markCorrected(context, purchase.correctsId, document);
    return resultOf(document);
  },
};
