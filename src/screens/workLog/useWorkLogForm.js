import { clockOf, dayOf } from '@dalguji/core/days.js';
import { workLogFields } from '@dalguji/core/team/workLogs.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast, useConfirm } from '../../components/index.js';
import { newId } from '../../db/newId.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { usePerform } from '../../hooks/usePerform.js';
import { useZodForm } from '../../hooks/useZodForm.js';

function startingValues(entry, t) {
  const now = Date.now();
  const names = entry.missedClients?.join(', ');
  const missed = names && t('workLog.couldNotDeliver', { names });
  return {
    id: entry.id ?? newId(),
    date: entry.date ?? dayOf(now),
    startTime: entry.startTime ?? clockOf(now),
    endTime: entry.endTime ?? null,
    text: [entry.text, missed].filter(Boolean).join('\n'),
    deliveryListId: entry.deliveryListId ?? null,
  };
}

export function useWorkLogForm(entry) {
  const { t } = useTranslation();
  const perform = usePerform();
  const confirm = useConfirm();
  const [values] = useState(() => startingValues(entry, t));
  const form = useZodForm(workLogFields, values);
  const leave = useLeaveGuard(form.formState.isDirty);

  const save = form.handleSubmit(async fields => {
    await perform('saveWorkLog', fields);
    showToast(t('common.saved'));
    leave();
  });

  async function remove() {
    const isSure = await confirm({
      title: t('workLog.deleteQuestion'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (isSure) {
      await perform('deleteWorkLog', { id: entry.id });
      showToast(t('common.deleted'));
      leave();
    }
  }

  return { form, save, remove };
}
