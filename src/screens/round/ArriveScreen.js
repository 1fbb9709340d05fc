import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  hideToast,
  KeyValue,
  Notice,
  Screen,
  showProblem,
  useConfirm,
} from '../../components/index.js';
import { PaymentChoice } from '../../components/lines/PaymentChoice.js';
import { TotalsCard } from '../../components/lines/TotalsCard.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useSheet } from '../../hooks/useSheet.js';
import { formatWon } from '../../i18n/format.js';
import { problemText } from '../../i18n/problemText.js';
import { ListMissing } from '../deliveries/ListMissing.js';
import { DoorLines } from './DoorLines.js';
import { FailSheet } from './FailSheet.js';
import { useArrival } from './useArrival.js';

// Time for the amount field to be laid out, so that the page's end is below it.
const LAYOUT_MS = 100;

function Arrive({ stopId, kept }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const page = useRef(null);
  const failing = useSheet();
  const arrival = useArrival(stopId, kept);
  const { stop, sale, entered, problems, enter } = arrival;

  if (!stop) {
    return <ListMissing title={t('round.arrive')} query={arrival.query} />;
  }

  // Under a long order, the payment is out of sight.
  const showPayment = () =>
    setTimeout(() => page.current?.scrollToEnd(), LAYOUT_MS);

  function chooseMethod(method) {
    enter({ method });
    showPayment();
  }

  // Only the office can correct a payment, and one zero too many is easily typed.
  const confirmOverpayment = () =>
    confirm({
      title: t('round.overpaid.title', { amount: sale.payment.amount }),
      message: t('round.overpaid.message', { amount: -sale.newBalance }),
      confirmLabel: t('round.overpaid.confirm'),
      cancelLabel: t('round.overpaid.change'),
    });

  async function complete() {
    const problem = arrival.check();
    if (problem) {
      showProblem(problem);
      if (!sale.problems.lines) {
        showPayment();
      }
    } else if (!sale.isOverpaid || (await confirmOverpayment())) {
      await arrival.complete();
      hideToast();
      navigation.replace('Delivered', { stopId, justNow: true });
    }
  }

  async function fail(reason) {
    await arrival.fail(reason);
    failing.close();
    navigation.popTo('Round', { listId: stop.listId });
  }

  return (
    <Screen
      title={stop.name}
      scrollRef={page}
      action={{
        icon: MapPin,
        label: t('round.setPin'),
        onPress: () =>
          navigation.navigate('ClientPin', { clientId: stop.clientId }),
      }}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('round.fail.open')}
            onPress={failing.open}
          />
          <Button label={t('round.door.complete')} onPress={complete} />
        </ButtonRow>
      }
    >
      {stop.isTakenOff && (
        <Notice tone="error" message={t('round.door.takenOff')} />
      )}
      {stop.orderNote ? <Notice message={stop.orderNote} /> : null}
      <DoorLines arrival={arrival} />
      <TotalsCard totals={sale.totals} previousBalance={stop.balance}>
        {entered.method ? (
          <KeyValue
            label={t('money.newBalance')}
            value={formatWon(sale.newBalance)}
          />
        ) : null}
      </TotalsCard>
      <PaymentChoice
        method={entered.method}
        onChangeMethod={chooseMethod}
        methodError={problems.method && problemText(problems.method)}
        amount={sale.payment?.amount}
        onChangeAmount={amount => enter({ amount })}
        amountError={problems.amount && problemText(problems.amount)}
        everything={sale.everything}
      />
      {failing.visible && <FailSheet onFail={fail} onClose={failing.close} />}
    </Screen>
  );
}

export function ArriveScreen({ route: { params } }) {
  const { t } = useTranslation();
  const kept = useDraft(`arrive:${params.stopId}`);
  return kept.loading ? (
    <Screen loading title={t('round.arrive')} />
  ) : (
    <Arrive stopId={params.stopId} kept={kept} />
  );
}
