import { useNavigation } from '@react-navigation/native';
import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  Screen,
  SuccessTick,
} from '../../components/index.js';
import { PrinterStatus } from '../../components/paper/PrinterStatus.js';
import { SlipView } from '../../components/paper/SlipView.js';
import { deliveredStop } from '../../db/queries/round.js';
import { useAutoPrint } from '../../hooks/useAutoPrint.js';
import { usePaper } from '../../hooks/usePaper.js';
import { useQuery } from '../../hooks/useQuery.js';
import { ListMissing } from '../deliveries/ListMissing.js';

// Mounted only straight after a delivery: looking an old receipt up prints nothing.
function AutoPrint({ paper }) {
  useAutoPrint(paper);
  return null;
}

function Delivered({ listId, sale, hasMore, justNow }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paper = usePaper({ kind: 'document', id: sale.id });
  const paid = t(`round.delivered.${sale.paidMethod ?? 'credit'}`, {
    amount: sale.paidAmount || sale.total,
  });

  const footer = (
    <>
      <PrinterStatus />
      <ButtonRow>
        <Button
          variant="secondary"
          icon={Share2}
          label={t('round.delivered.share')}
          onPress={paper.shareReceipt}
        />
        {hasMore ? (
          <Button
            variant="secondary"
            label={t('round.delivered.next')}
            onPress={() => navigation.popTo('Round', { listId })}
          />
        ) : (
          <Button
            variant="secondary"
            label={t('round.toSummary')}
            onPress={() => navigation.replace('CloseRound', { listId })}
          />
        )}
      </ButtonRow>
      <Button
        large
        icon={Printer}
        label={t('round.delivered.print')}
        busy={paper.busy}
        onPress={paper.print}
      />
    </>
  );

  return (
    <Screen title={t('round.delivered.title')} footer={footer}>
      <SuccessTick
        title={paid}
        message={
          sale.number
            ? t('round.delivered.synced')
            : t('round.delivered.waiting')
        }
      />
      <SlipView slip={paper.slip} />
      {justNow && <AutoPrint paper={paper} />}
    </Screen>
  );
}

export function DeliveredScreen({ route: { params } }) {
  const { t } = useTranslation();
  const query = useQuery(deliveredStop, { stopId: params.stopId });
  return query.data?.sale ? (
    <Delivered {...query.data} justNow={params.justNow} />
  ) : (
    <ListMissing title={t('round.delivered.title')} query={query} />
  );
}
