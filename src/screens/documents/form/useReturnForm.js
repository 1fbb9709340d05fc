import { Problem } from '@dalguji/core/Problem.js';
import { returnableDocument } from '../../../db/queries/documents.js';
import { useDb } from '../../../hooks/useDb.js';
import { numberOf } from '../wording.js';
import { returnRules, returnTotals } from './formRules.js';
import { useEntry } from './useEntry.js';

const NO_ORIGINAL = { originalId: null, originalNumber: null, lines: [] };

/** A return's first values. An original brings its client and all its lines, at zero. */
export async function returnStart(db, { originalId, clientId = null }) {
  const original = await returnableDocument(db, { originalId });
  if (!original) {
    return { ...NO_ORIGINAL, clientId };
  }
  return {
    originalId,
    originalNumber: numberOf(original),
    clientId: original.clientId,
    lines: original.lines.map((left, index) => ({
      ...left,
      left,
      originalLineNo: index + 1,
      qty: 0,
    })),
  };
}

export function useReturnForm({ kind, listId, start }) {
  const db = useDb();
  const entry = useEntry({ kind, rules: returnRules, start });
  const { form, values, set, post } = entry;
  const { clientId, originalId, lines } = values;
  const submit = form.handleSubmit(fields =>
    post('postReturn', { ...fields, kind, listId }),
  );

  function save() {
    if (originalId && lines.every(line => line.qty === 0)) {
      throw new Problem('documents.nothingReturned');
    }
    return submit();
  }

  return {
    entry,
    totals: returnTotals(values),
    setClient: id =>
      originalId ? set({ ...NO_ORIGINAL, clientId: id }) : entry.setClient(id),
    async setOriginal(id) {
      if (id !== originalId) {
        set(
          await db.read(reader =>
            returnStart(reader, { originalId: id, clientId }),
          ),
        );
      }
    },
    save,
  };
}
