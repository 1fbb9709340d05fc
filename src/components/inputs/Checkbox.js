import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../../theme/tokens.js';
import { Touchable } from '../buttons/Touchable.js';
import { AppText } from '../text/AppText.js';
import { Icon } from '../text/Icon.js';

/** The box alone, for a row that is itself the thing to tap. */
export function CheckMark({ checked }) {
  return (
    <View style={[styles.box, checked && styles.checked]}>
      {checked ? <Icon icon={Check} onBrand size={18} /> : null}
    </View>
  );
}

export function Checkbox({ label, hideLabel, value, onChange }) {
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={Boolean(value)}
      onPress={() => onChange(!value)}
      style={[styles.target, hideLabel && styles.alone]}
    >
      <CheckMark checked={Boolean(value)} />
      {!hideLabel && <AppText>{label}</AppText>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minWidth: sizes.touch,
    minHeight: sizes.touch,
  },
  alone: { justifyContent: 'center' },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.slate,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.brand, backgroundColor: colors.brand },
});
