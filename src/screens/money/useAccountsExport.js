import { AGES } from '@dalguji/core/books/ledger/aging.js';
import { paymentKindOf } from '@dalguji/core/books/payments.js';
import { useTranslation } from 'react-i18next';
import { accountList, paymentList } from '../../db/queries/accounts.js';
import { useExcelExport } from '../../hooks/useExcelExport.js';
import { entryName } from './wording.js';

/** Exports the tab that is in view: balances by age, or payments. */
export function useAccountsExport({ direction, ...args }) {
  const { t } = useTranslation();
  const exportList = useExcelExport();

  const balances = {
    name: t(`money.${direction}.title`),
    query: accountList,
    columns: [
      [t('common.client'), row => row.name],
      [t('common.phone'), row => row.phone],
      [t('money.balance'), row => row.balance],
      ...AGES.map(({ name }) => [t(`money.ages.${name}`), row => row[name]]),
      [t('money.overdue'), row => row.overdue],
    ],
  };
  const payments = {
    name: t(`money.${direction}.history`),
    query: paymentList,
    columns: [
      [t('common.date'), row => row.date],
      [t('common.client'), row => row.clientName],
      [t('documents.kind'), row => entryName(paymentKindOf(row), direction)],
      [t('money.method'), row => t(`common.methods.${row.method}`)],
      [t('common.amount'), row => row.amount],
      [t('common.note'), row => row.note],
    ],
  };

  const list = args.tab === 'payments' ? payments : balances;
  return () => exportList({ ...list, args: { direction, ...args } });
}
