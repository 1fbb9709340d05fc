import { NAVIGATION_APPS } from '@dalguji/core/deliveries/navigationLinks.js';
import { useNavigation } from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
import Navigation from 'lucide-react-native/icons/navigation';
import Printer from 'lucide-react-native/icons/printer';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import {
  LinkButton,
  MenuCard,
  SectionTitle,
  showProblem,
  showToast,
} from '../../components/index.js';
import { useLanguage } from '../../hooks/useLanguage.js';
import { useSetting } from '../../hooks/useSetting.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { formatAgo, joinParts } from '../../i18n/format.js';
import { OptionCard } from './OptionCard.js';

export function PhoneSettings() {
  const { t, i18n } = useTranslation();
  const { navigate } = useNavigation();
  const { setLanguage, options } = useLanguage();
  const [navigationApp, setNavigationApp] = useSetting('navigationApp', null);
  const { state, pending, lastSyncAt, syncNow } = useSyncStatus();

  async function sync() {
    if (await syncNow()) {
      showToast(t('settings.synced'));
    } else {
      showProblem('common.offline');
    }
  }

  return (
    <>
      <SectionTitle
        title={t('settings.groups.phone')}
        action={<LinkButton label={t('settings.syncNow')} onPress={sync} />}
      />
      <MenuCard
        icon={RefreshCw}
        title={t('settings.sync')}
        subtitle={joinParts(
          t(`sync.states.${state}`, { count: pending }),
          state === 'synced' && lastSyncAt && formatAgo(lastSyncAt),
        )}
        onPress={() => navigate('SyncStatus')}
      />
      <MenuCard
        icon={Printer}
        title={t('settings.printer')}
        subtitle={t('settings.printerHint')}
        onPress={() => navigate('PrinterSettings')}
      />
      <OptionCard
        icon={Navigation}
        title={t('settings.navigationApp')}
        options={NAVIGATION_APPS.map(value => ({
          value,
          label: t(`settings.navigationApps.${value}`),
        }))}
        value={navigationApp}
        onPick={setNavigationApp}
      />
      <OptionCard
        icon={Languages}
        title={t('settings.language')}
        options={options}
        value={i18n.language}
        onPick={setLanguage}
      />
    </>
  );
}
