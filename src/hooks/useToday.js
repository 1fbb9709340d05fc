import { dayOf } from '@dalguji/core/days.js';
import { useCallback, useSyncExternalStore } from 'react';
import { useDevice } from './useDevice.js';

const CHECK_EVERY_MS = 60 * 1000;

const today = () => dayOf(Date.now());

/** Today in Seoul. It moves on at midnight, and when the app wakes on a later day. */
export function useToday() {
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
  return useSyncExternalStore(subscribe, today);
}
