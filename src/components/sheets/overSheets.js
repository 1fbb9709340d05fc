// On iOS react-native-screens keeps its overlay in front of everything else on the
// window, so the system's share sheet would open underneath the sheet that asked for it.
import { useEffect, useState } from 'react';

const openLayers = new Set();

/** Runs `present`, which shows a screen of the system's, with the app's sheets out of its way. */
export async function overSheets(present) {
  const layers = [...openLayers];
  layers.forEach(setAside => setAside(true));
  try {
    return await present();
  } finally {
    layers.forEach(setAside => setAside(false));
  }
}

/** Whether the calling layer must keep out of the way for now. */
export function useIsAside() {
  const [isAside, setAside] = useState(false);
  useEffect(() => {
    openLayers.add(setAside);
    return () => {
      openLayers.delete(setAside);
    };
  }, []);
  return isAside;
}
