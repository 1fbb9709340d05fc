import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardOpen } from './useKeyboardOpen.js';

/** The room to leave for the home bar, which the keyboard covers when it is up. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  return useKeyboardOpen() ? 0 : bottom;
}
