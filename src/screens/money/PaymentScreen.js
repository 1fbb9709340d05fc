import { paymentKindOf } from '@dalguji/core/books/payments.js';
import { OFFICE } from '@dalguji/core/roles.js';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  Divider,
  KeyValue,
  LinkButton,
  Notice,
  Screen,
  Stack,
  SuccessTick,
  useConfirm,
} from '../../components/index.js';
import { paymentDetail } from '../../db/queries/payments.js';
import { usePaper } from '../../hooks/usePaper.js';
import { usePerform } from '../../hooks/usePerform.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useUser } from '../../hooks/useUser.js';
import { formatDate, formatWon } from '../../i18n/format.js';
import { BillRow } from './BillRow.js';
import { entryName } from './wording.js';
import { PaperButtons } from './PaperButtons.js';

function PaymentFacts({ payment, client, author, advance }) {
  const { t } = useTranslation();
  const { amount, previousBalance, direction } = payment;
  return (
    <Card>
      <Stack gap="xxs">
        <AppText variant="strong">{client?.name}</AppText>
        <AppText variant="display">{formatWon(amount)}</AppText>
      </Stack>
      <KeyValue label={t('common.date')} value={formatDate(payment.date)} />
      <KeyValue
        label={t('money.method')}
        value={t(`common.methods.${payment.method}`)}
      />
      <KeyValue
        label={t('documents.detail.enteredBy')}
        value={author?.displayName}
      />
      <KeyValue label={t('common.note')} value={payment.note} />
      <Divider />
      <KeyValue
        label={t('money.previousBalance')}
        value={formatWon(previousBalance)}
      />
      <KeyValue
        label={t('money.newBalance')}
        value={formatWon(previousBalance - amount)}
      />
      {advance > 0 && (
        <KeyValue
          tone="active"
          label={t(`money.${direction}.advance`)}
          value={formatWon(advance)}
        />
      )}
    </Card>
  );
}

/** Where the words for saving and reversing a payment are. */
const wordsFor = ({ amount, direction }) =>
  `money.${amount < 0 ? 'refund' : direction}`;

function ReverseCard({ payment }) {
  const { t } = useTranslation();
  const { id, amount } = payment;
  const words = wordsFor(payment);
  const perform = usePerform();
  const confirm = useConfirm();

  async function reverse() {
    const isSure = await confirm({
      title: t(`${words}.reverseTitle`, { amount: Math.abs(amount) }),
      message: t([`${words}.reverseMessage`, 'money.payment.reverseMessage']),
      confirmLabel: t(`${words}.reverseConfirm`),
      cancelLabel: t('documents.actions.keep'),
      danger: true,
    });
    if (isSure) {
      await perform('reversePayment', { id });
    }
  }

  return (
    <Card>
      <LinkButton
        icon={Undo2}
        tone="error"
        label={t(`${words}.reverse`)}
        onPress={reverse}
      />
    </Card>
  );
}

export function PaymentScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { paymentId, saved } = route.params;
  const isOffice = OFFICE.includes(useUser().role);
  const paper = usePaper({ kind: 'payment', id: paymentId });
  const { data, error } = useQuery(paymentDetail, { paymentId });
  if (!data) {
    return (
      <Screen title={t('documents.kinds.payment')} loading error={error} />
    );
  }

  const { payment, bills, reversal } = data;
  const { clientId, direction } = payment;
  const enterAgain = {
    label: t('money.payment.enterAgain'),
    onPress: () =>
      navigation.replace('PaymentForm', {
        clientId,
        direction,
        mistake: payment,
      }),
  };
  const opening = ({ docId }) =>
    isOffice && docId
      ? () => navigation.push('Document', { docId })
      : undefined;

  return (
    <Screen
      title={entryName(paymentKindOf(payment), direction)}
      footer={<PaperButtons paper={paper} />}
    >
      {saved && !reversal && (
        <SuccessTick
          title={t(`${wordsFor(payment)}.saved`)}
          message={t('money.payment.savedHint')}
        />
      )}
      {reversal && (
        <Notice
          tone="error"
          icon={Undo2}
          message={t('money.payment.reversedOn', { date: reversal.date })}
          action={isOffice && payment.amount > 0 && enterAgain}
        />
      )}
      <PaymentFacts {...data} />
      {bills.length > 0 && (
        <Card divided gap="xs" title={t('money.payment.settled')}>
          {bills.map(bill => (
            <BillRow key={bill.id} bill={bill} onPress={opening(bill)} />
          ))}
        </Card>
      )}
      {isOffice && !reversal && !payment.reversesId && (
        <ReverseCard payment={payment} />
      )}
    </Screen>
  );
}
