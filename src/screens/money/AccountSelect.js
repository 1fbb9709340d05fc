import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ClientPicker, PickerButton } from '../../components/index.js';
import { clientById } from '../../db/queries/clients.js';
import { useQuery } from '../../hooks/useQuery.js';

const SIDES = {
  receivable: { type: 'customer', kind: 'sale' },
  payable: { type: 'supplier', kind: 'purchase' },
};

/** The customer or supplier of a form. With none yet it opens by itself, which saves a tap. */
export function AccountSelect({ clientId, direction, onChange, ...button }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(!clientId);
  const client = useQuery(clientById, { clientId }).data;
  const { type, kind } = SIDES[direction];
  return (
    <>
      <PickerButton
        hideLabel
        icon={Store}
        label={t(`documents.${kind}.client`)}
        placeholder={t(`documents.${kind}.chooseClient`)}
        text={client?.name}
        onPress={() => setOpen(true)}
        {...button}
      />
      <ClientPicker
        visible={isOpen}
        type={type}
        onPick={({ id }) => onChange(id)}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
