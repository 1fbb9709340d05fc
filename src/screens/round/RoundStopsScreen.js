import { isFinished } from '@dalguji/core/deliveries/stops.js';
import { useNavigation } from '@react-navigation/native';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Screen,
  SectionTitle,
  showProblem,
  showToast,
} from '../../components/index.js';
import { DraggableStops } from '../deliveries/DraggableStops.js';
import { ListCard } from '../deliveries/ListCard.js';
import { ListMissing } from '../deliveries/ListMissing.js';
import { StopRow } from '../deliveries/StopRow.js';
import { useLiveList } from '../deliveries/useLiveList.js';
import { useOpenStop } from './useOpenStop.js';
import { useReorder } from './useReorder.js';

function RoundStops({ list }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const openStop = useOpenStop();
  const { stops, drag, optimiseFromHere } = useReorder(list);
  const finished = list.stops.filter(isFinished);
  const listId = list.id;

  async function optimise() {
    const { approximate } = await optimiseFromHere();
    showToast(
      approximate ? t('round.stops.approximate') : t('round.stops.optimised'),
    );
  }

  return (
    <Screen
      title={t('round.stops.title')}
      scroll={false}
      action={{
        icon: PackageOpen,
        label: t('round.loading.title'),
        onPress: () => navigate('LoadingSheet', { listId }),
      }}
      footer={
        <Button
          icon={Route}
          label={t('round.stops.optimise')}
          disabled={stops.length === 0}
          onPress={optimise}
        />
      }
    >
      <DraggableStops
        stops={stops}
        onReorder={order => drag(order).catch(showProblem)}
        rowProps={stop => ({
          number: stop.number,
          onPress: () => openStop(stop),
        })}
        header={
          <>
            <ListCard list={list} />
            {stops.length > 1 && (
              <AppText variant="secondary">{t('round.stops.hint')}</AppText>
            )}
          </>
        }
        footer={
          <>
            {finished.length > 0 && (
              <SectionTitle title={t('round.stops.finished')} />
            )}
            {finished.map(stop => (
              <StopRow
                key={stop.stopId}
                stop={stop}
                onPress={() => openStop(stop)}
              />
            ))}
            <Button
              variant="outline"
              label={t('round.toSummary')}
              onPress={() => navigate('CloseRound', { listId })}
            />
          </>
        }
      />
    </Screen>
  );
}

export function RoundStopsScreen({ route: { params } }) {
  const { t } = useTranslation();
  const query = useLiveList(params.listId, params.stopId);
  return query.data ? (
    <RoundStops list={query.data} />
  ) : (
    <ListMissing title={t('round.stops.title')} query={query} />
  );
}
