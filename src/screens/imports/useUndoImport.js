import { useTranslation } from 'react-i18next';
import { showToast, useConfirm } from '../../components/index.js';
import { usePerform } from '../../hooks/usePerform.js';

/** Returns `undo(anImport)`, which asks first and tells whether it went ahead. */
export function useUndoImport() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const perform = usePerform();
  return async ({ id, fileName, orderCount, hasReplaced }) => {
    const wording = hasReplaced ? 'revised.undo' : 'undo';
    const isSure = await confirm({
      title: t('imports.undo.title'),
      message: t(`imports.${wording}.message`, {
        count: orderCount,
        name: fileName,
      }),
      confirmLabel: t(`imports.${wording}.confirm`),
      cancelLabel: t('orders.ask.keep'),
      danger: true,
    });
    if (isSure) {
      await perform('undoImport', { id });
      showToast(t('imports.undo.done'));
    }
    return isSure;
  };
}
