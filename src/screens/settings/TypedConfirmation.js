import { confirmationFields } from '@dalguji/core/team/business.js';
import { useTranslation } from 'react-i18next';
import { Button, TextField } from '../../components/index.js';
import { useBusiness } from '../../hooks/useBusiness.js';
import { useZodForm } from '../../hooks/useZodForm.js';

/** A red button that works only once the business's name has been typed. */
export function TypedConfirmation({ label, onConfirm }) {
  const { t } = useTranslation();
  const business = useBusiness();
  const form = useZodForm(confirmationFields(business), { confirmation: '' });
  const submit = form.handleSubmit(({ confirmation }) =>
    onConfirm(confirmation),
  );
  return (
    <>
      <TextField
        control={form.control}
        name="confirmation"
        label={t('settings.typeName', { name: business.name })}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button variant="danger" label={label} onPress={submit} />
    </>
  );
}
