import Store from 'lucide-react-native/icons/store';
import Ticket from 'lucide-react-native/icons/ticket';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { deleteAccountOf } from '../../api/signIn.js';
import {
  LinkButton,
  MenuCard,
  Notice,
  showToast,
  useConfirm,
} from '../../components/index.js';
import { useApi } from '../../hooks/useApi.js';
import { useSession } from '../../hooks/useSession.js';
import { EntryPage } from './EntryPage.js';

/** Where a proven e-mail lands that has no business, or was deactivated by its own. */
export function GetStartedScreen({ navigation, route }) {
  const { session } = route.params;
  const { t } = useTranslation();
  const api = useApi();
  const confirm = useConfirm();
  const { signIn, unsent } = useSession();

  // Opening the session pushes what the phone holds, and the server then ends it.
  const handIn = {
    label: t('signIn.start.handIn', { count: unsent }),
    onPress: () => signIn(session),
  };

  async function deleteAccount() {
    const isSure = await confirm({
      title: t('settings.deletion.accountQuestion'),
      message: t('settings.deletion.accountStays'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (isSure) {
      await deleteAccountOf(api, session);
      showToast(t('common.deleted'));
      navigation.popToTop();
    }
  }

  return (
    <EntryPage
      roomy={!session.deactivated}
      title={t('signIn.start.title')}
      intro={t('signIn.start.intro')}
    >
      {session.deactivated && (
        <Notice
          icon={UserX}
          message={t('signIn.start.deactivated')}
          action={unsent > 0 ? handIn : undefined}
        />
      )}
      <MenuCard
        icon={Store}
        title={t('signIn.create.title')}
        subtitle={t('signIn.start.createHint')}
        onPress={() => navigation.navigate('CreateBusiness', { session })}
      />
      <MenuCard
        icon={Ticket}
        title={t('signIn.join.title')}
        subtitle={t('signIn.start.joinHint')}
        onPress={() => navigation.navigate('Join', { session })}
      />
      {session.deactivated && (
        <LinkButton
          tone="error"
          label={t('settings.deletion.account')}
          onPress={deleteAccount}
        />
      )}
    </EntryPage>
  );
}
