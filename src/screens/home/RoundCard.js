import { followVan } from '@dalguji/core/deliveries/followVan.js';
import { isPending } from '@dalguji/core/deliveries/stops.js';
import { useNavigation } from '@react-navigation/native';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { TruckPicture } from '../../assets/illustrations.js';
import {
  AppText,
  Button,
  Card,
  ListRow,
  MenuCard,
  NumberBadge,
  ProgressBar,
  Row,
  Stack,
} from '../../components/index.js';
import { useNow } from '../../hooks/useNow.js';
import {
  formatDay,
  formatDistance,
  formatTime,
  joinParts,
} from '../../i18n/format.js';
import { drivingTime, lateChip, streetOf } from '../deliveries/stopWords.js';

const SCREEN_BY_STATE = {
  planned: 'LoadingSheet',
  inProgress: 'Round',
  closed: 'CloseRound',
};

/** The one button that a round needs next, whatever state it is in. */
export function RoundButton({ round, today, large }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isForLater = round.state === 'planned' && round.date > today;
  return (
    <Button
      large={large}
      label={t(`home.round.open.${isForLater ? 'later' : round.state}`)}
      onPress={() =>
        navigate(SCREEN_BY_STATE[round.state], { listId: round.id })
      }
    />
  );
}

export function NextRoundCard({ round }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <MenuCard
      icon={Truck}
      title={t('home.round.next')}
      subtitle={joinParts(
        formatDay(round.date),
        t('home.round.stops', { count: round.stopCount }),
      )}
      onPress={() =>
        navigate(SCREEN_BY_STATE[round.state], { listId: round.id })
      }
    />
  );
}

/** How far a round has got, and the next few of its stops. */
export function RoundCard({ round, today, stopsShown = 1, children }) {
  const { t } = useTranslation();
  const { stops } = followVan(round, { now: useNow() });
  const coming = stops.filter(isPending).slice(0, stopsShown);
  const nextChip = { label: t('common.next'), tone: 'accent' };
  const headline =
    round.state === 'planned'
      ? t('home.round.stops', { count: round.stopCount })
      : t('home.doneOf', { done: round.doneCount, total: round.stopCount });

  return (
    <Card gap="md">
      <Row>
        <Stack gap="xxs" grow>
          <AppText variant="strong" tone="brand" role="heading">
            {round.date === today
              ? t('home.round.today')
              : t('home.round.ofDay', { date: round.date })}
          </AppText>
          <AppText variant="display">{headline}</AppText>
          <AppText variant="secondary">
            {joinParts(
              drivingTime(round),
              round.meters && formatDistance(round.meters),
              round.failedCount &&
                t('home.round.failed', { failed: round.failedCount }),
            )}
          </AppText>
        </Stack>
        <TruckPicture width={76} />
      </Row>
      <ProgressBar
        label={headline}
        total={round.stopCount}
        segments={[
          { value: round.doneCount, tone: 'done' },
          { value: round.failedCount, tone: 'error' },
        ]}
      />
      {coming.map((stop, index) => (
        <ListRow
          key={stop.stopId}
          flat
          leading={
            <NumberBadge
              number={stop.number}
              tone={index === 0 ? 'accent' : 'brand'}
            />
          }
          title={stop.name}
          chip={lateChip(stop) || (index === 0 && nextChip)}
          subtitle={streetOf(stop.address)}
          value={stop.eta && formatTime(stop.eta)}
        />
      ))}
      {children}
    </Card>
  );
}
