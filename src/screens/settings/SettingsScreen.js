import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Info from 'lucide-react-native/icons/info';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { MenuCard, Screen, SectionTitle } from '../../components/index.js';
import { useBusiness } from '../../hooks/useBusiness.js';
import { useDevice } from '../../hooks/useDevice.js';
import { useUser } from '../../hooks/useUser.js';
import { EmployeeRow } from '../employees/EmployeeRow.js';
import { AccountSettings } from './AccountSettings.js';
import { PhoneSettings } from './PhoneSettings.js';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const business = useBusiness();
  const { version } = useDevice().config;
  const open = route => () => navigation.navigate(route);

  return (
    <Screen title={t('settings.title')}>
      <EmployeeRow employee={user} />
      {user.role === 'owner' && (
        <>
          <SectionTitle title={t('settings.groups.business')} />
          <MenuCard
            icon={Store}
            title={t('settings.business.title')}
            subtitle={business.name}
            onPress={open('BusinessDetails')}
          />
          <MenuCard
            icon={Users}
            title={t('employees.title')}
            subtitle={t('settings.employeesHint')}
            onPress={open('Employees')}
          />
          <MenuCard
            icon={DatabaseBackup}
            title={t('backup.title')}
            subtitle={t('settings.backupHint')}
            onPress={open('Backup')}
          />
        </>
      )}
      <PhoneSettings />
      <MenuCard
        icon={Info}
        title={t('settings.about.title')}
        subtitle={t('settings.about.version', { version })}
        onPress={open('About')}
      />
      <AccountSettings />
    </Screen>
  );
}
