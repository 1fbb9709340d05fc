import { joinParts } from '../../../i18n/format.js';
import { i18n } from '../../../i18n/index.js';
import { problemText } from '../../../i18n/problemText.js';

const textOf = error =>
  error?.message && problemText(error.message, 'common.invalid');

/** A form's errors in words: each field's, and the `first` with its field's name. */
export function errorTextsOf(errors, lines) {
  const { t } = i18n;
  const texts = {
    client: textOf(errors.clientId),
    lines: textOf(errors.lines?.root ?? errors.lines),
    line: index => textOf(errors.lines?.[index]?.qty),
    amount: textOf(errors.payment?.amount),
  };
  const first = [
    [t('common.client'), texts.client],
    ...lines.map((line, index) => [line.name, texts.line(index)]),
    [null, texts.lines],
    [t('common.amount'), texts.amount],
    [t('common.date'), textOf(errors.date)],
    [t('common.note'), textOf(errors.note)],
  ].find(([, text]) => text);
  return { ...texts, first: first && joinParts(...first) };
}
