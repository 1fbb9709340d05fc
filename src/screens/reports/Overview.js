import { salesSeries } from '@dalguji/core/books/reports.js';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  BarChart,
  Card,
  KeyValue,
  Legend,
  ProgressBar,
  Stack,
} from '../../components/index.js';
import { formatMonth, formatShortDay, formatWon } from '../../i18n/format.js';
import { splitOf } from './wording.js';

const FORMATS = { day: formatShortDay, month: formatMonth };

/** A period's sales, split into cost and margin. It is also the key to the bars below it. */
export function SalesSplit({ figures }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Stack gap="xxs">
        <AppText variant="secondary">{t('reports.salesHint')}</AppText>
        <AppText variant="display">{formatWon(figures.sales)}</AppText>
      </Stack>
      <ProgressBar label={t('reports.sales')} segments={splitOf(figures)} />
      <Legend segments={splitOf(figures)} />
    </Card>
  );
}

function SalesChart({ days, period }) {
  const { t } = useTranslation();
  const { unit, points } = salesSeries(days, period);
  const title = t(`reports.chart.${unit}`);
  const bars = points.map(({ key, sales }) => ({
    label: FORMATS[unit](key),
    value: sales,
  }));
  return (
    <Card title={title}>
      <BarChart label={title} bars={bars} formatValue={formatWon} />
    </Card>
  );
}

export function Overview({ report }) {
  const { t } = useTranslation();
  const { days, period } = report;
  const hasSales = days.length > 0;
  return (
    <>
      {hasSales && <SalesSplit figures={report} />}
      {hasSales && period.from < period.to && (
        <SalesChart days={days} period={period} />
      )}
      <Card>
        <KeyValue
          label={t('reports.purchases')}
          value={formatWon(report.purchases)}
        />
        <KeyValue
          label={t('reports.writeOffs')}
          value={formatWon(report.writeOffs)}
        />
        <KeyValue
          label={t('reports.stockValue')}
          value={formatWon(report.stockValue)}
        />
      </Card>
    </>
  );
}
