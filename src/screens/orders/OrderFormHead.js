import Repeat from 'lucide-react-native/icons/repeat';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CheckMark,
  ClientField,
  ClientPicker,
  DateField,
  MenuCard,
  Notice,
} from '../../components/index.js';
import { formatDay, joinParts } from '../../i18n/format.js';

/** Who a new order is for and when. With no client yet, it opens by asking for one. */
export function OrderFormHead({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, values, offer, set } = entry;
  const [isAsking, setAsking] = useState(!values.clientId);
  return (
    <>
      <ClientField control={form.control} name="clientId" type="customer" />
      <DateField
        control={form.control}
        name="deliveryDate"
        label={t('orders.form.date')}
      />
      {offer.otherOrder && (
        <Notice
          message={t('orders.form.hasOrder')}
          action={{
            label: t('orders.form.seeOrder'),
            onPress: () =>
              navigation.push('Order', { orderId: offer.otherOrder.id }),
          }}
        />
      )}
      {offer.last && (
        <MenuCard
          icon={Repeat}
          title={t('orders.form.repeat')}
          subtitle={joinParts(
            formatDay(offer.last.day),
            t('common.items', { count: offer.last.lines.length }),
          )}
          role="checkbox"
          aria-checked={entry.isRepeat}
          trailing={<CheckMark checked={entry.isRepeat} />}
          onPress={entry.toggleRepeat}
        />
      )}
      <ClientPicker
        visible={isAsking}
        type="customer"
        onPick={client => set('clientId', client.id)}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
