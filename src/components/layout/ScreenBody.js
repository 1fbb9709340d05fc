import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../hooks/useDevice.js';
import { space } from '../../theme/tokens.js';
import { PullToSync } from '../lists/PullToSync.js';

/**
 * What lies between a screen's header and footer. `clearance` is how far above
 * the keyboard a focused field is kept; `bottomInset` is the home bar's share.
 */
export function ScreenBody({
  scroll,
  padded,
  refreshable,
  clearance,
  bottomInset,
  children,
}) {
  const { KeyboardAwareScrollView } = useDevice().views;
  if (!scroll) {
    return (
      <View
        style={[
          styles.fill,
          padded && [styles.padded, { paddingBottom: bottomInset }],
        ]}
      >
        {children}
      </View>
    );
  }
  return (
    <KeyboardAwareScrollView
      style={styles.fill}
      contentContainerStyle={[
        padded && styles.padded,
        { paddingBottom: bottomInset + space.lg },
      ]}
      bottomOffset={clearance}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshable ? <PullToSync /> : undefined}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  padded: { gap: space.md, paddingTop: space.md, paddingHorizontal: space.lg },
});
