import { isOpen } from '@dalguji/core/orders/orders.js';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Phone from 'lucide-react-native/icons/phone';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DateDialog,
  Icon,
  ListRow,
  MenuCard,
  Notice,
  TileGrid,
} from '../../components/index.js';
import { useCall } from '../../hooks/useCall.js';
import { useSheet } from '../../hooks/useSheet.js';
import { formatDayTime } from '../../i18n/format.js';
import { chipOf, numberOf } from '../documents/wording.js';
import { OrderStopCard } from './OrderStopCard.js';
import { orderChip } from './wording.js';

/** Whose order it is, what can be done with it, and where it has gone. */
export function OrderSummary({
  detail: { order, client, stop, sale, restOrder },
  changes,
  onRepeat,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const call = useCall();
  const moving = useSheet();
  const tiles = [
    client.phone && {
      icon: Phone,
      label: t('common.call'),
      onPress: () => call(client.phone),
    },
    {
      icon: CalendarClock,
      label: t('orders.actions.move'),
      onPress: moving.open,
    },
    { icon: Repeat, label: t('orders.actions.again'), onPress: onRepeat },
    {
      icon: Ban,
      label: t('orders.actions.cancel', { count: 1 }),
      onPress: changes.cancel,
    },
  ];
  return (
    <>
      <Card divided>
        <ListRow
          flat
          title={client.name}
          chip={orderChip(order)}
          subtitle={t('orders.detail.due', { date: order.deliveryDate })}
          trailing={<Icon icon={ChevronRight} />}
          onPress={() => navigation.push('Client', { clientId: client.id })}
        />
        {isOpen(order) && <TileGrid tiles={tiles.filter(Boolean)} />}
      </Card>
      {order.note ? <Notice message={order.note} /> : null}
      {stop && <OrderStopCard orderId={order.id} stop={stop} />}
      {sale && (
        <MenuCard
          icon={ReceiptText}
          tone="done"
          title={t('orders.detail.sale', { number: numberOf(sale) })}
          chip={chipOf(sale)}
          subtitle={formatDayTime(sale.at)}
          onPress={() => navigation.push('Document', { docId: sale.id })}
        />
      )}
      {restOrder && (
        <MenuCard
          icon={Repeat}
          title={t('orders.detail.rest')}
          chip={orderChip(restOrder)}
          subtitle={t('orders.detail.due', { date: restOrder.deliveryDate })}
          onPress={() => navigation.push('Order', { orderId: restOrder.id })}
        />
      )}
      <DateDialog
        {...moving.props}
        value={order.deliveryDate}
        onPick={changes.move}
      />
    </>
  );
}
