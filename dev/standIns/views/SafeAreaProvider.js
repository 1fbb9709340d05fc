import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

// The status bar and the gesture bar of a common Android phone.
const INSETS = { top: 28, bottom: 16, left: 0, right: 0 };

export function SafeAreaProvider({ children }) {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
