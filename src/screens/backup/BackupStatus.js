import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Card, Loading, Notice, ProgressBar } from '../../components/index.js';
import { formatAgo } from '../../i18n/format.js';

export function BackupStatus({ latest, transfer, comparing }) {
  const { t } = useTranslation();

  if (comparing) {
    return <Loading label={t('backup.comparing')} />;
  }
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
  return latest ? (
    <Notice
      tone="done"
      icon={ShieldCheck}
      title={t('backup.last', { when: formatAgo(latest.createdAt) })}
      message={t('backup.automatic')}
    />
  ) : null;
}
