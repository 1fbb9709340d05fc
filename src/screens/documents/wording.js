import { isReturn } from '@dalguji/core/books/kinds.js';
import { i18n } from '../../i18n/index.js';

export const numberOf = document =>
  document.number ?? document.provisionalNumber;

/** A document's goods in a few words, as '쌀 20kg 외 2건'. */
export const itemsText = ({ firstItem, lineCount }) =>
  lineCount > 1
    ? i18n.t('documents.andMore', { name: firstItem, more: lineCount - 1 })
    : firstItem;

/** Where a document stands, as a chip. `unpaid` is what is left on its bill. */
export function chipOf({ kind, status, total, unpaid }) {
  const { t } = i18n;
  if (status === 'draft') {
    return { label: t('documents.states.draft'), tone: 'neutral' };
  }
  if (status === 'voided') {
    return { label: t('documents.states.voided'), tone: 'error' };
  }
  if (isReturn(kind)) {
    return { label: t('documents.states.returned'), tone: 'brand' };
  }
  if (unpaid === 0) {
    return { label: t('documents.states.paid'), tone: 'done' };
  }
  return unpaid < total
    ? { label: t('documents.states.partial'), tone: 'active' }
    : { label: t(`documents.${kind}.unpaid`), tone: 'warning' };
}
