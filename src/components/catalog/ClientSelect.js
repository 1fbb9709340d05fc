import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { clientById } from '../../db/queries/clients.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useSheet } from '../../hooks/useSheet.js';
import { asField } from '../inputs/asField.js';
import { PickerButton } from '../inputs/PickerButton.js';
import { ClientPicker } from './ClientPicker.js';

/** An input whose value is a client's id. */
export function ClientSelect({ value, onChange, type, clearable, ...button }) {
  const { t } = useTranslation();
  const picker = useSheet();
  const { data: client } = useQuery(clientById, { clientId: value });
  return (
    <>
      <PickerButton
        label={t('common.client')}
        icon={Store}
        text={client?.name}
        placeholder={t('clients.pick')}
        onPress={picker.open}
        onClear={clearable && (() => onChange(null))}
        {...button}
      />
      <ClientPicker
        {...picker.props}
        type={type}
        onPick={({ id }) => onChange(id)}
      />
    </>
  );
}

export const ClientField = asField(ClientSelect);
