import { useNavigation } from '@react-navigation/native';
import { AppText, CheckMark, ListRow } from '../../components/index.js';
import { formatWon } from '../../i18n/format.js';
import { itemsText } from '../documents/wording.js';
import { orderChip } from './wording.js';

/** An order in a day's list. A tap opens it; a long press starts ticking. */
export function OrderCard({ order, selection }) {
  const navigation = useNavigation();
  const canTick = order.state !== 'delivered';
  const tick = () => selection.toggle(order.id);
  const isTicked = selection.has(order.id);
  const behaviour = selection.isOn
    ? {
        role: 'checkbox',
        'aria-checked': isTicked,
        leading: <CheckMark checked={isTicked} />,
        disabled: !canTick,
        onPress: tick,
      }
    : {
        onPress: () => navigation.push('Order', { orderId: order.id }),
        onLongPress: canTick ? tick : undefined,
      };
  return (
    <ListRow
      title={order.clientName}
      chip={orderChip(order)}
      subtitle={itemsText(order)}
      value={formatWon(order.total)}
      valueTone={order.state === 'cancelled' ? 'neutral' : undefined}
      {...behaviour}
    >
      {order.note ? (
        <AppText variant="label" tone="warning" numberOfLines={1}>
          {order.note}
        </AppText>
      ) : null}
    </ListRow>
  );
}
