import { METHODS } from '@dalguji/core/books/payments.js';
import { useTranslation } from 'react-i18next';
import {
  AmountField,
  Button,
  Card,
  Checkbox,
  ChoiceField,
  Divider,
  KeyValue,
  LinkButton,
  Row,
  Screen,
} from '../../components/index.js';
import { formatWon } from '../../i18n/format.js';
import { AccountSelect } from './AccountSelect.js';
import { DateAndNote } from './DateAndNote.js';
import { SettlementPreview } from './SettlementPreview.js';
import { usePaymentForm } from './usePaymentForm.js';

export function PaymentFormScreen({ route }) {
  const { t } = useTranslation();
  const { direction, listId } = route.params;
  const {
    form,
    values,
    entries,
    amount,
    previousBalance,
    newBalance,
    everything,
    mayRefund,
    isRefund,
    set,
    save,
  } = usePaymentForm(route.params);
  const { control } = form;
  const methods = METHODS.map(value => ({
    value,
    label: t(`common.methods.${value}`),
  }));

  return (
    <Screen
      title={t(`money.${direction}.record`)}
      footer={<Button label={t('money.form.save')} onPress={save} />}
    >
      <AccountSelect
        clientId={values.clientId}
        direction={direction}
        disabled={Boolean(listId)}
        error={form.formState.errors.clientId && t('common.problems.required')}
        onChange={id => set('clientId', id)}
      />
      <Card>
        {mayRefund && (
          <Checkbox
            label={t(`money.${direction}.refund`)}
            value={isRefund}
            onChange={value => set('isRefund', value)}
          />
        )}
        <AmountField
          control={control}
          name="amount"
          label={
            isRefund ? t('money.form.refunded') : t(`money.${direction}.paid`)
          }
        />
        {everything > 0 && (
          <Row justify="flex-end">
            <LinkButton
              label={t('money.everything', { amount: everything })}
              onPress={() => set('amount', everything)}
            />
          </Row>
        )}
        <ChoiceField
          control={control}
          name="method"
          hideLabel
          label={t('money.method')}
          options={methods}
        />
        <Divider />
        <KeyValue
          label={t('money.previousBalance')}
          value={formatWon(previousBalance)}
        />
        <KeyValue
          strong
          label={t('money.newBalance')}
          value={formatWon(newBalance)}
        />
      </Card>
      <DateAndNote form={form} />
      {values.clientId && !isRefund ? (
        <SettlementPreview entries={entries} amount={amount} />
      ) : null}
    </Screen>
  );
}
