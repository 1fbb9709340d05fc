import { filingDeadline } from '@dalguji/core/tax/deadline.js';
import { useTranslation } from 'react-i18next';
import { StatStrip } from '../../components/index.js';
import { useToday } from '../../hooks/useToday.js';
import { formatShortDay, formatWon } from '../../i18n/format.js';

/** The sums of the invoices still to be filed, and the first of their deadlines. */
export function ToFileSummary({ supply, vat, oldest }) {
  const { t } = useTranslation();
  const deadline = filingDeadline(oldest);
  const isLate = useToday() > deadline;
  return (
    <StatStrip
      stats={[
        { label: t('common.supply'), value: formatWon(supply) },
        { label: t('common.vat'), value: formatWon(vat) },
        {
          label: t('taxInvoices.fileBy'),
          value: formatShortDay(deadline),
          tone: isLate ? 'error' : 'warning',
        },
      ]}
    />
  );
}
