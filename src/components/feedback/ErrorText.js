import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Row } from '../layout/Row.js';
import { AppText } from '../text/AppText.js';
import { Icon } from '../text/Icon.js';

export function ErrorText({ message }) {
  if (!message) {
    return null;
  }
  return (
    <Row gap="xs" align="flex-start">
      <Icon icon={CircleAlert} tone="error" size={18} />
      <AppText role="alert" aria-live="polite" variant="label" tone="error">
        {message}
      </AppText>
    </Row>
  );
}
