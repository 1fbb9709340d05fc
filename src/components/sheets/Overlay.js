import { useEffect, useLayoutEffect } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { raiseTapShields, TapShield } from '../layout/TapShield.js';
import { useIsAside } from './overSheets.js';

/** Takes the keyboard from the field underneath, before one in the overlay asks for it. */
function ReleaseKeyboard() {
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);
  return null;
}

function WindowLayer({ onBack, children }) {
  const isAside = useIsAside();
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!isAside}>
      <View
        collapsable={false}
        aria-hidden={isAside}
        onAccessibilityEscape={onBack}
        style={[styles.layer, isAside && styles.aside]}
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}

function ModalLayer({ onBack, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onBack}
    >
      {children}
    </Modal>
  );
}

// iOS drops a modal that opens or closes while another does, as when a scan ends a pick.
const Layer = Platform.OS === 'ios' ? WindowLayer : ModalLayer;

/** Draws its children over the whole app. */
export function Overlay({ onBack, children }) {
  // The clean-up: closing uncovers other buttons.
  useEffect(() => raiseTapShields, []);

  return (
    <Layer onBack={() => onBack()}>
      <ReleaseKeyboard />
      {children}
      <TapShield />
    </Layer>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
  aside: { opacity: 0, pointerEvents: 'none' },
});
