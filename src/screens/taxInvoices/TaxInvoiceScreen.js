import FileX from 'lucide-react-native/icons/file-x';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  EmptyState,
  Screen,
} from '../../components/index.js';
import { taxInvoiceDetail } from '../../db/queries/taxInvoices.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useSharePdf } from '../../hooks/useSharePdf.js';
import { useSheet } from '../../hooks/useSheet.js';
import { HometaxSheet } from './HometaxSheet.js';
import { InvoiceActions } from './InvoiceActions.js';
import { InvoiceParts } from './InvoiceParts.js';
import { InvoiceSummary } from './InvoiceSummary.js';
import { PartiesCard } from './PartiesCard.js';
import { RelatedRecords } from './RelatedRecords.js';

export function TaxInvoiceScreen({ route }) {
  const { t } = useTranslation();
  const {
    data: invoice,
    loading,
    error,
  } = useQuery(taxInvoiceDetail, route.params);
  const sharePdf = useSharePdf();
  const hometax = useSheet();

  if (!invoice) {
    return (
      <Screen title={t('taxInvoices.one')} loading={loading} error={error}>
        <EmptyState
          icon={FileX}
          title={t('taxInvoices.gone.title')}
          message={t('taxInvoices.gone.message')}
        />
      </Screen>
    );
  }

  async function share() {
    const { taxInvoicePdf } = await import('../../printing/pdfs.js');
    const { html, name } = taxInvoicePdf(invoice);
    await sharePdf(html, name, { docId: invoice.docIds[0] });
  }

  const isLive = invoice.state === 'issued';
  const isToFile = isLive && !invoice.filedAt;
  const footer = (
    <ButtonRow>
      <Button
        variant={isToFile ? 'secondary' : 'primary'}
        icon={Share2}
        label={t('printing.sharePdf')}
        onPress={share}
      />
      {isToFile && (
        <Button label={t('taxInvoices.hometax.open')} onPress={hometax.open} />
      )}
    </ButtonRow>
  );

  return (
    <Screen
      title={
        invoice.amendReason ? t('taxInvoices.amending') : t('taxInvoices.one')
      }
      footer={footer}
    >
      <InvoiceSummary invoice={invoice} />
      <PartiesCard parties={invoice.parties} />
      <InvoiceParts lines={invoice.lines} />
      <RelatedRecords invoice={invoice} />
      {isLive && <InvoiceActions invoice={invoice} />}
      <HometaxSheet {...hometax.props} selection={{ ids: [invoice.id] }} />
    </Screen>
  );
}
