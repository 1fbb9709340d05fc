import { dayOf } from '@dalguji/core/days.js';
import { filingDeadline } from '@dalguji/core/tax/deadline.js';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  Divider,
  KeyValue,
  Notice,
  Row,
  StatusChip,
} from '../../components/index.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDate, formatWon } from '../../i18n/format.js';
import { invoiceChip } from './invoiceChip.js';

const dateOfTime = time => time && formatDate(dayOf(time));

/** An invoice's total and dates, and whether it has still to go through Hometax. */
export function InvoiceSummary({ invoice }) {
  const { t } = useTranslation();
  const chip = invoiceChip(invoice, useToday());
  const { date, supplyDate, amendReason, state, filedAt } = invoice;
  return (
    <>
      <Card>
        <Row spread>
          <AppText variant="secondary">
            {invoice.number ?? t('taxInvoices.numberPending')}
          </AppText>
          <StatusChip {...chip} />
        </Row>
        <AppText variant="display">
          {formatWon(invoice.supplyTotal + invoice.vatTotal)}
        </AppText>
        <Divider />
        <KeyValue
          label={t('taxInvoices.amendReason')}
          value={amendReason && t(`taxInvoices.reasons.${amendReason}`)}
        />
        <KeyValue label={t('taxInvoices.date')} value={formatDate(date)} />
        <KeyValue
          label={t('taxInvoices.supplyDate')}
          value={supplyDate === date ? null : formatDate(supplyDate)}
        />
        <KeyValue
          label={t('taxInvoices.filedOn')}
          value={dateOfTime(filedAt)}
        />
        <KeyValue
          label={t('taxInvoices.cancelledOn')}
          value={dateOfTime(invoice.cancelledAt)}
        />
      </Card>
      {state === 'issued' && !filedAt && (
        <Notice
          tone={chip.tone}
          title={t('taxInvoices.notFiled.title', {
            date: filingDeadline(date),
          })}
          message={t('taxInvoices.notFiled.message')}
        />
      )}
    </>
  );
}
