import { paymentKindOf } from '@dalguji/core/books/payments.js';
import { useNavigation } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow } from '../../components/index.js';
import { formatWon, joinParts } from '../../i18n/format.js';
import { orderChip } from '../orders/wording.js';
import { EVENT_TONES } from './wording.js';

const TYPES = {
  sale: { icon: ReceiptText, opens: docId => ['Document', { docId }] },
  delivery: { icon: Truck, opens: orderId => ['Order', { orderId }] },
  collection: {
    icon: HandCoins,
    opens: paymentId => ['Payment', { paymentId }],
  },
};

/** Among the collections, a refund or a reversal goes by its own name. */
function nameKeyOf(event) {
  const isOtherWay =
    event.type === 'collection' && paymentKindOf(event) !== 'payment';
  return isOtherWay
    ? `documents.kinds.${paymentKindOf(event)}`
    : `calendar.events.${event.type}`;
}

export function EventCard({ event }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { type, amount, method, lineCount } = event;
  const { icon, opens } = TYPES[type];
  return (
    <ListRow
      leading={<IconBadge icon={icon} tone={EVENT_TONES[type]} size={40} />}
      title={event.clientName}
      chip={event.state && orderChip(event)}
      subtitle={joinParts(
        t(nameKeyOf(event)),
        method
          ? t(`common.methods.${method}`)
          : t('common.items', { count: lineCount }),
      )}
      value={amount === null ? null : formatWon(amount)}
      onPress={() => navigation.push(...opens(event.id))}
    />
  );
}
