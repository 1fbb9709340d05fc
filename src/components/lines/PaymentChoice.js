import { METHODS } from '@dalguji/core/books/payments.js';
import { useTranslation } from 'react-i18next';
import { AmountInput, Card, Choice, LinkButton, Row } from '../index.js';

/**
 * How a document is paid on the spot, and how much. The method is cash,
 * transfer, card, credit or null. With `everything`, what the client owes in
 * all, one tap enters that amount.
 */
export function PaymentChoice({
  method,
  onChangeMethod,
  methodError,
  creditLabel,
  amount,
  onChangeAmount,
  amountLabel,
  amountError,
  everything,
}) {
  const { t } = useTranslation();
  const options = [
    ...METHODS.map(value => ({ value, label: t(`common.methods.${value}`) })),
    { value: 'credit', label: creditLabel ?? t('common.methods.credit') },
  ];
  return (
    <>
      <Choice
        hideLabel
        label={t('money.method')}
        options={options}
        value={method}
        onChange={onChangeMethod}
        error={methodError}
      />
      {METHODS.includes(method) && (
        <Card gap="none">
          <AmountInput
            label={amountLabel ?? t('money.receivable.paid')}
            value={amount}
            onChange={onChangeAmount}
            error={amountError}
          />
          {everything > 0 && everything !== amount && (
            <Row justify="flex-end">
              <LinkButton
                label={t('money.everything', { amount: everything })}
                onPress={() => onChangeAmount(everything)}
              />
            </Row>
          )}
        </Card>
      )}
    </>
  );
}
