import { dayOf } from '@dalguji/core/days.js';
import { useNavigation } from '@react-navigation/native';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow, ProgressBar } from '../../components/index.js';
import {
  formatDate,
  formatDay,
  formatQuantity,
  formatWon,
  joinParts,
} from '../../i18n/format.js';

function useOpenDocument(docId) {
  const navigation = useNavigation();
  return docId ? () => navigation.push('Document', { docId }) : undefined;
}

export function LotCard({ lot, unit, isNext }) {
  const { t } = useTranslation();
  const { qtyIn, qtyLeft, unitCost: cost, negative } = lot;
  const left = t('inventory.lot.left', { qty: formatQuantity(qtyLeft, unit) });
  const chips = [
    negative && { label: t('inventory.negative'), tone: 'error' },
    qtyLeft === 0 && { label: t('inventory.lot.empty'), tone: 'neutral' },
    isNext && { label: t('inventory.lot.next'), tone: 'active' },
  ];
  return (
    <ListRow
      title={formatDate(dayOf(lot.receivedAt))}
      chip={chips.find(Boolean)}
      subtitle={
        negative
          ? t('inventory.lot.estimate', { cost })
          : joinParts(
              t('inventory.lot.received', {
                qty: formatQuantity(qtyIn, unit),
                cost,
              }),
              lot.clientName,
            )
      }
      value={left}
      valueTone={negative ? 'error' : undefined}
      valueNote={formatWon(lot.valueLeft)}
      onPress={useOpenDocument(lot.purchaseId)}
    >
      {!negative && (
        <ProgressBar tone="active" value={qtyLeft} total={qtyIn} label={left} />
      )}
    </ListRow>
  );
}

export function MoveCard({ move, unit }) {
  const { t } = useTranslation();
  const { docId, kind, qty } = move;
  const isIn = qty > 0;
  const isVoid = move.cause === 'void';
  const lateNote = move.cause === 'count' && t('inventory.alreadyCounted');
  return (
    <ListRow
      leading={
        <IconBadge
          icon={isIn ? ArrowDownToLine : ArrowUpFromLine}
          tone={isIn ? 'done' : 'accent'}
        />
      }
      title={t([`inventory.kinds.${kind}`, `documents.kinds.${kind}`])}
      chip={isVoid && { label: t('documents.states.voided'), tone: 'error' }}
      subtitle={move.clientName ?? move.reason ?? lateNote}
      value={`${isIn ? '+' : ''}${formatQuantity(qty, unit)}`}
      valueTone={isIn ? 'done' : undefined}
      valueNote={formatDay(isVoid ? dayOf(move.at) : move.date)}
      onPress={useOpenDocument(docId)}
    />
  );
}
