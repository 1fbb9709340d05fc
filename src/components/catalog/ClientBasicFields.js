import { useTranslation } from 'react-i18next';
import { ChoiceField, TextField } from '../inputs/fields.js';

const TYPES = ['customer', 'supplier', 'both'];

/** All that is needed to trade with a client and deliver to it. */
export function ClientBasicFields({ form: { control }, types = TYPES }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('clients.fields.name')}
      />
      <ChoiceField
        control={control}
        name="type"
        label={t('clients.fields.type')}
        options={types.map(value => ({
          value,
          label: t(`common.clientTypes.${value}`),
        }))}
      />
      <TextField
        control={control}
        name="phone"
        label={t('common.phone')}
        inputMode="tel"
      />
      <TextField
        control={control}
        name="address"
        label={t('common.address')}
        hint={t('clients.hints.address')}
      />
    </>
  );
}
