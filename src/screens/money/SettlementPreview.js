import { previewPayment } from '@dalguji/core/books/ledger/settle.js';
import { useTranslation } from 'react-i18next';
import { AppText, Card, Notice } from '../../components/index.js';
import { BillRow } from './BillRow.js';

const MOST_SHOWN = 30;

/** What a payment would do to a client's open bills, before it is saved. */
export function SettlementPreview({ entries, amount }) {
  const { t } = useTranslation();
  const { bills, advance } = previewPayment(entries, amount);
  const hidden = bills.length - MOST_SHOWN;
  return (
    <>
      {advance > 0 && (
        <Notice message={t('money.form.advance', { amount: advance })} />
      )}
      <Card divided gap="xs" title={t('money.form.settles')}>
        {bills.length === 0 && (
          <AppText tone="neutral">{t('money.form.nothingOwed')}</AppText>
        )}
        {bills.slice(0, MOST_SHOWN).map(bill => (
          <BillRow key={bill.id} bill={bill} />
        ))}
        {hidden > 0 && (
          <AppText variant="secondary" align="center">
            {t('money.form.moreBills', { count: hidden })}
          </AppText>
        )}
      </Card>
    </>
  );
}
