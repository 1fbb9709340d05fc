import { formatRegNo } from '@dalguji/core/regNo.js';
import { useTranslation } from 'react-i18next';
import { CatalogFormPage } from '../../components/catalog/CatalogFormPage.js';
import { ClientBasicFields } from '../../components/catalog/ClientBasicFields.js';
import { useClientForm } from '../../components/catalog/useCatalogForm.js';
import { Card, Screen } from '../../components/index.js';
import { clientToEdit } from '../../db/queries/clients.js';
import { useQuery } from '../../hooks/useQuery.js';
import { BusinessFold, CreditFold, DeliveryFold } from './ClientFolds.js';
import { LocationNotice } from './LocationNotice.js';

function ClientForm({ title, client }) {
  const { form, submit } = useClientForm({
    ...client,
    regNo: formatRegNo(client.regNo),
  });

  return (
    <CatalogFormPage
      area="clients"
      title={title}
      record={client}
      isDirty={form.formState.isDirty}
      submit={submit}
    >
      <Card gap="md">
        <ClientBasicFields form={form} />
        {client.id && <LocationNotice client={client} />}
      </Card>
      <DeliveryFold control={form.control} />
      <BusinessFold control={form.control} />
      <CreditFold control={form.control} />
    </CatalogFormPage>
  );
}

export function ClientFormScreen({ route }) {
  const { t } = useTranslation();
  const { clientId, type } = route.params ?? {};
  const { data: client, loading, error } = useQuery(clientToEdit, { clientId });
  const title = clientId ? t('clients.edit') : t('clients.new');
  if (loading || error) {
    return <Screen title={title} loading error={error} />;
  }
  return <ClientForm title={title} client={{ type, ...client }} />;
}
