import { dayOf } from '@dalguji/core/days.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText, Card, ListRow } from '../../components/index.js';
import { formatAgo, formatDay, formatWon } from '../../i18n/format.js';

const TONES = {
  delivered: 'done',
  sale: 'active',
  receivable: 'done',
  purchase: 'brand',
  payable: 'brand',
};

// A back-dated entry shows the day it is booked on, not when it was typed.
const whenOf = ({ date, at }) =>
  dayOf(at) === date ? formatAgo(at) : formatDay(date);

export function RecentActivity({ activity }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const open = ({ type, id }) =>
    type === 'payment'
      ? navigate('Payment', { paymentId: id })
      : navigate('Document', { docId: id });

  return (
    <Card title={t('home.recent.title')} gap="xs" divided>
      {activity.length === 0 && (
        <AppText variant="secondary">{t('home.recent.empty')}</AppText>
      )}
      {activity.map(event => (
        <ListRow
          key={event.id}
          flat
          title={event.clientName}
          chip={{
            label: t(`home.events.${event.kind}`),
            tone: TONES[event.kind] ?? 'warning',
          }}
          subtitle={whenOf(event)}
          value={formatWon(event.amount)}
          onPress={() => open(event)}
        />
      ))}
    </Card>
  );
}
