import { RefreshControl, StyleSheet } from 'react-native';
import { usePress } from '../../hooks/usePress.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { colors } from '../../theme/tokens.js';

/** Pulling a list down syncs now. Android's scroll view hands this its content. */
export function PullToSync({ style, ...scrollViewProps }) {
  const { syncNow } = useSyncStatus();
  const { press, busy } = usePress(() => syncNow());
  return (
    <RefreshControl
      {...scrollViewProps}
      refreshing={busy}
      onRefresh={press}
      colors={[colors.accent]}
      tintColor={colors.accent}
      style={[style, styles.inFront]}
    />
  );
}

const styles = StyleSheet.create({
  // iOS draws the spinner behind the content, where Home's navy would hide it.
  inFront: { zIndex: 1 },
});
