import { isPending } from '@dalguji/core/deliveries/stops.js';
import { useNavigation } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  Card,
  Icon,
  Row,
  Screen,
  showProblem,
  Stack,
  SuccessTick,
} from '../../components/index.js';
import { listWithStops } from '../../db/queries/deliveries.js';
import { useDb } from '../../hooks/useDb.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useToday } from '../../hooks/useToday.js';
import { useUser } from '../../hooks/useUser.js';
import { sizes, space } from '../../theme/tokens.js';
import { ListProgress } from '../deliveries/ListCard.js';
import { ListMissing } from '../deliveries/ListMissing.js';
import { ListsMap } from '../deliveries/ListsMap.js';
import { NextStopCard } from './NextStopCard.js';
import { useOpenStop } from './useOpenStop.js';
import { usePosition } from './usePosition.js';

const UNDER_PROGRESS = { top: space.md + sizes.control };

/** A round starts when its own driver opens its map on the day, not when others look. */
function useStartWhenOpened({ id, state, driverId, date }) {
  const db = useDb();
  const user = useUser();
  const today = useToday();
  const isDue = state === 'planned' && driverId === user.id && date <= today;
  useEffect(() => {
    if (isDue) {
      db.perform('startRound', { listId: id }).catch(showProblem);
    }
  }, [db, id, isDue]);
}

function Round({ list, chosenStopId }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const today = useToday();
  const openStop = useOpenStop();
  const { position, askForPosition } = usePosition();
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
        inset={UNDER_PROGRESS}
        onLocate={askForPosition}
        onStopPress={openStop}
      />
      <Card
        label={t('round.stops.title')}
        style={styles.progress}
        onPress={() => navigate('RoundStops', { listId })}
      >
        <Row gap="md">
          <AppText variant="strong">
            {t('deliveries.progress', {
              done: list.doneCount,
              all: list.stopCount,
            })}
          </AppText>
          <Stack grow>
            <ListProgress list={list} />
          </Stack>
          <Icon icon={List} tone="brand" />
        </Row>
      </Card>
    </Screen>
  );
}

export function RoundScreen({ route: { params } }) {
  const { t } = useTranslation();
  const query = useQuery(listWithStops, { listId: params.listId });
  return query.data ? (
    <Round list={query.data} chosenStopId={params.stopId} />
  ) : (
    <ListMissing title={t('round.title')} query={query} />
  );
}

const styles = StyleSheet.create({
  progress: {
    position: 'absolute',
    top: space.md,
    left: space.lg,
    right: space.lg,
  },
});
