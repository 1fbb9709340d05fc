import { StyleSheet, Switch } from 'react-native';
import { usePress } from '../../hooks/usePress.js';
import { colors, sizes } from '../../theme/tokens.js';
import { Row } from '../layout/Row.js';
import { Stack } from '../layout/Stack.js';
import { AppText } from '../text/AppText.js';

const TRACK = { false: colors.outline, true: colors.brand };

export function SwitchRow({ label, hint, value, onChange, disabled }) {
  const { press: change } = usePress(onChange);
  return (
    <Row gap="md" style={styles.row}>
      <Stack gap="none" grow>
        <AppText variant="strong">{label}</AppText>
        {hint ? <AppText variant="secondary">{hint}</AppText> : null}
      </Stack>
      <Switch
        aria-label={label}
        value={Boolean(value)}
        disabled={disabled}
        onValueChange={change}
        trackColor={TRACK}
        thumbColor={colors.card}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touch },
});
