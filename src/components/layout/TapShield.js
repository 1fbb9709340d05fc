// Main buttons all sit in the same place, so the second half of a double tap on Save
// would press the button of whichever screen or sheet shows next.
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 300;

const shields = new Set();

/** To be called when a screen or sheet gives way to another. */
export const raiseTapShields = () => shields.forEach(raise => raise());

/** Takes the taps on its parent for a moment, when it appears and when it is raised. */
export function TapShield() {
  const [isUp, setUp] = useState(true);

  useEffect(() => {
    let timer;
    function raise() {
      setUp(true);
      clearTimeout(timer);
      timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    }
    raise();
    shields.add(raise);
    return () => {
      shields.delete(raise);
      clearTimeout(timer);
    };
  }, []);

  return isUp ? (
    <View
      testID="tap-shield"
      onStartShouldSetResponder={() => true}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}
