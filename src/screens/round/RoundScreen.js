import { isPending } from '@dalguji/core/deliveries/stops.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, SuccessTick } from '../../components/index.js';
import { useToday } from '../../hooks/useToday.js';
import { ListMissing } from '../deliveries/ListMissing.js';
import { ListsMap } from '../deliveries/ListsMap.js';
import { useLiveList } from '../deliveries/useLiveList.js';
import { NextStopCard } from './NextStopCard.js';
import { RoundProgress } from './RoundProgress.js';
import { useOpenStop } from './useOpenStop.js';
import { usePosition } from './usePosition.js';
import { useStartWhenOpened } from './useStartWhenOpened.js';

function Round({ list, chosenStopId }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const today = useToday();
  const openStop = useOpenStop();
  const { position, askForPosition } = usePosition();
  const [covered, setCovered] = useState(0);
  useStartWhenOpened(list);

  const listId = list.id;
  const chosen = list.stops.find(
    stop => stop.stopId === chosenStopId && stop.result !== 'done',
  );
  const nextStop =
    list.state === 'closed'
      ? undefined
      : (chosen ?? list.stops.find(isPending));
  const finished = (
    <>
      <SuccessTick title={t('round.finished')} />
      <Button
        large
        label={t('round.toSummary')}
        onPress={() => navigate('CloseRound', { listId })}
      />
    </>
  );

  return (
    <Screen
      compact
      scroll={false}
      padded={false}
      title={
        list.date === today
          ? t('round.title')
          : t('round.titleOf', { date: list.date })
      }
      footer={nextStop ? <NextStopCard stop={nextStop} /> : finished}
    >
      <ListsMap
        lists={[list]}
        nextStop={nextStop}
        position={position}
        inset={{ top: covered }}
        onLocate={askForPosition}
        onStopPress={openStop}
      />
      <RoundProgress
        list={list}
        chosenStopId={chosenStopId}
        onCover={setCovered}
      />
    </Screen>
  );
}

export function RoundScreen({ route: { params } }) {
  const { t } = useTranslation();
  const query = useLiveList(params.listId, params.stopId);
  return query.data ? (
    <Round list={query.data} chosenStopId={params.stopId} />
  ) : (
    <ListMissing title={t('round.title')} query={query} />
  );
}
