import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hasNamesake } from '../../db/queries/clients.js';
import { useQuery } from '../../hooks/useQuery.js';
import { Notice } from '../feedback/Notice.js';
import { ChoiceField, TextField } from '../inputs/fields.js';

const TYPES = ['customer', 'supplier', 'both'];

/** Two shops may share a name, but entering one twice splits its balance. */
function NamesakeNotice({ control }) {
  const { t } = useTranslation();
  const [id, name] = useWatch({ control, name: ['id', 'name'] });
  const { data: isTaken } = useQuery(hasNamesake, { id, name });
  return isTaken ? <Notice message={t('clients.namesake')} /> : null;
}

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
      <NamesakeNotice control={control} />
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
