import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/sheets/ConfirmProvider.js';

/** Asks whether what was typed may be thrown away. */
export function useConfirmDiscard() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.leave.title'),
      message: t('common.leave.message'),
      confirmLabel: t('common.leave.confirm'),
      cancelLabel: t('common.leave.cancel'),
      danger: true,
    });
}

/**
 * Asks before a changed form is left, by any way out. Returns `leave`, with
 * which a form that has saved goes back, or elsewhere, without the question.
 */
export function useLeaveGuard(isDirty, { onDiscard } = {}) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const mayLeave = useRef(false);

  usePreventRemove(Boolean(isDirty), async ({ data }) => {
    if (!mayLeave.current) {
      if (!(await confirmDiscard())) {
        return;
      }
      await onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return function leave(go = navigation.goBack) {
    mayLeave.current = true;
    go();
  };
}
