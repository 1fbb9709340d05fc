import { sumOf } from '@dalguji/core/amounts.js';
import { StyleSheet, View } from 'react-native';
import { colors, radius, tones } from '../../theme/tokens.js';

/** `value` out of `total`, or several `segments` side by side. */
export function ProgressBar({
  value,
  tone = 'done',
  segments = [{ value, tone }],
  total,
  label,
}) {
  const parts = segments.filter(segment => segment.value > 0);
  const filled = sumOf(parts, 'value');
  const whole = Math.max(total ?? 0, filled);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={whole > 0 ? Math.round((100 * filled) / whole) : 0}
      style={styles.track}
    >
      {parts.map((part, index) => (
        <View
          key={index}
          style={{
            width: `${(100 * part.value) / whole}%`,
            backgroundColor: tones[part.tone].fill,
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.field,
  },
});
