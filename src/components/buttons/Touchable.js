import { Pressable, StyleSheet } from 'react-native';
import { usePress } from '../../hooks/usePress.js';

/**
 * Anything that can be tapped. It shows the press, runs a slow handler once and
 * shows what it throws. With no `label` it is named by the text inside it.
 */
export function Touchable({
  label,
  role = 'button',
  onPress,
  disabled,
  style,
  ...pressableProps
}) {
  const { press } = usePress(onPress);
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={Boolean(disabled)}
      onPress={() => {
        press();
      }}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
