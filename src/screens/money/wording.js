import { joinParts } from '../../i18n/format.js';
import { i18n } from '../../i18n/index.js';
import { itemsText } from '../documents/wording.js';

/** What a ledger entry is. A payment is received or made, by its direction. */
export const entryName = (kind, direction) =>
  direction && ['payment', 'reversal'].includes(kind)
    ? i18n.t(`money.${direction}.${kind}`)
    : i18n.t(`documents.kinds.${kind}`);

/** A statement row's goods, how it was paid, or why it was adjusted. */
export const entryDetails = row =>
  joinParts(
    itemsText(row),
    row.method && i18n.t(`common.methods.${row.method}`),
    row.reason,
  );
