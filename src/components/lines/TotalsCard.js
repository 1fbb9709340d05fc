import { useTranslation } from 'react-i18next';
import { formatWon } from '../../i18n/format.js';
import { Card, Divider, KeyValue } from '../index.js';

export function TotalsCard({ totals, previousBalance, children }) {
  const { t } = useTranslation();
  return (
    <Card>
      <KeyValue
        label={t('common.supply')}
        value={formatWon(totals.supplyTotal)}
      />
      <KeyValue label={t('common.vat')} value={formatWon(totals.vatTotal)} />
      <KeyValue
        strong
        label={t('common.total')}
        value={formatWon(totals.total)}
      />
      {Number.isInteger(previousBalance) && (
        <>
          <Divider />
          <KeyValue
            label={t('money.previousBalance')}
            value={formatWon(previousBalance)}
          />
        </>
      )}
      {children}
    </Card>
  );
}
