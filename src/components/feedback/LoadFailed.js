import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { problemText } from '../../i18n/problemText.js';
import { EmptyState } from './EmptyState.js';

export function LoadFailed({ error }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CircleAlert}
      tone="error"
      title={t('common.list.failed')}
      message={problemText(error)}
    />
  );
}
