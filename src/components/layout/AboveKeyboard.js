import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '../../hooks/useDevice.js';

/**
 * Fills the rest of a parent that fills the screen, and shrinks as the keyboard
 * rises. Only the room that its children leave for the home bar is covered.
 */
export function AboveKeyboard({ children }) {
  const { KeyboardAvoidingView } = useDevice().views;
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.fill}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
