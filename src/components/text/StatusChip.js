import { StyleSheet, View } from 'react-native';
import { radius, space, tones } from '../../theme/tokens.js';
import { AppText } from './AppText.js';

export function StatusChip({ label, tone = 'neutral' }) {
  return (
    <View style={styles.hug}>
      <View style={[styles.chip, { backgroundColor: tones[tone].tint }]}>
        <AppText variant="chip" tone={tone}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the chip as wide as its words in a column as well as in a row.
  hug: { flexDirection: 'row', maxWidth: '100%' },
  chip: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.chip,
  },
});
