import { formatRegNo } from '@dalguji/core/regNo.js';
import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import { ArchiveAndDelete } from '../../components/catalog/ArchiveAndDelete.js';
import { ClientBasicFields } from '../../components/catalog/ClientBasicFields.js';
import { useClientForm } from '../../components/catalog/useCatalogForm.js';
import {
  Button,
  Card,
  Notice,
  Screen,
  showToast,
} from '../../components/index.js';
import { clientToEdit } from '../../db/queries/clients.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { useQuery } from '../../hooks/useQuery.js';
import { closePagesOf } from '../../navigation/closePagesOf.js';
import { BusinessFold, CreditFold, DeliveryFold } from './ClientFolds.js';
import { LocationNotice } from './LocationNotice.js';

function ClientForm({ title, client, navigation }) {
  const { t } = useTranslation();
  const { form, submit } = useClientForm({
    ...client,
    regNo: formatRegNo(client.regNo),
  });
  const leave = useLeaveGuard(form.formState.isDirty);

  // The sync that follows a save looks the address up, so saving needs no server.
  const save = submit(() => {
    showToast(t('common.saved'));
    leave();
  });

  return (
    <Screen
      title={title}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      {client.archived && (
        <Notice
          tone="neutral"
          icon={Archive}
          message={t('clients.archivedNotice')}
        />
      )}
      <Card gap="md">
        <ClientBasicFields form={form} />
        {client.id && <LocationNotice client={client} />}
      </Card>
      <DeliveryFold control={form.control} />
      <BusinessFold control={form.control} />
      <CreditFold control={form.control} />
      {client.id && (
        <ArchiveAndDelete
          area="clients"
          record={client}
          onDeleted={() =>
            leave(() => navigation.dispatch(closePagesOf(client.id)))
          }
        />
      )}
    </Screen>
  );
}

export function ClientFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { clientId, type } = route.params ?? {};
  const { data: client, loading, error } = useQuery(clientToEdit, { clientId });
  const title = clientId ? t('clients.edit') : t('clients.new');
  if (loading || error) {
    return <Screen title={title} loading error={error} />;
  }
  return (
    <ClientForm
      title={title}
      client={{ type, ...client }}
      navigation={navigation}
    />
  );
}
