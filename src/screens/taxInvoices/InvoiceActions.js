import { useTranslation } from 'react-i18next';
import { Button, showToast, useConfirm } from '../../components/index.js';
import { usePerform } from '../../hooks/usePerform.js';
import { useUser } from '../../hooks/useUser.js';

/** The rarer things done to a live invoice: its filed mark, and cancelling it. */
export function InvoiceActions({ invoice: { id, filedAt, amendsId } }) {
  const { t } = useTranslation();
  const perform = usePerform();
  const confirm = useConfirm();
  const mayCancel = useUser().role === 'owner' && !amendsId;

  async function cancel() {
    const question = {
      title: t('taxInvoices.cancel.title'),
      message: filedAt
        ? t('taxInvoices.cancel.filedMessage')
        : t('taxInvoices.cancel.message'),
      confirmLabel: t('taxInvoices.cancel.confirm'),
      cancelLabel: t('taxInvoices.cancel.keep'),
      danger: true,
    };
    if (await confirm(question)) {
      await perform('cancelTaxInvoice', { id });
      showToast(t('taxInvoices.cancel.done'));
    }
  }

  return (
    <>
      {filedAt ? (
        <Button
          variant="outline"
          label={t('taxInvoices.markUnfiled')}
          onPress={() => perform('markTaxInvoiceUnfiled', { id })}
        />
      ) : (
        <Button
          variant="tonal"
          label={t('taxInvoices.markFiled')}
          onPress={() => perform('markTaxInvoicesFiled', { ids: [id] })}
        />
      )}
      {mayCancel && (
        <Button
          variant="outline"
          label={t('taxInvoices.cancel.button')}
          onPress={cancel}
        />
      )}
    </>
  );
}
