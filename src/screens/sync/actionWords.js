import { formatWon } from '../../i18n/format.js';
import { i18n } from '../../i18n/index.js';

/** An action in the user's words: what was done, to whom, and for how much. */
export function actionWords({ op, about }) {
  const { name, count, amount } = about;
  const isMany = name !== null && count > 1;
  return {
    title: i18n.t([`sync.ops.${op}`, 'sync.ops.unknown']),
    subject: isMany
      ? i18n.t('sync.andOthers', { name, others: count - 1 })
      : name,
    amount: amount === null ? null : formatWon(amount),
  };
}
