import { MAX_LINES } from '@dalguji/core/fields.js';
import { inBatches } from '@dalguji/core/tax/inBatches.js';
import { useTranslation } from 'react-i18next';
import { showToast, useConfirm } from '../../components/index.js';
import { forgetExports } from '../../db/queries/hometaxExports.js';
import { useDb } from '../../hooks/useDb.js';

/** Returns `markFiled(ids)` for exported invoices, which asks first. */
export function useMarkFiled(onFiled) {
  const { t } = useTranslation();
  const db = useDb();
  const confirm = useConfirm();

  return async invoiceIds => {
    const question = {
      title: t('taxInvoices.hometax.confirmTitle'),
      message: t('taxInvoices.hometax.confirmMessage'),
      confirmLabel: t('taxInvoices.hometax.confirm'),
    };
    if (!(await confirm(question))) {
      return;
    }
    for (const ids of inBatches(invoiceIds, MAX_LINES)) {
      await db.perform('markTaxInvoicesFiled', { ids });
    }
    await forgetExports(db, invoiceIds);
    onFiled?.();
    showToast(t('taxInvoices.hometax.marked', { count: invoiceIds.length }));
  };
}
