import { dayOf } from '@dalguji/core/days.js';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { AppText, Notice, Sheet } from '../../components/index.js';
import { enteredSince } from '../../db/queries/team.js';
import { useQuery } from '../../hooks/useQuery.js';
import { formatDate, formatTime, joinParts } from '../../i18n/format.js';
import { TypedConfirmation } from '../settings/TypedConfirmation.js';

function WhatIsLost({ time }) {
  const { t } = useTranslation();
  const { filings, ...counts } = useQuery(enteredSince, { time }).data ?? {};
  const losses = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => t(`backup.restore.${kind}`, { count }));
  const when = `${formatDate(dayOf(time))} ${formatTime(time)}`;
  return (
    <>
      <AppText>{t('backup.restore.effect', { when })}</AppText>
      <Notice
        tone="error"
        icon={TriangleAlert}
        title={t('backup.restore.lost')}
        message={joinParts(...losses)}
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
      <WhatIsLost time={backup?.createdAt} />
      <TypedConfirmation
        label={t('backup.restore.submit')}
        onConfirm={restore}
      />
    </Sheet>
  );
}
