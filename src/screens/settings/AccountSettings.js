import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { signOutOtherPhones } from '../../api/team.js';
import {
  MenuCard,
  SectionTitle,
  showToast,
  useConfirm,
} from '../../components/index.js';
import { useApi } from '../../hooks/useApi.js';
import { useSignOut } from './useSignOut.js';

export function AccountSettings() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const api = useApi();
  const confirm = useConfirm();
  const signOut = useSignOut();

  async function signOutOthers() {
    const isSure = await confirm({
      title: t('settings.signOutOthers.question'),
      message: t('settings.signOutOthers.effect'),
      confirmLabel: t('settings.signOut.title'),
    });
    if (isSure) {
      await signOutOtherPhones(api);
      showToast(t('settings.signOutOthers.done'));
    }
  }

  return (
    <>
      <SectionTitle title={t('settings.groups.account')} />
      <MenuCard
        icon={LogOut}
        tone="brand"
        title={t('settings.signOut.title')}
        onPress={signOut}
      />
      <MenuCard
        icon={Smartphone}
        tone="brand"
        title={t('settings.signOutOthers.title')}
        subtitle={t('settings.signOutOthers.hint')}
        onPress={signOutOthers}
      />
      <MenuCard
        icon={UserX}
        tone="error"
        title={t('settings.deletion.title')}
        onPress={() => navigate('DeleteAccount')}
      />
    </>
  );
}
