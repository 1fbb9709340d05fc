import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useDevice } from '../../hooks/useDevice.js';
import { usePermission } from '../../hooks/usePermission.js';

/** The phone's position while the screen is in front, once the user has allowed it. */
export function usePosition() {
  const { location, permissions, appState } = useDevice();
  const askForLocation = usePermission('location');
  const [isAllowed, setAllowed] = useState(false);
  const [position, setPosition] = useState(null);

  // The user may come back from the phone's settings with a new answer.
  useEffect(() => {
    const check = async () =>
      setAllowed((await permissions.check('location')) === 'granted');
    check();
    return appState.subscribe(check);
  }, [appState, permissions]);

  useFocusEffect(
    useCallback(
      () => (isAllowed ? location.watch(setPosition) : undefined),
      [isAllowed, location],
    ),
  );

  return {
    position,
    askForPosition: async () => setAllowed(await askForLocation()),
  };
}
