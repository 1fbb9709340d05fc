import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../../theme/tokens.js';
import { Touchable } from '../buttons/Touchable.js';
import { AppText } from '../text/AppText.js';
import { Card } from './Card.js';

function Stat({ label, value, tone, onPress }) {
  const content = (
    <>
      <AppText variant="secondary" align="center">
        {label}
      </AppText>
      <AppText variant="strong" tone={tone} align="center">
        {value}
      </AppText>
    </>
  );
  return onPress ? (
    <Touchable
      label={`${label} ${value}`}
      onPress={onPress}
      style={styles.stat}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={`${label} ${value}`} style={styles.stat}>
      {content}
    </View>
  );
}

/** Figures side by side. One that does not fit moves to a new line whole. */
export function StatStrip({ stats }) {
  return (
    <Card style={styles.card}>
      <View style={styles.clip}>
        <View style={styles.strip}>
          {stats.map(stat => (
            <Stat key={stat.label} {...stat} />
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0 },
  // Each figure has a line on its left; the first of each row is pulled out of sight.
  clip: { overflow: 'hidden' },
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.sm,
    marginLeft: -1,
  },
  stat: {
    flexGrow: 1,
    minWidth: '22%',
    minHeight: sizes.touch,
    justifyContent: 'center',
    gap: space.xxs,
    paddingHorizontal: space.xs,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
});
