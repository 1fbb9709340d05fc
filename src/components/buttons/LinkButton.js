import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePress } from '../../hooks/usePress.js';
import { sizes, space, tones } from '../../theme/tokens.js';
import { AppText } from '../text/AppText.js';
import { Icon } from '../text/Icon.js';
import { requireLabel } from './requireLabel.js';
import { Touchable } from './Touchable.js';

export function LinkButton({
  label,
  icon,
  onPress,
  tone = 'active',
  disabled,
}) {
  requireLabel(label);
  const { press, busy } = usePress(onPress);
  return (
    <Touchable
      label={label}
      onPress={press}
      disabled={disabled}
      style={styles.link}
    >
      {busy && <ActivityIndicator aria-hidden color={tones[tone].ink} />}
      {icon && !busy && <Icon icon={icon} tone={tone} size={18} />}
      <AppText variant="strong" tone={tone}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: sizes.touch,
    maxWidth: '100%',
    minHeight: sizes.touch,
    // The target is taller than its words; this keeps it from spreading a card.
    marginVertical: -space.xs,
  },
});
