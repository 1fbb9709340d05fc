import { isLastOwner } from '@dalguji/core/team/employees.js';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { deleteAccount } from '../../api/team.js';
import {
  AppText,
  Button,
  Card,
  Notice,
  Screen,
  showProblem,
  showToast,
  useConfirm,
} from '../../components/index.js';
import { useApi } from '../../hooks/useApi.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useSession } from '../../hooks/useSession.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { DeleteBusinessCard } from './DeleteBusinessCard.js';

const isOnlyOwner = (db, { userId }) => isLastOwner(db.store, userId);

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const api = useApi();
  const confirm = useConfirm();
  const { user, signOut } = useSession();
  const { syncNow } = useSyncStatus();
  const onlyOwner = useQuery(isOnlyOwner, { userId: user.id });

  function forgetEverything() {
    signOut({ forget: true });
    showToast(t('common.deleted'));
  }

  async function deleteMine() {
    const isSure = await confirm({
      title: t('settings.deletion.accountQuestion'),
      message: t('settings.deletion.noUndo'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (!isSure) {
      return;
    }
    // Sales still on this phone belong to the business, and must not go with the account.
    if (!(await syncNow())) {
      showProblem('common.offline');
      return;
    }
    await deleteAccount(api);
    forgetEverything();
  }

  return (
    <Screen
      title={t('settings.deletion.title')}
      loading={onlyOwner.loading}
      error={onlyOwner.error}
    >
      <Card title={t('settings.deletion.accountTitle')} gap="md">
        <AppText>{t('settings.deletion.accountGoes')}</AppText>
        <AppText variant="secondary">
          {t('settings.deletion.accountStays')}
        </AppText>
        {onlyOwner.data ? (
          <Notice
            tone="active"
            icon={Info}
            message={t('settings.deletion.onlyOwner')}
          />
        ) : (
          <Button
            variant="danger"
            label={t('settings.deletion.account')}
            onPress={deleteMine}
          />
        )}
      </Card>
      {user.role === 'owner' && (
        <DeleteBusinessCard onDeleted={forgetEverything} />
      )}
    </Screen>
  );
}
