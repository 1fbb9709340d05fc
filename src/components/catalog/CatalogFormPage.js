import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { closePagesOf } from '../../navigation/closePagesOf.js';
import { Button } from '../buttons/Button.js';
import { Notice } from '../feedback/Notice.js';
import { showToast } from '../feedback/toast.js';
import { Screen } from '../layout/Screen.js';
import { ArchiveAndDelete } from './ArchiveAndDelete.js';

/** The screen around a product's or client's fields: saving, leaving, archiving and deleting. */
export function CatalogFormPage({
  area,
  title,
  record,
  isDirty,
  submit,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leave = useLeaveGuard(isDirty);

  const save = submit(() => {
    showToast(t('common.saved'));
    leave();
  });
  const closeItsPages = () =>
    leave(() => navigation.dispatch(closePagesOf(record.id)));

  return (
    <Screen
      title={title}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      {record.archived && (
        <Notice
          tone="neutral"
          icon={Archive}
          message={t(`${area}.archivedNotice`)}
        />
      )}
      {children}
      {record.id && (
        <ArchiveAndDelete
          area={area}
          record={record}
          onDeleted={closeItsPages}
        />
      )}
    </Screen>
  );
}
