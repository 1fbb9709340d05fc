import Trash2 from 'lucide-react-native/icons/trash-2';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import {
  Button,
  LinkButton,
  MenuCard,
  Screen,
} from '../../components/index.js';
import { workLogToOpen } from '../../db/queries/workLogs.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useUser } from '../../hooks/useUser.js';
import { useWorkLogForm } from './useWorkLogForm.js';
import { WorkLogCard } from './WorkLogCard.js';
import { WorkLogFields } from './WorkLogFields.js';

function OwnEntry({ entry }) {
  const { t } = useTranslation();
  const { form, save, remove } = useWorkLogForm(entry);
  return (
    <Screen
      title={entry.id ? t('workLog.edit') : t('workLog.write')}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <WorkLogFields form={form} />
      {entry.id && (
        <LinkButton
          icon={Trash2}
          tone="error"
          label={t('common.delete')}
          onPress={remove}
        />
      )}
    </Screen>
  );
}

/** The owner reads an employee's entry, and cannot change it. */
function EmployeesEntry({ entry, navigation }) {
  const { t } = useTranslation();
  const openList = () =>
    navigation.navigate('DeliveryList', { listId: entry.deliveryListId });
  return (
    <Screen title={t('workLog.title')}>
      <WorkLogCard entry={entry} named whole />
      {entry.stopCount > 0 && (
        <MenuCard icon={Truck} title={t('workLog.list')} onPress={openList} />
      )}
    </Screen>
  );
}

export function WorkLogFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const userId = useUser().id;
  const {
    data: entry,
    loading,
    error,
  } = useQuery(workLogToOpen, { ...route.params, userId });

  if (loading || error) {
    return (
      <Screen title={t('workLog.title')} loading={loading} error={error} />
    );
  }
  return entry?.id && entry.userId !== userId ? (
    <EmployeesEntry entry={entry} navigation={navigation} />
  ) : (
    <OwnEntry entry={entry ?? {}} />
  );
}
