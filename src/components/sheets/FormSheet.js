import { useTranslation } from 'react-i18next';
import { useConfirmDiscard } from '../../hooks/useLeaveGuard.js';
import { Button } from '../buttons/Button.js';
import { Sheet } from './Sheet.js';

/** A sheet with a Save button, open while it is mounted. It asks before changes are lost. */
export function FormSheet({
  title,
  isDirty,
  saveLabel,
  onSave,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();

  async function close() {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={close}
      footer={<Button label={saveLabel ?? t('common.save')} onPress={onSave} />}
    >
      {children}
    </Sheet>
  );
}
