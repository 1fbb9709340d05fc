import { isPending } from '@dalguji/core/deliveries/stops.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  PagedList,
  Screen,
  Tabs,
} from '../../components/index.js';
import { possibleDrivers } from '../../db/queries/deliveries.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useSheet } from '../../hooks/useSheet.js';
import { useUser } from '../../hooks/useUser.js';
import { useOpenStop } from '../round/useOpenStop.js';
import { ListCard } from './ListCard.js';
import { ListMissing } from './ListMissing.js';
import { ListPapers } from './ListPapers.js';
import { MapCard } from './MapCard.js';
import { MoveStopsSheet } from './MoveStopsSheet.js';
import { StopRow } from './StopRow.js';
import { useListChanges } from './useListChanges.js';
import { useLiveList } from './useLiveList.js';

function DeliveryList({ list }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const user = useUser();
  const [tab, setTab] = useState('stops');
  const openAsDriver = useOpenStop();
  const moving = useSheet();
  const { handOver, takeOff } = useListChanges(list);
  const { data: drivers = [] } = useQuery(possibleDrivers, { date: list.date });
  const listId = list.id;
  const isDriver = user.role === 'driver';
  const pending = list.stops.filter(isPending);

  function open(stop) {
    if (isDriver) {
      openAsDriver(stop);
    } else if (isPending(stop)) {
      moving.open([stop]);
    } else if (stop.saleDocId) {
      navigate('Document', { docId: stop.saleDocId });
    } else {
      navigate('Order', { orderId: stop.orderId });
    }
  }

  const footer = list.state !== 'closed' && (
    <>
      {!isDriver && (
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('deliveries.handOver.all')}
            disabled={pending.length === 0}
            onPress={() => moving.open(pending)}
          />
          <Button
            variant="secondary"
            label={t('deliveries.edit')}
            onPress={() => navigate('ListBuilder', { listId })}
          />
        </ButtonRow>
      )}
      <Button
        label={t('deliveries.openRound')}
        onPress={() => navigate('Round', { listId })}
      />
    </>
  );

  return (
    <Screen
      title={t('deliveries.listOf', { date: list.date })}
      scroll={false}
      footer={footer}
    >
      <ListCard list={list} />
      <Tabs
        value={tab}
        onChange={setTab}
        tabs={[
          {
            value: 'stops',
            label: t('deliveries.tabs.stops', { number: list.stopCount }),
          },
          { value: 'map', label: t('deliveries.tabs.map') },
          { value: 'papers', label: t('deliveries.tabs.papers') },
        ]}
      />
      {tab === 'stops' && (
        <PagedList
          query={{ rows: list.stops }}
          keyOf={stop => stop.stopId}
          renderRow={stop => <StopRow stop={stop} onPress={() => open(stop)} />}
        />
      )}
      {tab === 'map' && <MapCard lists={[list]} onStopPress={open} />}
      {tab === 'papers' && <ListPapers listId={listId} />}
      <MoveStopsSheet
        sheet={moving}
        drivers={drivers.filter(driver => driver.id !== list.driverId)}
        onMove={(stops, driverId) =>
          driverId ? handOver(stops, driverId) : takeOff(stops)
        }
      />
    </Screen>
  );
}

export function DeliveryListScreen({ route: { params } }) {
  const { t } = useTranslation();
  const query = useLiveList(params.listId);
  return query.data ? (
    <DeliveryList list={query.data} />
  ) : (
    <ListMissing title={t('deliveries.list')} query={query} />
  );
}
