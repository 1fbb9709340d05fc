import { balanceOf } from '@dalguji/core/books/ledger/settle.js';
import { paymentFields } from '@dalguji/core/books/payments.js';
import { OFFICE } from '@dalguji/core/roles.js';
import { useNavigation } from '@react-navigation/native';
import { newId } from '../../db/newId.js';
import { unsettledEntries } from '../../db/queries/payments.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { usePerform } from '../../hooks/usePerform.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useToday } from '../../hooks/useToday.js';
import { useUser } from '../../hooks/useUser.js';
import { useZodForm } from '../../hooks/useZodForm.js';
import { pastDay } from './pastDay.js';

const rules = paymentFields
  .pick({
    clientId: true,
    amount: true,
    method: true,
    note: true,
    isRefund: true,
  })
  .extend({ date: pastDay });

/** With a `mistake`, the form enters that reversed payment again. */
export function usePaymentForm({
  direction,
  listId,
  clientId = null,
  mistake,
}) {
  const navigation = useNavigation();
  const perform = usePerform();
  const today = useToday();
  // The office is mostly paid by transfer. At the door nothing is assumed.
  const usualMethod = listId ? null : 'transfer';
  const note = mistake?.note ?? '';
  const form = useZodForm(rules, {
    clientId,
    amount: null,
    method: mistake?.method ?? usualMethod,
    date: mistake?.date ?? today,
    note,
    isRefund: false,
  });
  const values = form.watch();
  const leave = useLeaveGuard(values.amount !== null || values.note !== note);
  const entries =
    useQuery(unsettledEntries, { clientId: values.clientId, direction }).data ??
    [];
  const previousBalance = balanceOf(entries);
  const amount = Math.max(0, values.amount ?? 0);
  const mayRefund = OFFICE.includes(useUser().role) && previousBalance < 0;
  const isRefund = mayRefund && values.isRefund;

  async function save(fields) {
    if (isRefund && fields.amount > -previousBalance) {
      form.setError('amount', { message: 'money.overAdvance' });
      return;
    }
    const id = newId();
    await perform('recordPayment', {
      ...fields,
      id,
      direction,
      listId,
      previousBalance,
      isRefund,
      correctsId: mistake?.id,
    });
    leave(() => navigation.replace('Payment', { paymentId: id, saved: true }));
  }

  return {
    form,
    values,
    entries,
    amount,
    previousBalance,
    mayRefund,
    isRefund,
    everything: isRefund ? -previousBalance : previousBalance,
    newBalance: previousBalance + (isRefund ? amount : -amount),
    set: (name, value) => form.setValue(name, value, { shouldValidate: true }),
    save: form.handleSubmit(save),
  };
}
