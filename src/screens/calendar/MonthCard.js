import { WEEKDAYS, weeksOf } from '@dalguji/core/calendar/weeks.js';
import { addMonths, monthOf, monthRange } from '@dalguji/core/days.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  AppText,
  Card,
  Divider,
  LinkButton,
  MonthStepper,
  Row,
} from '../../components/index.js';
import { TabPages } from '../../components/lists/TabPages.js';
import { EVENT_TYPES } from '../../db/queries/calendar.js';
import { useToday } from '../../hooks/useToday.js';
import { sizes, space } from '../../theme/tokens.js';
import { EventDot, MonthGrid, WeekdayNames } from './MonthGrid.js';

// Books are kept for five years, and orders are taken up to a year ahead.
const MONTHS_BACK = 60;
const MONTHS_AHEAD = 12;

const monthsAround = today =>
  Array.from({ length: MONTHS_BACK + 1 + MONTHS_AHEAD }, (_, index) =>
    addMonths(monthOf(today), index - MONTHS_BACK),
  );

/** The chosen day's month, which can be swiped to its neighbours. */
export function MonthCard({ clientId, value, onChange }) {
  const { t } = useTranslation();
  const today = useToday();
  const { fontScale, width } = useWindowDimensions();
  const isCramped = width < WEEKDAYS.length * sizes.touch + 2 * space.xl;
  const months = monthsAround(today);
  const month = monthOf(value);
  const height = weeksOf(month).length * sizes.touch * Math.max(1, fontScale);

  function turnTo(next) {
    if (months.includes(next)) {
      onChange(next === monthOf(today) ? today : monthRange(next).from);
    }
  }

  return (
    <Card gap="xs" style={[styles.card, isCramped && styles.widened]}>
      <MonthStepper value={month} onChange={turnTo} />
      <WeekdayNames />
      <View style={[styles.pages, { height }]}>
        <TabPages
          tabs={months.map(page => ({ value: page }))}
          value={month}
          onChange={turnTo}
          renderPage={page => (
            <MonthGrid
              month={page}
              clientId={clientId}
              value={value}
              onChange={onChange}
            />
          )}
        />
      </View>
      <Divider />
      <Row gap="md" justify="center" wrap style={styles.legend}>
        {EVENT_TYPES.map(type => (
          <Row key={type} gap="xs">
            <EventDot type={type} />
            <AppText variant="caption">{t(`calendar.types.${type}`)}</AppText>
          </Row>
        ))}
        {value !== today && (
          <LinkButton
            label={t('common.today')}
            onPress={() => onChange(today)}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xs },
  // On a small phone the card takes from the margins, to keep each day as wide as a thumb.
  widened: { marginHorizontal: -space.md, paddingHorizontal: 1 },
  pages: { overflow: 'hidden' },
  legend: { minHeight: sizes.touch - space.sm, alignContent: 'center' },
});
