import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  KeyValue,
  ProgressBar,
  Stack,
} from '../../components/index.js';
import { formatWon } from '../../i18n/format.js';

function Side({ label, sums, tone, largest }) {
  const { t } = useTranslation();
  return (
    <Card>
      <KeyValue strong label={label} value={formatWon(sums.vat)} />
      <ProgressBar label={label} tone={tone} value={sums.vat} total={largest} />
      <KeyValue
        label={t('reports.vat.taxable')}
        value={formatWon(sums.taxable)}
      />
      <KeyValue
        label={t('reports.vat.exempt')}
        value={formatWon(sums.exempt)}
      />
    </Card>
  );
}

export function VatReport({ vat: { onSales, onPurchases, due } }) {
  const { t } = useTranslation();
  const largest = Math.max(onSales.vat, onPurchases.vat);
  return (
    <>
      <Card>
        <Stack gap="xxs">
          <AppText variant="secondary">
            {due < 0 ? t('reports.vat.refund') : t('reports.vat.due')}
          </AppText>
          <AppText variant="display">{formatWon(Math.abs(due))}</AppText>
        </Stack>
        <AppText variant="secondary">{t('reports.vat.hint')}</AppText>
      </Card>
      <Side
        label={t('reports.vat.onSales')}
        sums={onSales}
        tone="accent"
        largest={largest}
      />
      <Side
        label={t('reports.vat.onPurchases')}
        sums={onPurchases}
        tone="active"
        largest={largest}
      />
    </>
  );
}
