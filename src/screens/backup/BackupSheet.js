import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../components/index.js';
import { formatDayTime } from '../../i18n/format.js';

/** What can be done with one backup. `actions` has share, restore and remove. */
export function BackupSheet({ backup, actions, ...sheet }) {
  const { t } = useTranslation();
  const options = [
    {
      value: 'share',
      icon: Share2,
      label: t('backup.share'),
      hint: t('backup.shareHint'),
    },
    {
      value: 'restore',
      icon: ArchiveRestore,
      label: t('backup.restoreThis'),
      hint: t('backup.restoreHint'),
    },
    backup?.kind === 'manual' && {
      value: 'remove',
      icon: Trash2,
      label: t('common.delete'),
      tone: 'error',
    },
  ];
  return (
    <OptionSheet
      title={backup && formatDayTime(backup.createdAt)}
      options={options.filter(Boolean)}
      onPick={action => actions[action](backup)}
      {...sheet}
    />
  );
}
