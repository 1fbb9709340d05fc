import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { radius, shadows, space, tones } from '../../theme/tokens.js';
import { Row } from '../layout/Row.js';
import { AppText } from '../text/AppText.js';
import { Icon } from '../text/Icon.js';
import { showLatestToast } from './toast.js';

function ToastCard({ message, icon, tone }) {
  if (!message) {
    return null;
  }
  return (
    <Row
      role="status"
      style={[styles.toast, { backgroundColor: tones[tone].tint }]}
    >
      <Icon icon={icon} tone={tone} />
      <AppText variant="strong" tone={tone} grow>
        {message}
      </AppText>
    </Row>
  );
}

const config = {
  success: ({ text1 }) => (
    <ToastCard message={text1} icon={CircleCheck} tone="done" />
  ),
  error: ({ text1 }) => (
    <ToastCard message={text1} icon={CircleAlert} tone="error" />
  ),
};

/** Where toasts appear: over the brand row, so they cover nothing one needs. */
export function Toasts() {
  const { top } = useSafeAreaInsets();
  // The clean-up: a closing sheet hands its toast on.
  useEffect(() => showLatestToast, []);
  return <Toast config={config} topOffset={top + space.xxs} />;
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: space.md,
    padding: space.md,
    borderRadius: radius.card,
    boxShadow: shadows.raised,
  },
});
