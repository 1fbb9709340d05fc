import { addDays, weekdayOf } from '@dalguji/core/days.js';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSheet } from '../../hooks/useSheet.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDate, formatDay, formatWeekday } from '../../i18n/format.js';
import { colors, radius, sizes, space } from '../../theme/tokens.js';
import { IconButton } from '../buttons/IconButton.js';
import { LinkButton } from '../buttons/LinkButton.js';
import { Touchable } from '../buttons/Touchable.js';
import { Card } from '../layout/Card.js';
import { Row } from '../layout/Row.js';
import { AppText } from '../text/AppText.js';
import { Icon } from '../text/Icon.js';
import { DateDialog } from './dateButtons.js';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

const WEEK_WIDTH = WEEKDAYS.length * sizes.touch;

const weekOf = day =>
  WEEKDAYS.map(weekday => addDays(day, weekday - weekdayOf(day)));

function Day({ day, count, isChosen, isToday, onPress }) {
  return (
    <Touchable
      role="radio"
      label={formatDay(day)}
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.day, isToday && styles.today, isChosen && styles.chosen]}
    >
      <AppText variant="caption" onBrand={isChosen} numberOfLines={1}>
        {formatWeekday(weekdayOf(day))}
      </AppText>
      <AppText variant="strong" onBrand={isChosen}>
        {Number(day.slice(-2))}
      </AppText>
      <AppText variant="chip" tone="accent" onBrand={isChosen}>
        {count || ' '}
      </AppText>
    </Touchable>
  );
}

/** The week around the chosen day. `counts` puts a number under each day. */
export function DayStrip({ value, onChange, counts }) {
  const { t } = useTranslation();
  const today = useToday();
  const calendar = useSheet();
  const isCramped = useWindowDimensions().width < WEEK_WIDTH + 2 * space.xl;
  return (
    <Card gap="none" style={[styles.card, isCramped && styles.widened]}>
      <Row gap="none">
        <Touchable
          label={t('common.week.pick')}
          onPress={calendar.open}
          style={styles.date}
        >
          <Icon icon={Calendar} size={18} />
          <AppText variant="strong">{formatDate(value)}</AppText>
        </Touchable>
        {value !== today && (
          <LinkButton
            label={t('common.today')}
            onPress={() => onChange(today)}
          />
        )}
        <IconButton
          icon={ChevronLeft}
          label={t('common.week.previous')}
          onPress={() => onChange(addDays(value, -7))}
        />
        <IconButton
          icon={ChevronRight}
          label={t('common.week.next')}
          onPress={() => onChange(addDays(value, 7))}
        />
      </Row>
      <Row gap="none" role="radiogroup">
        {weekOf(value).map(day => (
          <Day
            key={day}
            day={day}
            count={counts?.[day]}
            isChosen={day === value}
            isToday={day === today}
            onPress={() => onChange(day)}
          />
        ))}
      </Row>
      <DateDialog {...calendar.props} value={value} onPick={onChange} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xs, paddingTop: 0 },
  // On a small phone the card takes from the margins, to keep each day as wide as a thumb.
  widened: { marginHorizontal: -space.md, paddingHorizontal: 1 },
  date: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: sizes.touch,
    paddingLeft: space.sm,
  },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.chip,
  },
  today: { backgroundColor: colors.field },
  chosen: { backgroundColor: colors.brand },
});
