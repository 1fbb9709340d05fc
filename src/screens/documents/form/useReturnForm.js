import { Problem } from '@dalguji/core/Problem.js';
import { useDb } from '../../../hooks/useDb.js';
import { returnRules, returnTotals } from './formRules.js';
import { NO_ORIGINAL, returningFrom } from './formStart.js';
import { useEntry } from './useEntry.js';

export function useReturnForm(start) {
  const db = useDb();
  const entry = useEntry(returnRules, start);
  const { form, values, set, post } = entry;
  const { kind, listId, originalId, lines } = values;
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
        set(await db.read(reader => returningFrom(reader, id)));
      }
    },
    save,
  };
}
