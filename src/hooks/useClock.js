import { useCallback, useSyncExternalStore } from 'react';
import { useDevice } from './useDevice.js';

const CHECK_EVERY_MS = 60 * 1000;

/** What `read` says of the time, asked again each minute and when the app wakes. */
export function useClock(read) {
  const { appState } = useDevice();
  const subscribe = useCallback(
    check => {
      const timer = setInterval(check, CHECK_EVERY_MS);
      const stopListening = appState.subscribe(check);
      return () => {
        clearInterval(timer);
        stopListening();
      };
    },
    [appState],
  );
  return useSyncExternalStore(subscribe, read);
}
