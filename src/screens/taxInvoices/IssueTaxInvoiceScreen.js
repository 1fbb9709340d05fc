import FileCheck from 'lucide-react-native/icons/file-check';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Notice,
  Screen,
  showToast,
  StatStrip,
} from '../../components/index.js';
import { newId } from '../../db/newId.js';
import { saleToInvoice } from '../../db/queries/taxInvoices.js';
import { usePerform } from '../../hooks/usePerform.js';
import { useQuery } from '../../hooks/useQuery.js';
import { formatDate, formatWon } from '../../i18n/format.js';
import { BuyerDetailsForm } from './BuyerDetailsForm.js';
import { InvoiceParts } from './InvoiceParts.js';
import { PartiesCard } from './PartiesCard.js';

export function IssueTaxInvoiceScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { data: sale, loading, error } = useQuery(saleToInvoice, route.params);
  const perform = usePerform();
  const title = t('taxInvoices.issue.title');

  if (sale?.status !== 'posted') {
    return (
      <Screen title={title} loading={loading} error={error}>
        <Notice message={t('taxInvoices.problems.notPosted')} />
      </Screen>
    );
  }

  async function issue() {
    const { id } = await perform('issueTaxInvoice', {
      id: newId(),
      docId: sale.id,
    });
    navigation.replace('TaxInvoice', { invoiceId: id });
    showToast(t('taxInvoices.issue.done'));
  }

  const { client } = sale.parties;
  if (!client.regNo) {
    return (
      <Screen title={title}>
        <Notice
          title={t('taxInvoices.issue.needsRegNo')}
          message={t('taxInvoices.problems.noRegNo', { name: client.name })}
        />
        <Card title={client.name}>
          <BuyerDetailsForm client={client} />
        </Card>
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      footerNote={t('taxInvoices.issue.note', { date: formatDate(sale.date) })}
      footer={
        <Button
          icon={FileCheck}
          label={t('taxInvoices.issue.button')}
          onPress={issue}
        />
      }
    >
      <StatStrip
        stats={[
          { label: t('common.supply'), value: formatWon(sale.supplyTotal) },
          { label: t('common.vat'), value: formatWon(sale.vatTotal) },
          {
            label: t('common.total'),
            value: formatWon(sale.total),
            tone: 'active',
          },
        ]}
      />
      {sale.returnCount > 0 && (
        <Notice tone="active" message={t('taxInvoices.issue.withReturns')} />
      )}
      <PartiesCard parties={sale.parties} />
      <InvoiceParts lines={sale.lines} />
    </Screen>
  );
}
