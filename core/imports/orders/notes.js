import { MAX_NOTE_LENGTH } from '../../orders/orders.js';

const BETWEEN_REMARKS = ' · ';

/** One note that says each remark of the others once. */
export function joinNotes(notes) {
  const remarks = notes.flatMap(note => note?.split(BETWEEN_REMARKS) ?? []);
  return [...new Set(remarks.filter(Boolean))]
    .join(BETWEEN_REMARKS)
    .slice(0, MAX_NOTE_LENGTH)
    .trim();
}
