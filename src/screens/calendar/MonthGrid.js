import { WEEKDAYS, weeksOf } from '@dalguji/core/calendar/weeks.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Row, Stack, Touchable } from '../../components/index.js';
import { EVENT_TYPES, monthDots } from '../../db/queries/calendar.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDay, formatWeekday, joinParts } from '../../i18n/format.js';
import { colors, radius, tones } from '../../theme/tokens.js';
import { EVENT_TONES } from './wording.js';

export function EventDot({ type }) {
  return (
    <View
      style={[styles.dot, { backgroundColor: tones[EVENT_TONES[type]].fill }]}
    />
  );
}

export function WeekdayNames() {
  return (
    <Row gap="none" aria-hidden>
      {WEEKDAYS.map(weekday => (
        <AppText
          key={weekday}
          variant="caption"
          tone={weekday === 0 ? 'error' : undefined}
          align="center"
          numberOfLines={1}
          grow
        >
          {formatWeekday(weekday)}
        </AppText>
      ))}
    </Row>
  );
}

function Day({ day, types, isChosen, isToday, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      label={joinParts(
        formatDay(day),
        ...types.map(type => t(`calendar.types.${type}`)),
      )}
      onPress={onPress}
      style={[styles.day, isToday && styles.today, isChosen && styles.chosen]}
    >
      <AppText
        variant={isChosen || isToday ? 'strong' : 'body'}
        tone={isChosen ? 'brand' : undefined}
      >
        {Number(day.slice(-2))}
      </AppText>
      <Row gap="xxs" style={styles.dots}>
        {types.map(type => (
          <EventDot key={type} type={type} />
        ))}
      </Row>
    </Touchable>
  );
}

/** One month's days, filling the height that it is given. */
export function MonthGrid({ month, clientId, value, onChange }) {
  const today = useToday();
  const { data: dots } = useQuery(monthDots, { month, clientId });
  return (
    <Stack gap="none" grow>
      {weeksOf(month).map((week, row) => (
        <Row key={row} gap="none" align="stretch" grow>
          {week.map((day, weekday) =>
            day ? (
              <Day
                key={weekday}
                day={day}
                types={EVENT_TYPES.filter(type => dots?.[type].includes(day))}
                isChosen={day === value}
                isToday={day === today}
                onPress={() => onChange(day)}
              />
            ) : (
              <View key={weekday} style={styles.day} />
            ),
          )}
        </Row>
      ))}
    </Stack>
  );
}

const DOT = 7;

const styles = StyleSheet.create({
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  today: { backgroundColor: colors.field },
  chosen: { borderColor: colors.brand },
  dots: { height: DOT },
  dot: { width: DOT, height: DOT, borderRadius: radius.pill },
});
