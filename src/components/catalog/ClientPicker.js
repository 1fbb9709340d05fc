import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { clientsByIds, findClients } from '../../db/queries/clients.js';
import { useSheet } from '../../hooks/useSheet.js';
import { joinParts } from '../../i18n/format.js';
import { ListRow } from '../lists/ListRow.js';
import { FormSheet } from '../sheets/FormSheet.js';
import { Sheet } from '../sheets/Sheet.js';
import { ClientBasicFields } from './ClientBasicFields.js';
import { PickerList } from './PickerList.js';
import { useClientForm } from './useCatalogForm.js';
import { useChoices } from './useChoices.js';

const CLIENTS = {
  find: findClients,
  byIds: clientsByIds,
  recentKey: 'recentClients',
};

function NewClientSheet({ name, type, onSaved, onClose }) {
  const { t } = useTranslation();
  const { form, submit } = useClientForm({ name, type });
  return (
    <FormSheet
      title={t('clients.new')}
      isDirty={form.formState.isDirty}
      onSave={submit(onSaved)}
      onClose={onClose}
    >
      <ClientBasicFields form={form} types={type && [type, 'both']} />
    </FormSheet>
  );
}

function ClientChoices({ type, ...picker }) {
  const { search, query, pick, pickById } = useChoices(CLIENTS, picker, {
    filter: type,
  });
  const adding = useSheet();

  return (
    <>
      <PickerList
        area="clients"
        icon={Store}
        search={search}
        query={query}
        renderRow={client => (
          <ListRow
            flat
            title={client.name}
            subtitle={joinParts(client.code, client.address ?? client.phone)}
            onPress={() => pick(client)}
          />
        )}
        onAdd={adding.open}
      />
      {adding.visible && (
        <NewClientSheet
          name={search.text}
          type={type}
          onSaved={pickById}
          onClose={adding.close}
        />
      )}
    </>
  );
}

/** The one way a client is chosen. `type` narrows it to customers or suppliers. */
export function ClientPicker({ visible, ...choices }) {
  const { t } = useTranslation();
  return (
    <Sheet
      visible={visible}
      title={t('clients.pick')}
      onClose={choices.onClose}
      tall
      scroll={false}
    >
      <ClientChoices {...choices} />
    </Sheet>
  );
}
