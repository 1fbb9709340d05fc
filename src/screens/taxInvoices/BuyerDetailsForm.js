import * as field from '@dalguji/core/fields.js';
import { formatRegNo } from '@dalguji/core/regNo.js';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Stack, TextField } from '../../components/index.js';
import { usePerform } from '../../hooks/usePerform.js';
import { useZodForm } from '../../hooks/useZodForm.js';

const schema = z.object({
  regNo: field.regNo,
  representative: field.optional(field.text(50)),
});

/** Asks for what an invoice needs of its buyer, and keeps it on the client. */
export function BuyerDetailsForm({ client, onSaved }) {
  const { t } = useTranslation();
  const perform = usePerform();
  const { control, handleSubmit } = useZodForm(schema, {
    regNo: formatRegNo(client.regNo),
    representative: client.representative ?? '',
  });

  async function save(details) {
    await perform('saveClients', { clients: [{ ...client, ...details }] });
    onSaved?.();
  }

  return (
    <Stack gap="md">
      <TextField
        control={control}
        name="regNo"
        label={t('taxInvoices.buyerDetails.regNo')}
        placeholder="000-00-00000"
        inputMode="numeric"
      />
      <TextField
        control={control}
        name="representative"
        label={t('taxInvoices.buyerDetails.representative')}
        hint={t('taxInvoices.buyerDetails.representativeHint')}
      />
      <Button
        label={t('taxInvoices.buyerDetails.save')}
        onPress={handleSubmit(save)}
      />
    </Stack>
  );
}
