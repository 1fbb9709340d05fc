import ShieldCheck from 'lucide-react-native/icons/shield-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Card, Notice, ProgressBar } from '../../components/index.js';
import { formatAgo } from '../../i18n/format.js';
import { problemText } from '../../i18n/problemText.js';

export function BackupStatus({ list, transfer }) {
  const { t } = useTranslation();
  const [latest] = list.rows;

  if (transfer) {
    const label = t(`backup.${transfer.direction}`);
    return (
      <Card title={label}>
        <ProgressBar
          label={label}
          tone="active"
          value={transfer.fraction}
          total={1}
        />
      </Card>
    );
  }
  if (list.error) {
    return (
      <Notice
        tone="neutral"
        icon={WifiOff}
        title={t('backup.unreachable')}
        message={problemText(list.error)}
        action={{ label: t('common.retry'), onPress: list.reload }}
      />
    );
  }
  return latest ? (
    <Notice
      tone="done"
      icon={ShieldCheck}
      title={t('backup.last', { when: formatAgo(latest.createdAt) })}
      message={t('backup.automatic')}
    />
  ) : null;
}
