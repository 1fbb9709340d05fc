import { isPending } from '@dalguji/core/deliveries/stops.js';
import { useNavigation } from '@react-navigation/native';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { MenuCard } from '../../components/index.js';
import { formatTime } from '../../i18n/format.js';
import { lateChip } from '../deliveries/stopWords.js';
import { useLiveList } from '../deliveries/useLiveList.js';

/** Which van has an order, and when it should be there. */
export function OrderStopCard({ orderId, stop: { listId, driverName } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: list } = useLiveList(listId);
  const due = list?.stops.find(
    stop => stop.orderId === orderId && isPending(stop),
  );
  return (
    <MenuCard
      icon={Truck}
      tone="active"
      title={t('orders.detail.list', { name: driverName })}
      chip={due && lateChip(due)}
      subtitle={
        due?.eta && t('orders.detail.eta', { time: formatTime(due.eta) })
      }
      onPress={() => navigation.push('DeliveryList', { listId })}
    />
  );
}
