import { formatWon, joinParts } from '../../../i18n/format.js';
import { i18n } from '../../../i18n/index.js';

/** What stays in view above Save, however long the form: its total, or that something is wrong. */
export function footerNoteOf({ errors }, { lines, total }) {
  const { t } = i18n;
  if (errors.any) {
    return t('documents.form.checkFields');
  }
  return lines.length > 0
    ? joinParts(t('common.items', { count: lines.length }), formatWon(total))
    : null;
}
