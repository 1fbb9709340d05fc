import { isRemoved } from '@dalguji/core/deliveries/stops.js';
import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  hideToast,
  Notice,
  Screen,
  showProblem,
} from '../../components/index.js';
import { PaymentChoice } from '../../components/lines/PaymentChoice.js';
import { TotalsCard } from '../../components/lines/TotalsCard.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useSheet } from '../../hooks/useSheet.js';
import { problemText } from '../../i18n/problemText.js';
import { ListMissing } from '../deliveries/ListMissing.js';
import { DoorLines } from './DoorLines.js';
import { FailSheet } from './FailSheet.js';
import { useArrival } from './useArrival.js';

function Arrive({ stopId, kept }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const failing = useSheet();
  const arrival = useArrival(stopId, kept);
  const { stop, sale, entered, problems, enter } = arrival;

  if (!stop) {
    return <ListMissing title={t('round.arrive')} query={arrival.query} />;
  }

  async function complete() {
    if (await arrival.complete()) {
      hideToast();
      navigation.replace('Delivered', { stopId, justNow: true });
    } else {
      // Under a long order, the field at fault is out of sight.
      showProblem(Object.values(sale.problems).find(Boolean));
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
      {isRemoved(stop) && (
        <Notice tone="error" message={t('round.door.takenOff')} />
      )}
      <DoorLines arrival={arrival} />
      <TotalsCard totals={sale.totals} previousBalance={stop.balance} />
      <PaymentChoice
        method={entered.method}
        onChangeMethod={method => enter({ method })}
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
