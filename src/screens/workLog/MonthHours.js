import { useTranslation } from 'react-i18next';
import {
  Card,
  LinkButton,
  ListRow,
  ProgressBar,
  StatStrip,
} from '../../components/index.js';
import { formatMinutes } from './words.js';

export function OwnHours({ person: { days, minutes } }) {
  const { t } = useTranslation();
  return (
    <StatStrip
      stats={[
        {
          label: t('workLog.days'),
          value: t('workLog.dayCount', { count: days }),
        },
        { label: t('workLog.hours'), value: formatMinutes(minutes) },
      ]}
    />
  );
}

/** Everyone's hours, longest first. Choosing a person narrows the log to them. */
export function TeamHours({ people, chosenId, onChoose }) {
  const { t } = useTranslation();
  const shown = chosenId
    ? people.filter(({ userId }) => userId === chosenId)
    : people;
  return (
    <Card
      title={t('workLog.byPerson')}
      gap="xs"
      action={
        chosenId && (
          <LinkButton
            label={t('workLog.showEveryone')}
            onPress={() => onChoose(null)}
          />
        )
      }
    >
      {shown.map(({ userId, displayName, days, minutes }) => (
        <ListRow
          key={userId}
          flat
          title={displayName}
          chip={{
            label: t('workLog.dayCount', { count: days }),
            tone: 'brand',
          }}
          value={formatMinutes(minutes)}
          onPress={() => onChoose(chosenId ? null : userId)}
        >
          <ProgressBar
            label={t('workLog.hours')}
            tone="active"
            value={minutes}
            total={people[0].minutes}
          />
        </ListRow>
      ))}
    </Card>
  );
}
