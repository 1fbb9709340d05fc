import { StyleSheet, Switch, View } from 'react-native';
import { colors, sizes, space } from '../../theme/tokens.js';
import { Touchable } from '../buttons/Touchable.js';
import { Stack } from '../layout/Stack.js';
import { AppText } from '../text/AppText.js';

const TRACK = { false: colors.outline, true: colors.brand };

/** The whole row is the control, since a switch alone is too small for a thumb. */
export function SwitchRow({ label, hint, value, onChange }) {
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={Boolean(value)}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Stack gap="none" grow>
        <AppText variant="strong">{label}</AppText>
        {hint ? <AppText variant="secondary">{hint}</AppText> : null}
      </Stack>
      <View aria-hidden style={styles.untouchable}>
        <Switch
          value={Boolean(value)}
          trackColor={TRACK}
          thumbColor={colors.card}
          activeThumbColor={colors.card}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.touch,
  },
  untouchable: { pointerEvents: 'none' },
});
