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
import { marginText, marginTone } from './wording.js';

const FORMATS = { day: formatShortDay, month: formatMonth };

/** A period's sales, split into cost and margin, and drawn over time. */
export function Overview({ report }) {
  const { t } = useTranslation();
  const { unit, points } = salesSeries(report.days, report.period);
  const split = [
    {
      label: t('reports.cost'),
      value: report.cost,
      text: formatWon(report.cost),
      tone: 'brand',
    },
    {
      label: t('reports.margin'),
      value: report.margin,
      text: marginText(report),
      tone: marginTone(report),
    },
  ];
  return (
    <>
      <Card>
        <Stack gap="xxs">
          <AppText variant="secondary">{t('reports.salesHint')}</AppText>
          <AppText variant="display">{formatWon(report.sales)}</AppText>
        </Stack>
        <ProgressBar label={t('reports.margin')} segments={split} />
        <Legend segments={split} />
      </Card>
      {report.days.length > 0 && points.length > 1 && (
        <Card title={t(`reports.chart.${unit}`)}>
          <BarChart
            label={t(`reports.chart.${unit}`)}
            bars={points.map(({ key, sales }) => ({
              label: FORMATS[unit](key),
              value: sales,
            }))}
            formatValue={formatWon}
          />
        </Card>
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
