import { inviteFields } from '@dalguji/core/team/signIn.js';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, TextField } from '../../components/index.js';
import { useZodForm } from '../../hooks/useZodForm.js';
import { RoleField } from './RoleChoice.js';

function InviteForm({ onInvite }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useZodForm(inviteFields, {
    role: 'driver',
    note: '',
  });
  return (
    <>
      <RoleField control={control} name="role" />
      <TextField
        control={control}
        name="note"
        label={t('employees.invite.note')}
      />
      <Button
        label={t('employees.invite.create')}
        onPress={handleSubmit(onInvite)}
      />
    </>
  );
}

export function InviteFormSheet({ onInvite, ...sheet }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('employees.invite.open')} {...sheet}>
      <InviteForm onInvite={onInvite} />
    </Sheet>
  );
}
