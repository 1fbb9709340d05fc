import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  ButtonRow,
  Card,
  Divider,
  KeyValue,
  Notice,
  Screen,
  StatStrip,
  SuccessTick,
  useConfirm,
} from '../../components/index.js';
import { roundSummary } from '../../db/queries/round.js';
import { usePaper } from '../../hooks/usePaper.js';
import { usePerform } from '../../hooks/usePerform.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useUser } from '../../hooks/useUser.js';
import { formatDayTime, formatWon } from '../../i18n/format.js';
import { ListMissing } from '../deliveries/ListMissing.js';
import { Goods } from './Goods.js';

function Takings({ summary: { received, onCredit, offOldDebt, salesTotal } }) {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText variant="secondary">{t('round.close.cash')}</AppText>
      <AppText variant="display">{formatWon(received.cash)}</AppText>
      <Divider />
      <KeyValue
        label={t('common.methods.transfer')}
        value={formatWon(received.transfer)}
      />
      <KeyValue
        label={t('common.methods.card')}
        value={formatWon(received.card)}
      />
      <KeyValue
        label={t('common.methods.credit')}
        value={formatWon(onCredit)}
      />
      {offOldDebt > 0 && (
        <KeyValue
          label={t('round.close.offOldDebt')}
          value={formatWon(-offOldDebt)}
        />
      )}
      <Divider />
      <KeyValue
        strong
        label={t('round.close.sales')}
        value={formatWon(salesTotal)}
      />
    </Card>
  );
}

function ComingBack({ goods }) {
  const { t } = useTranslation();
  return (
    <Card title={t('round.close.comingBack')}>
      {goods.length === 0 && (
        <AppText variant="secondary">{t('round.close.emptyVan')}</AppText>
      )}
      <Goods lines={goods} />
    </Card>
  );
}

export function CloseRoundScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { listId } = route.params;
  const user = useUser();
  const confirm = useConfirm();
  const perform = usePerform();
  const paper = usePaper({ kind: 'roundSummary', id: listId });
  const query = useQuery(roundSummary, { listId });

  if (!query.data) {
    return <ListMissing title={t('round.close.title')} query={query} />;
  }
  const { list, delivered, failed, pending, unrecorded, comingBack } =
    query.data;
  const isClosed = list.state === 'closed';

  async function close() {
    const isSure =
      pending === 0 ||
      (await confirm({
        title: t('round.close.unreached', { count: pending }),
        message: t('round.close.unreachedMessage'),
        confirmLabel: t('round.close.anyway'),
        danger: true,
      }));
    if (isSure) {
      await perform('closeRound', {
        listId,
        reason: t('round.close.notReached'),
      });
    }
  }

  function writeWorkLog() {
    navigation.popToTop();
    navigation.navigate('WorkLogForm', { listId });
  }

  const afterClosing =
    list.driverId === user.id ? (
      <Button label={t('round.close.workLog')} onPress={writeWorkLog} />
    ) : (
      <Button label={t('common.done')} onPress={navigation.goBack} />
    );

  return (
    <Screen
      title={t('round.close.title')}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon={Printer}
            label={t('round.print')}
            onPress={paper.print}
          />
          {isClosed ? (
            afterClosing
          ) : (
            <Button label={t('round.close.close')} onPress={close} />
          )}
        </ButtonRow>
      }
    >
      {isClosed && (
        <SuccessTick
          title={t('round.close.closed')}
          message={formatDayTime(list.closedAt)}
        />
      )}
      <StatStrip
        stats={[
          { label: t('deliveries.stop.done'), value: delivered, tone: 'done' },
          {
            label: t('deliveries.stop.failed'),
            value: failed,
            tone: failed > 0 ? 'error' : undefined,
          },
          { label: t('round.close.left'), value: pending },
        ]}
      />
      {unrecorded > 0 && (
        <Notice
          tone="error"
          message={t('round.close.unrecorded', { count: unrecorded })}
          action={{
            label: t('deliveries.view'),
            onPress: () => navigation.navigate('Attention'),
          }}
        />
      )}
      <Takings summary={query.data} />
      <ComingBack goods={comingBack} />
    </Screen>
  );
}
