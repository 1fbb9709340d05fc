import { hasLeft } from '@dalguji/core/team/employees.js';
import UserX from 'lucide-react-native/icons/user-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  LinkButton,
  Notice,
  Sheet,
  showToast,
  useConfirm,
} from '../../components/index.js';
import { countStopsLeft } from '../../db/queries/team.js';
import { useDb } from '../../hooks/useDb.js';
import { usePerform } from '../../hooks/usePerform.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { useUser } from '../../hooks/useUser.js';
import { EmployeeRow } from './EmployeeRow.js';
import { RoleChoice } from './RoleChoice.js';

function ActiveEmployee({ employee: { id, displayName, role }, change }) {
  const { t } = useTranslation();
  const db = useDb();
  const confirm = useConfirm();
  const isMe = useUser().id === id;
  const [chosen, setChosen] = useState(role);

  async function deactivate() {
    const count = await countStopsLeft(db, { userId: id });
    const effect = t('employees.deactivateEffect');
    const isSure = await confirm({
      title: t('employees.deactivateQuestion', { name: displayName }),
      message:
        count > 0
          ? `${t('employees.stopsLeft', { count })}\n\n${effect}`
          : effect,
      confirmLabel: t('employees.deactivate'),
      danger: true,
    });
    if (isSure) {
      await change('setActive', { id, active: false });
    }
  }

  return (
    <>
      <RoleChoice value={chosen} onChange={setChosen} />
      <Button
        label={t('employees.changeRole')}
        disabled={chosen === role}
        onPress={() => change('setRole', { id, role: chosen })}
      />
      {!isMe && (
        <LinkButton
          icon={UserX}
          tone="error"
          label={t('employees.deactivate')}
          onPress={deactivate}
        />
      )}
    </>
  );
}

function FormerEmployee({ employee, change, onInvite }) {
  const { t } = useTranslation();
  const { id, role, displayName } = employee;
  return hasLeft(employee) ? (
    <Button
      label={t('employees.invite.again')}
      onPress={() => onInvite({ userId: id, role, note: displayName })}
    />
  ) : (
    <Button
      label={t('employees.reactivate')}
      onPress={() => change('setActive', { id, active: true })}
    />
  );
}

export function EmployeeSheet({ employee, onInvite, ...sheet }) {
  const { t } = useTranslation();
  const perform = usePerform();
  const isOffline = useSyncStatus().state === 'offline';
  const Actions = employee?.active ? ActiveEmployee : FormerEmployee;

  async function change(op, payload) {
    await perform(op, payload);
    sheet.onClose();
    showToast(t('common.saved'));
  }

  return (
    <Sheet title={t('employees.one')} {...sheet}>
      <EmployeeRow employee={employee} flat />
      {isOffline && (
        <Notice icon={WifiOff} message={t('employees.takesEffectLater')} />
      )}
      <Actions employee={employee} change={change} onInvite={onInvite} />
    </Sheet>
  );
}
