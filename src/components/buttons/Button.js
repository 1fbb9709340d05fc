import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePress } from '../../hooks/usePress.js';
import { colors, radius, sizes, space, tones } from '../../theme/tokens.js';
import { Row } from '../layout/Row.js';
import { AppText } from '../text/AppText.js';
import { Icon } from '../text/Icon.js';
import { Gradient } from './Gradient.js';
import { requireLabel } from './requireLabel.js';
import { Touchable } from './Touchable.js';

const VARIANTS = {
  primary: {
    isDark: true,
    gradient: [colors.brandLight, colors.brand, colors.brandDark],
  },
  secondary: { gradient: [colors.card, colors.cardShade] },
  danger: { isDark: true },
  tonal: {},
  outline: {},
};

/** While an async `onPress` runs, the button shows progress and ignores taps. */
export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  large,
  disabled,
  busy,
}) {
  requireLabel(label);
  const own = usePress(onPress);
  const isBusy = Boolean(busy) || own.busy;
  const { isDark, gradient } = VARIANTS[variant];

  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={busy ? undefined : own.press}
      style={[styles.button, styles[variant], large && styles.large]}
    >
      {gradient && <Gradient stops={gradient} />}
      <Row justify="center" style={[styles.content, isBusy && styles.faded]}>
        {icon && <Icon icon={icon} size={18} tone="brand" onBrand={isDark} />}
        <AppText
          variant={large ? 'heading' : 'strong'}
          tone="brand"
          onBrand={isDark}
          align="center"
        >
          {label}
        </AppText>
      </Row>
      {isBusy && (
        <ActivityIndicator
          aria-hidden
          color={isDark ? colors.onBrand : colors.brand}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

const inCard = {
  minHeight: sizes.touch,
  borderRadius: radius.card,
  borderWidth: 1,
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  content: { paddingHorizontal: space.md, paddingVertical: space.xxs },
  faded: { opacity: 0.15 },
  large: { minHeight: sizes.largeButton },
  primary: { backgroundColor: colors.brand },
  secondary: { borderWidth: 1, borderColor: colors.brand },
  danger: { backgroundColor: tones.error.ink },
  tonal: {
    ...inCard,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  outline: {
    ...inCard,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
});
