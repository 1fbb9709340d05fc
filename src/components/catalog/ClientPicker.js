import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { clientsByIds, findClients } from '../../db/queries/clients.js';
import { useDb } from '../../hooks/useDb.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { useSearch } from '../../hooks/useSearch.js';
import { useSheet } from '../../hooks/useSheet.js';
import { joinParts } from '../../i18n/format.js';
import { ListRow } from '../lists/ListRow.js';
import { FormSheet } from '../sheets/FormSheet.js';
import { Sheet } from '../sheets/Sheet.js';
import { ClientBasicFields } from './ClientBasicFields.js';
import { PickerList } from './PickerList.js';
import { useClientForm } from './useCatalogForm.js';
import { useRecent } from './useRecent.js';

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

function ClientChoices({
  type,
  suggestedIds = [],
  initialText,
  onPick,
  onClose,
}) {
  const db = useDb();
  const search = useSearch(initialText);
  const recent = useRecent('recentClients');
  const adding = useSheet();
  const query = usePagedQuery(findClients, {
    terms: search.terms,
    filter: type,
    firstIds: [...suggestedIds, ...recent.ids],
  });

  function pick(client) {
    recent.remember(client.id);
    onClose();
    return onPick(client);
  }

  async function pickById({ id }) {
    const [client] = await clientsByIds(db, { ids: [id] });
    await pick(client);
  }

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
