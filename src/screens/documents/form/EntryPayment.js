import { PaymentChoice } from '../../../components/lines/PaymentChoice.js';
import { DateAndNote } from '../../money/DateAndNote.js';
import { amountPaid } from './formRules.js';

/** The foot of a form: what is paid on the spot and, folded away, the date and a note. */
export function EntryPayment({ entry, total, ...choice }) {
  const { form, values, errors, set } = entry;
  return (
    <>
      <PaymentChoice
        method={values.method}
        onChangeMethod={method => set({ method })}
        amount={amountPaid(values, total)}
        onChangeAmount={amount => set({ amount, amountTyped: true })}
        amountError={errors.amount}
        {...choice}
      />
      <DateAndNote form={form} />
    </>
  );
}
