import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Screen, Tabs } from '../../components/index.js';
import { clientOverview } from '../../db/queries/clientPage.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useToday } from '../../hooks/useToday.js';
import { ClientDetails } from './ClientDetails.js';
import { ClientHistory } from './ClientHistory.js';
import { ClientSummary } from './ClientSummary.js';
import { PriceList } from './PriceList.js';

const TABS = {
  history: ClientHistory,
  prices: PriceList,
  details: ClientDetails,
};

function NewDealButtons({ client: { id: clientId, type }, navigation }) {
  const { t } = useTranslation();
  const enter = kind => navigation.push('DocumentForm', { kind, clientId });
  if (type === 'supplier') {
    return (
      <Button
        label={t('clients.actions.newPurchase')}
        onPress={() => enter('purchase')}
      />
    );
  }
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('clients.actions.newOrder')}
        onPress={() => navigation.push('OrderForm', { clientId })}
      />
      <Button
        label={t('clients.actions.newSale')}
        onPress={() => enter('sale')}
      />
    </ButtonRow>
  );
}

export function ClientScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { clientId } = route.params;
  const {
    data: client,
    loading,
    error,
  } = useQuery(clientOverview, { clientId, today: useToday() });
  const [chosenTab, setTab] = useState(route.params.tab);
  if (loading || error) {
    return <Screen title={t('common.client')} loading error={error} />;
  }

  const tabs = Object.keys(TABS).filter(
    name => name !== 'prices' || client.type !== 'supplier',
  );
  const tab = tabs.includes(chosenTab) ? chosenTab : 'history';
  const Tab = TABS[tab];

  return (
    <Screen
      title={client.name}
      scroll={tab === 'details'}
      action={{
        icon: Pencil,
        label: t('common.edit'),
        onPress: () => navigation.push('ClientForm', { clientId }),
      }}
      footer={<NewDealButtons client={client} navigation={navigation} />}
    >
      <Tab client={client}>
        <ClientSummary client={client} />
        <Tabs
          tabs={tabs.map(value => ({
            value,
            label: t(`clients.tabs.${value}`),
          }))}
          value={tab}
          onChange={setTab}
        />
      </Tab>
    </Screen>
  );
}
