import { formatNumber } from '@dalguji/core/amounts.js';
import { useTranslation } from 'react-i18next';
import { Notice, StatStrip } from '../../components/index.js';
import { formatWon } from '../../i18n/format.js';

/** What month end will issue, and a way to the clients that it has to leave out. */
export function MonthEndSummary({ plan, onlyWithoutRegNo, onFilter }) {
  const { t } = useTranslation();
  const stats = [
    {
      label: t('taxInvoices.monthEnd.clients'),
      value: formatNumber(plan.clientCount),
    },
    {
      label: t('taxInvoices.monthEnd.sales'),
      value: formatNumber(plan.saleCount),
    },
    { label: t('common.total'), value: formatWon(plan.total) },
  ];
  return (
    <>
      <StatStrip stats={stats} />
      {plan.withoutRegNo > 0 && (
        <Notice
          message={t('taxInvoices.monthEnd.withoutRegNo', {
            count: plan.withoutRegNo,
          })}
          action={{
            label: onlyWithoutRegNo
              ? t('taxInvoices.monthEnd.showAll')
              : t('taxInvoices.monthEnd.showThose'),
            onPress: () => onFilter(!onlyWithoutRegNo),
          }}
        />
      )}
    </>
  );
}
