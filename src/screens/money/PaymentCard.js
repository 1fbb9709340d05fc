import { paymentKindOf } from '@dalguji/core/books/payments.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/index.js';
import { formatDay, formatWon, joinParts } from '../../i18n/format.js';
import { entryName } from './wording.js';

export function PaymentCard({ payment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, amount, reversed } = payment;
  const label = reversed
    ? t('money.payment.reversed')
    : amount < 0 && entryName(paymentKindOf(payment));
  return (
    <ListRow
      title={payment.clientName}
      chip={label && { label, tone: 'error' }}
      subtitle={joinParts(
        formatDay(payment.date),
        t(`common.methods.${payment.method}`),
      )}
      value={formatWon(amount)}
      valueTone={label ? 'neutral' : 'done'}
      onPress={() => navigation.navigate('Payment', { paymentId: id })}
    />
  );
}
