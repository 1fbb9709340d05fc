import { Problem } from '@dalguji/core/Problem.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  deleteBackup,
  fetchLosses,
  listBackups,
  makeBackup,
  restoreBackup,
} from '../../api/backups.js';
import { showToast, useConfirm } from '../../components/index.js';
import { useApi } from '../../hooks/useApi.js';
import { useServerList } from '../../hooks/useServerList.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';

export function useBackups() {
  const { t } = useTranslation();
  const api = useApi();
  const confirm = useConfirm();
  const list = useServerList(listBackups);
  const { syncNow } = useSyncStatus();
  const [comparing, setComparing] = useState(false);

  // The server makes each backup, so it must first have all that this phone holds.
  async function catchUp() {
    if (!(await syncNow())) {
      throw new Problem('common.offline');
    }
  }

  async function make() {
    await catchUp();
    await makeBackup(api);
    await list.reload();
    showToast(t('backup.made'));
  }

  async function lossesOf(backup) {
    setComparing(true);
    try {
      await catchUp();
      return await fetchLosses(api, backup);
    } finally {
      setComparing(false);
    }
  }

  async function restore(backup, confirmation) {
    await catchUp();
    await restoreBackup(api, backup, confirmation).catch(problem => {
      const wasCutOff =
        problem.code === 'common.offline' || problem.status === 504;
      throw wasCutOff ? new Problem('backup.noReply') : problem;
    });
    showToast(t('backup.restore.done'));
    await syncNow();
  }

  async function remove(backup) {
    const isSure = await confirm({
      title: t('backup.deleteQuestion'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (isSure) {
      await deleteBackup(api, backup);
      await list.reload();
    }
  }

  return { list, comparing, lossesOf, make, restore, remove };
}
