import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Row, Stack } from '../../components/index.js';
import { formatDayTime, joinParts } from '../../i18n/format.js';
import { colors, radius, space, tones } from '../../theme/tokens.js';

const TONES = {
  assigned: 'active',
  delivered: 'done',
  failed: 'error',
  cancelled: 'error',
};

// What these are called when a revised sheet, named in their detail, did them.
const BY_SHEET = { edited: 'revised', cancelled: 'superseded' };

function Step({ event: { kind, detail, at, userName }, isLast }) {
  const { t } = useTranslation();
  const name = (detail && BY_SHEET[kind]) || kind;
  const backgroundColor = tones[TONES[kind] ?? 'brand'].fill;
  return (
    <Row gap="md" align="stretch">
      <View style={styles.rail}>
        <View style={[styles.dot, { backgroundColor }]} />
        {!isLast && <View style={styles.line} />}
      </View>
      <Stack gap="none" grow style={!isLast && styles.spaced}>
        <AppText>{t(`orders.history.${name}`, { detail })}</AppText>
        <AppText variant="secondary">
          {joinParts(formatDayTime(at), userName)}
        </AppText>
      </Stack>
    </Row>
  );
}

export function OrderHistory({ history }) {
  const { t } = useTranslation();
  return (
    <Card title={t('orders.history.title')}>
      <View>
        {history.map((event, index) => (
          <Step
            key={event.id}
            event={event}
            isLast={index === history.length - 1}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rail: { alignItems: 'center', top: 6 },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  spaced: { paddingBottom: space.md },
});
