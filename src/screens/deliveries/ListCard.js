import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow, ProgressBar } from '../../components/index.js';
import { joinParts } from '../../i18n/format.js';
import { routeSummary } from './stopWords.js';

const STATE_TONES = {
  planned: 'neutral',
  inProgress: 'active',
  closed: 'done',
};

export function ListProgress({ list: { doneCount, failedCount, stopCount } }) {
  const { t } = useTranslation();
  return (
    <ProgressBar
      label={t('deliveries.progress', { done: doneCount, all: stopCount })}
      total={stopCount}
      segments={[
        { value: doneCount, tone: 'done' },
        { value: failedCount, tone: 'error' },
      ]}
    />
  );
}

/** A driver's list and how far he has come. */
export function ListCard({ list, onPress, children }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconBadge icon={Truck} />}
      title={list.driverName}
      chip={{
        label: t(`deliveries.states.${list.state}`),
        tone: STATE_TONES[list.state],
      }}
      subtitle={joinParts(
        routeSummary(list.stopCount, list),
        list.approximate && t('deliveries.approximate'),
      )}
      value={`${list.doneCount}/${list.stopCount}`}
      valueNote={
        list.failedCount > 0 &&
        t('deliveries.failedCount', { number: list.failedCount })
      }
      onPress={onPress}
    >
      <ListProgress list={list} />
      {children}
    </ListRow>
  );
}
