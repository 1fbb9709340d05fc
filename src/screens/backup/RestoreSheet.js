import { dayOf } from '@dalguji/core/days.js';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { AppText, Notice, Sheet } from '../../components/index.js';
import { formatDate, formatTime, joinParts } from '../../i18n/format.js';
import { TypedConfirmation } from '../settings/TypedConfirmation.js';

function WhatIsLost({ backup: { createdAt, losses } }) {
  const { t } = useTranslation();
  const { filings, ...counts } = losses;
  const lost = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => t(`backup.restore.${kind}`, { count }));
  const when = `${formatDate(dayOf(createdAt))} ${formatTime(createdAt)}`;
  return (
    <>
      <AppText>{t('backup.restore.effect', { when })}</AppText>
      <Notice
        tone="error"
        icon={TriangleAlert}
        title={t('backup.restore.lost')}
        message={joinParts(...lost)}
      />
      {filings > 0 && (
        <Notice message={t('backup.restore.filings', { count: filings })} />
      )}
      <AppText variant="secondary">{t('backup.restore.undo')}</AppText>
    </>
  );
}

export function RestoreSheet({ backup, onRestore, ...sheet }) {
  const { t } = useTranslation();

  async function restore(confirmation) {
    await onRestore(backup, confirmation);
    sheet.onClose();
  }

  return (
    <Sheet title={t('backup.restore.title')} {...sheet}>
      <WhatIsLost backup={backup} />
      <TypedConfirmation
        label={t('backup.restore.submit')}
        onConfirm={restore}
      />
    </Sheet>
  );
}
