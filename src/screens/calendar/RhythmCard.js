import { MIN_RHYTHM_DAYS } from '@dalguji/core/calendar/rhythm.js';
import { WEEKDAYS } from '@dalguji/core/calendar/weeks.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  KeyValue,
  Row,
  StatusChip,
} from '../../components/index.js';
import { clientRhythm } from '../../db/queries/rhythms.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDay, formatWeekday } from '../../i18n/format.js';
import { colors, radius, space } from '../../theme/tokens.js';
import { LateActions } from './LateActions.js';
import { intervalOf, lateChip } from './wording.js';

function UsualWeekdays({ usual }) {
  const { t } = useTranslation();
  if (usual.length === 0) {
    return (
      <AppText variant="secondary">{t('calendar.rhythm.noUsualDays')}</AppText>
    );
  }
  const days = usual.map(formatWeekday).join(', ');
  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={t('calendar.rhythm.usualDays', { days })}
    >
      {WEEKDAYS.map(weekday => {
        const isUsual = usual.includes(weekday);
        return (
          <View key={weekday} style={[styles.weekday, isUsual && styles.usual]}>
            <AppText
              variant={isUsual ? 'chip' : 'caption'}
              onBrand={isUsual}
              numberOfLines={1}
            >
              {formatWeekday(weekday)}
            </AppText>
          </View>
        );
      })}
    </Row>
  );
}

/** A client's usual weekdays, average interval and next expected order. */
export function RhythmCard({ clientId }) {
  const { t } = useTranslation();
  const { data: client } = useQuery(clientRhythm, {
    clientId,
    today: useToday(),
  });
  if (!client) {
    return null;
  }
  const { averageDays, lastDay, expectedDay } = client;
  const late = lateChip(client);
  return (
    <Card
      title={t('calendar.rhythm.title')}
      action={late && <StatusChip {...late} />}
    >
      {expectedDay ? (
        <UsualWeekdays usual={client.usualWeekdays} />
      ) : (
        <AppText variant="secondary">
          {t('calendar.rhythm.tooFew', { days: MIN_RHYTHM_DAYS })}
        </AppText>
      )}
      <KeyValue
        label={t('calendar.rhythm.interval')}
        value={averageDays && t('calendar.rhythm.days', intervalOf(client))}
      />
      <KeyValue
        label={t('calendar.rhythm.last')}
        value={lastDay && formatDay(lastDay)}
      />
      <KeyValue
        label={t('calendar.rhythm.next')}
        value={expectedDay && formatDay(expectedDay)}
        tone={late ? 'warning' : 'active'}
      />
      {late && <LateActions client={client} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  weekday: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.chip,
    backgroundColor: colors.field,
  },
  usual: { backgroundColor: colors.brand },
});
