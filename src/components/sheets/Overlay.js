import { useLayoutEffect } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Takes the keyboard from the field underneath, before one in the overlay asks for it. */
function ReleaseKeyboard() {
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);
  return null;
}

/**
 * Draws its children over the whole app. iOS drops a modal that opens or closes
 * while another does, as when a scan ends a pick, so there it is a plain layer
 * on the window instead.
 */
export function Overlay({ onBack, children }) {
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        <ReleaseKeyboard />
        {children}
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => onBack()}
    >
      <ReleaseKeyboard />
      {children}
    </Modal>
  );
}
