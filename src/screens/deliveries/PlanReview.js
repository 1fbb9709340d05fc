import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  ErrorText,
  ListRow,
  Notice,
  PagedList,
  Screen,
  showToast,
  Tabs,
} from '../../components/index.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { usePress } from '../../hooks/usePress.js';
import { useSheet } from '../../hooks/useSheet.js';
import { problemText } from '../../i18n/problemText.js';
import { MoveStopsSheet } from './MoveStopsSheet.js';
import { PlanOverview } from './PlanOverview.js';
import { RouteCard } from './RouteCard.js';
import { StopRow } from './StopRow.js';
import { stopSummary } from './stopWords.js';

const orderIdOf = stop => stop.orderId;

/** A plan before it is saved: all of it on a map, each driver's list, and what did not fit. */
export function PlanReview({ date, dayPlan, drivers }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leave = useLeaveGuard(true);
  const [tab, setTab] = useState('map');
  const sheet = useSheet();
  const moving = usePress(([stop], driverId) => dayPlan.move(stop, driverId));
  const { drafts, unplaced, startOffMap } = dayPlan.plan;

  const driverOf = driverId => drivers.find(driver => driver.id === driverId);
  const nameOf = driverId => driverOf(driverId)?.displayName;
  const askWhereTo = stop => !moving.busy && sheet.open([stop]);
  const shown = drafts.find(draft => draft.driverId === tab);
  const targets = drafts.filter(
    draft => !draft.stops.includes(sheet.subject?.[0]),
  );

  async function save() {
    await dayPlan.save();
    showToast(t('deliveries.saved'));
    leave(() => navigation.popTo('Deliveries', { date }));
  }

  const tabs = [
    { value: 'map', label: t('deliveries.tabs.map') },
    (unplaced.length > 0 || tab === 'unplaced') && {
      value: 'unplaced',
      label: t('deliveries.tabs.unplaced', { number: unplaced.length }),
    },
    ...drafts.map(({ driverId, stops }) => ({
      value: driverId,
      label: `${nameOf(driverId)} (${stops.length})`,
    })),
  ];

  return (
    <Screen
      compact
      title={t('deliveries.plan.titleOf', { date })}
      scroll={false}
      footerNote={
        unplaced.length > 0
          ? t('deliveries.plan.leftOut', { count: unplaced.length })
          : t('deliveries.plan.tapToMove')
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('deliveries.plan.again')}
            disabled={moving.busy}
            onPress={dayPlan.discard}
          />
          <Button
            label={t('deliveries.plan.save', { count: dayPlan.lists.length })}
            disabled={dayPlan.lists.length === 0}
            busy={moving.busy}
            onPress={save}
          />
        </ButtonRow>
      }
    >
      {startOffMap && (
        <Notice tone="error" message={problemText('map.startOffMap')} />
      )}
      <Tabs tabs={tabs.filter(Boolean)} value={tab} onChange={setTab} />
      {tab === 'map' && (
        <PlanOverview
          drafts={drafts}
          nameOf={nameOf}
          onOpen={setTab}
          onStopPress={askWhereTo}
        />
      )}
      {tab === 'unplaced' && (
        <PagedList
          query={{ rows: unplaced }}
          keyOf={orderIdOf}
          renderRow={order => (
            <ListRow
              title={order.name}
              subtitle={stopSummary(order)}
              onPress={() => askWhereTo(order)}
            >
              <ErrorText message={problemText(order.reason)} />
            </ListRow>
          )}
        />
      )}
      {shown && (
        <PagedList
          query={{ rows: shown.stops }}
          keyOf={orderIdOf}
          topKey={tab}
          header={<RouteCard draft={shown} />}
          renderRow={(stop, index) => (
            <StopRow
              stop={stop}
              number={index + 1}
              onPress={() => askWhereTo(stop)}
            />
          )}
        />
      )}
      <MoveStopsSheet
        sheet={sheet}
        drivers={targets.map(({ driverId, stops }) => ({
          ...driverOf(driverId),
          pendingCount: stops.length,
        }))}
        canTakeOff={targets.length < drafts.length}
        onMove={moving.press}
      />
    </Screen>
  );
}
