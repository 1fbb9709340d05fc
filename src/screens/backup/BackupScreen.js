import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Undo2 from 'lucide-react-native/icons/undo-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  MenuCard,
  PagedList,
  Screen,
} from '../../components/index.js';
import { useSheet } from '../../hooks/useSheet.js';
import { formatDayTime, joinParts } from '../../i18n/format.js';
import { problemText } from '../../i18n/problemText.js';
import { BackupSheet } from './BackupSheet.js';
import { BackupStatus } from './BackupStatus.js';
import { formatSize } from './formatSize.js';
import { RestoreSheet } from './RestoreSheet.js';
import { useBackupFiles } from './useBackupFiles.js';
import { useBackups } from './useBackups.js';

const KIND_LOOKS = {
  manual: { icon: DatabaseBackup, tone: 'accent' },
  daily: { icon: CalendarClock, tone: 'brand' },
  beforeRestore: { icon: Undo2, tone: 'active' },
};

export function BackupScreen() {
  const { t } = useTranslation();
  const { list, comparing, lossesOf, make, restore, remove } = useBackups();
  const { transfer, shareFile, pickFile } = useBackupFiles();
  const backupSheet = useSheet();
  const restoreSheet = useSheet();

  async function askToRestore(backup) {
    restoreSheet.open({ ...backup, losses: await lossesOf(backup) });
  }

  async function restoreFromFile() {
    const backup = await pickFile();
    if (backup) {
      await askToRestore(backup);
    }
  }

  const empty = {
    icon: DatabaseBackup,
    title: t('backup.empty.title'),
    message: t('backup.automatic'),
  };
  const unreachable = {
    icon: WifiOff,
    tone: 'brand',
    title: t('backup.unreachable'),
    message: problemText(list.error),
    action: { label: t('common.retry'), onPress: list.reload },
  };
  return (
    <Screen
      title={t('backup.title')}
      scroll={false}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('backup.fromFile')}
            onPress={restoreFromFile}
          />
          <Button label={t('backup.make')} onPress={make} />
        </ButtonRow>
      }
    >
      <BackupStatus
        latest={list.rows[0]}
        transfer={transfer}
        comparing={comparing}
      />
      <PagedList
        query={{ rows: list.rows, loading: list.loading }}
        empty={list.error ? unreachable : empty}
        renderRow={backup => (
          <MenuCard
            {...KIND_LOOKS[backup.kind]}
            title={formatDayTime(backup.createdAt)}
            subtitle={joinParts(
              t(`backup.kinds.${backup.kind}`),
              formatSize(backup.sizeBytes),
            )}
            onPress={() => backupSheet.open(backup)}
          />
        )}
      />
      <BackupSheet
        {...backupSheet.props}
        backup={backupSheet.subject}
        actions={{ share: shareFile, restore: askToRestore, remove }}
      />
      <RestoreSheet
        {...restoreSheet.props}
        backup={restoreSheet.subject}
        onRestore={restore}
      />
    </Screen>
  );
}
