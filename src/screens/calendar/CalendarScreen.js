import { useTranslation } from 'react-i18next';
import { Screen, Tabs } from '../../components/index.js';
import { LateClients } from './LateClients.js';
import { MonthView } from './MonthView.js';

export function CalendarScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { clientId = null, tab = 'month' } = route.params ?? {};
  return (
    <Screen title={t('calendar.title')} scroll={false}>
      <Tabs
        tabs={['month', 'late'].map(value => ({
          value,
          label: t(`calendar.tabs.${value}`),
        }))}
        value={tab}
        onChange={value => navigation.setParams({ tab: value })}
      />
      {tab === 'late' ? (
        <LateClients />
      ) : (
        <MonthView
          clientId={clientId}
          onChangeClient={id => navigation.setParams({ clientId: id })}
        />
      )}
    </Screen>
  );
}
