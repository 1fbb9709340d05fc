import {
  businessFields,
  receiptTextFields,
} from '@dalguji/core/team/business.js';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/index.js';
import { useBusiness } from '../../hooks/useBusiness.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { usePerform } from '../../hooks/usePerform.js';
import { useZodForm } from '../../hooks/useZodForm.js';

const schema = receiptTextFields.extend({
  bankAccount: businessFields.shape.bankAccount,
});

/** The form for the receipt's own words, and the business as it would be with them. */
export function useReceiptText() {
  const { t } = useTranslation();
  const business = useBusiness();
  const perform = usePerform();
  const form = useZodForm(schema, {
    receiptHeader: business.receiptHeader ?? '',
    receiptFooter: business.receiptFooter ?? '',
    bankAccount: business.bankAccount ?? '',
  });
  const { isDirty, dirtyFields } = form.formState;
  const typed = form.watch();
  useLeaveGuard(isDirty);

  async function save({ bankAccount, ...texts }) {
    await perform('setReceiptText', texts);
    if (dirtyFields.bankAccount) {
      await perform('saveBusiness', { ...business, bankAccount });
    }
    form.reset(form.getValues());
    showToast(t('common.saved'));
  }

  return {
    control: form.control,
    isDirty,
    business: isDirty ? { ...business, ...typed } : business,
    save: form.handleSubmit(save),
  };
}
