import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../../components/index.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDay, formatWon, joinParts } from '../../i18n/format.js';
import { invoiceChip } from './invoiceChip.js';

function InvoicesCard({ title, invoices }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  return (
    <Card title={title} divided>
      {invoices.map(invoice => (
        <ListRow
          flat
          key={invoice.id}
          title={
            invoice.amendReason
              ? t(`taxInvoices.reasons.${invoice.amendReason}`)
              : formatDay(invoice.date)
          }
          subtitle={invoice.number ?? t('taxInvoices.numberPending')}
          chip={invoiceChip(invoice, today)}
          value={formatWon(invoice.supplyTotal + invoice.vatTotal)}
          onPress={() =>
            navigation.push('TaxInvoice', { invoiceId: invoice.id })
          }
        />
      ))}
    </Card>
  );
}

function DocumentsCard({ documents }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card title={t('taxInvoices.covers')} divided>
      {documents.map(({ id, kind, status, date, number, total }) => (
        <ListRow
          flat
          key={id}
          title={joinParts(t(`taxInvoices.kinds.${kind}`), formatDay(date))}
          subtitle={number}
          chip={
            status === 'voided'
              ? { label: t('taxInvoices.voided'), tone: 'neutral' }
              : null
          }
          value={formatWon(total)}
          onPress={() => navigation.push('Document', { docId: id })}
        />
      ))}
    </Card>
  );
}

/** The invoice that this one amends, its own amendments, and the sales it covers. */
export function RelatedRecords({
  invoice: { amended, amendments, documents },
}) {
  const { t } = useTranslation();
  return (
    <>
      {amended && (
        <InvoicesCard title={t('taxInvoices.amends')} invoices={[amended]} />
      )}
      {amendments.length > 0 && (
        <InvoicesCard
          title={t('taxInvoices.amendments')}
          invoices={amendments}
        />
      )}
      {documents.length > 0 && <DocumentsCard documents={documents} />}
    </>
  );
}
