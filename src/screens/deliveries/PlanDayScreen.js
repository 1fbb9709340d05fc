import { likelyCrew } from '@dalguji/core/deliveries/crew.js';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  DateButton,
  Notice,
  Screen,
  StatStrip,
} from '../../components/index.js';
import { possibleDrivers, waitingOrders } from '../../db/queries/deliveries.js';
import { usePress } from '../../hooks/usePress.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useToday } from '../../hooks/useToday.js';
import { CheckRow } from './CheckRow.js';
import { DepartureFold } from './DepartureFold.js';
import { PlanProgress } from './PlanProgress.js';
import { PlanReview } from './PlanReview.js';
import { StartSheet } from './StartSheet.js';
import { StillOutNotice } from './StillOutNotice.js';
import { driverOptions, needsPin } from './stopWords.js';
import { useDayPlan } from './useDayPlan.js';
import { useDeparture } from './useDeparture.js';

export function PlanDayScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const today = useToday();
  const [date, setDate] = useState(params?.date ?? today);
  const [chosenIds, setChosenIds] = useState(null);
  const {
    data: orders = [],
    loading,
    error,
  } = useQuery(waitingOrders, { date, today });
  const { data: drivers = [] } = useQuery(possibleDrivers, { date });
  const departure = useDeparture(date);
  const dayPlan = useDayPlan();
  const driverIds = chosenIds ?? likelyCrew(drivers).map(({ id }) => id);
  const unlocated = orders.filter(needsPin);
  const unlocatedClients = new Set(unlocated.map(order => order.clientId)).size;

  const planning = usePress(start =>
    dayPlan.make({
      date,
      orders,
      driverIds,
      departure: { ...departure.fields, start },
    }),
  );

  async function plan() {
    const start = await departure.requireStart();
    if (start) {
      await planning.press(start);
    }
  }

  if (dayPlan.plan) {
    return <PlanReview date={date} dayPlan={dayPlan} drivers={drivers} />;
  }
  return (
    <Screen
      title={t('deliveries.plan.title')}
      error={error}
      footerNote={t('deliveries.plan.hint')}
      footer={
        <Button
          icon={Route}
          label={t('deliveries.plan.go', { count: orders.length })}
          disabled={loading || orders.length === 0 || driverIds.length === 0}
          onPress={plan}
        />
      }
    >
      <DateButton
        hideLabel
        label={t('common.date')}
        value={date}
        onChange={setDate}
      />
      <StatStrip
        stats={[
          { label: t('deliveries.plan.orders'), value: orders.length },
          { label: t('deliveries.plan.drivers'), value: driverIds.length },
          {
            label: t('deliveries.stop.noLocation'),
            value: unlocated.length,
            tone: unlocated.length > 0 ? 'warning' : undefined,
          },
        ]}
      />
      {planning.busy && <PlanProgress orderCount={orders.length} />}
      {!loading && orders.length === 0 && (
        <Notice
          tone="active"
          icon={ClipboardList}
          title={t('deliveries.noOrders.title')}
          message={t('deliveries.noOrders.message')}
          action={{
            label: t('deliveries.noOrders.action'),
            onPress: () => navigation.navigate('Orders', { date }),
          }}
        />
      )}
      {unlocated.length > 0 && (
        <Notice
          message={t(
            unlocatedClients > 1
              ? 'deliveries.plan.severalUnlocated'
              : 'deliveries.plan.unlocated',
            { name: unlocated[0].name, others: unlocatedClients - 1 },
          )}
          action={{
            label: t('deliveries.plan.placeIt'),
            onPress: () =>
              navigation.navigate('ClientPin', {
                clientId: unlocated[0].clientId,
              }),
          }}
        />
      )}
      <StillOutNotice
        date={date}
        driverIds={driverIds}
        departAt={departure.fields.departAt}
      />
      <DepartureFold departure={departure} />
      <Card title={t('deliveries.plan.whoDrives')} divided gap="xs">
        {driverOptions(drivers).map(({ value, label, hint }) => (
          <CheckRow
            key={value}
            flat
            id={value}
            chosenIds={driverIds}
            onChange={setChosenIds}
            title={label}
            subtitle={hint}
          />
        ))}
      </Card>
      <StartSheet departure={departure} />
    </Screen>
  );
}
