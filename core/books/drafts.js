import { z } from 'zod';
import { reviveRows, saveRows } from '../actions/rows.js';
import * as field from '../fields.js';
import { Problem } from '../Problem.js';
import { OFFICE } from '../roles.js';
import { documentFields, withProductNames } from './documents.js';
import { priceLines } from './lines.js';

async function findDraft(store, id) {
  const document = await store.get('documents', id);
  if (document && document.status !== 'draft') {
    throw new Problem('documents.notADraft');
  }
  return document;
}

const draftFields = documentFields
  .pick({ id: true, clientId: true, date: true, lines: true, note: true })
  .extend({ kind: field.oneOf('sale', 'purchase') });

/** A draft has no number, and touches neither stock nor the ledger. */
export const saveDraft = {
  op: 'saveDraft',
  collection: 'documents',
  roles: OFFICE,
  payload: draftFields,
  async run(context, draft) {
    const { store, user, at } = context;
    // Brought back, a draft that another phone has posted would be posted again.
    if ((await findDraft(store, draft.id))?.deleted) {
      throw new Problem('documents.draftGone');
    }
    await reviveRows(context, 'clients', [draft.clientId]);
    const totals = priceLines(await withProductNames(context, draft.lines));
    await saveRows(store, 'documents', [
      {
        ...draft,
        ...totals,
        status: 'draft',
        createdBy: user.id,
        at,
      },
    ]);
  },
};

export const discardDraft = {
  op: 'discardDraft',
  collection: 'documents',
  roles: OFFICE,
  payload: z.object({ id: field.id }),
  async run({ store }, { id }) {
    if (await findDraft(store, id)) {
      await store.update('documents', [{ id, deleted: true }]);
    }
  },
};

/**
 * Discards the draft that a document was posted from. If another phone got
 * there first, this may be the same deal twice, so someone is asked to look.
 */
export async function closeDraft({ store, flag }, draftId, document) {
  const draft = draftId && (await findDraft(store, draftId));
  if (draft?.deleted) {
    flag('documents.draftUsedTwice', {
      collection: 'documents',
      id: document.id,
      details: { client: document.parties.client.name },
    });
  } else if (draft) {
    await store.update('documents', [{ id: draftId, deleted: true }]);
  }
}
