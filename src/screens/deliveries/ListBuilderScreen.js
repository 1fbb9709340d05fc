import Route from 'lucide-react-native/icons/route';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  ButtonRow,
  DateButton,
  Row,
  Screen,
  Select,
  Tabs,
} from '../../components/index.js';
import { listWithStops } from '../../db/queries/deliveries.js';
import { useQuery } from '../../hooks/useQuery.js';
import { BuilderStops } from './BuilderStops.js';
import { MapCard } from './MapCard.js';
import { OrderChecklist } from './OrderChecklist.js';
import { StartSheet } from './StartSheet.js';
import { StillOutNotice } from './StillOutNotice.js';
import { driverOptions } from './stopWords.js';
import { useListBuilder } from './useListBuilder.js';

function ListBuilder({ list, firstDate }) {
  const { t } = useTranslation();
  const builder = useListBuilder({ list, firstDate });
  const { draft, tab } = builder;
  const isEmpty = draft.stops.length === 0;
  const isChoosing = tab === 'orders';

  const optimise = (
    <Button
      variant={isChoosing ? 'primary' : 'secondary'}
      icon={Route}
      label={
        isChoosing ? t('deliveries.optimiseRoute') : t('deliveries.optimise')
      }
      disabled={isEmpty}
      onPress={builder.optimise}
    />
  );
  const optimiseOrSave = (
    <ButtonRow>
      {optimise}
      <Button
        label={t('deliveries.save')}
        disabled={isEmpty}
        onPress={builder.save}
      />
    </ButtonRow>
  );
  const notice = !list && (
    <StillOutNotice
      date={draft.date}
      driverIds={[draft.driverId]}
      departAt={draft.departAt}
    />
  );

  return (
    <Screen
      title={t('deliveries.list')}
      scroll={false}
      footer={isChoosing ? optimise : optimiseOrSave}
    >
      <Row>
        <View style={styles.date}>
          <DateButton
            hideLabel
            label={t('common.date')}
            value={draft.date}
            onChange={builder.setDate}
            disabled={Boolean(list)}
          />
        </View>
        <Select
          grow
          hideLabel
          icon={Truck}
          label={t('common.driver')}
          options={driverOptions(builder.drivers)}
          value={draft.driverId}
          onChange={builder.setDriverId}
          disabled={Boolean(list)}
        />
      </Row>
      <Tabs
        value={tab}
        onChange={builder.setTab}
        tabs={[
          { value: 'orders', label: t('deliveries.tabs.orders') },
          {
            value: 'route',
            label: t('deliveries.tabs.stops', { number: draft.stops.length }),
          },
          { value: 'map', label: t('deliveries.tabs.map') },
        ]}
      />
      {tab === 'orders' && <OrderChecklist builder={builder} notice={notice} />}
      {tab === 'route' && <BuilderStops builder={builder} notice={notice} />}
      {tab === 'map' && <MapCard lists={[draft]} />}
      <StartSheet departure={builder.departure} />
    </Screen>
  );
}

export function ListBuilderScreen({ route: { params } }) {
  const { t } = useTranslation();
  const {
    data: list,
    loading,
    error,
  } = useQuery(listWithStops, { listId: params?.listId ?? null });
  if (loading || error) {
    return (
      <Screen title={t('deliveries.list')} loading={loading} error={error} />
    );
  }
  return <ListBuilder list={list} firstDate={params?.date} />;
}

const styles = StyleSheet.create({
  // Wide enough for 12월 28일 (월) on one line.
  date: { flex: 1, minWidth: 168 },
});
