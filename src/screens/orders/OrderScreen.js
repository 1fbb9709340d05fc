import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Screen } from '../../components/index.js';
import { orderDetail } from '../../db/queries/orders.js';
import { useQuery } from '../../hooks/useQuery.js';
import { OrderHistory } from './OrderHistory.js';
import { OrderLines } from './OrderLines.js';
import { OrderSummary } from './OrderSummary.js';
import { useOrderChanges } from './useOrderChanges.js';

export function OrderScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const { data: detail, error } = useQuery(orderDetail, { orderId });
  const changes = useOrderChanges(detail ? [detail.order] : []);
  const title = t('orders.detail.title');
  if (!detail) {
    return <Screen title={title} loading error={error} />;
  }

  const edit = {
    label: t('orders.form.edit'),
    onPress: () => navigation.push('OrderForm', { orderId }),
  };
  const repeat = {
    label: t('orders.actions.again'),
    onPress: () => navigation.push('OrderForm', { copyOf: orderId }),
  };
  const orderRest = {
    label: t('orders.actions.rest'),
    onPress: () => navigation.push('OrderForm', { restOf: orderId }),
  };
  const mayOrderRest = detail.isShort && !detail.restOrder;
  const footers = {
    new: (
      <ButtonRow>
        <Button variant="secondary" {...edit} />
        <Button label={t('orders.actions.confirm')} onPress={changes.confirm} />
      </ButtonRow>
    ),
    confirmed: <Button {...edit} />,
    assigned: <Button {...edit} />,
    delivered: (
      <ButtonRow>
        {mayOrderRest && <Button variant="secondary" {...orderRest} />}
        <Button {...repeat} />
      </ButtonRow>
    ),
    cancelled: (
      <Button label={t('orders.actions.reopen')} onPress={changes.reopen} />
    ),
  };
  return (
    <Screen title={title} refreshable footer={footers[detail.order.state]}>
      <OrderSummary
        detail={detail}
        changes={changes}
        onRepeat={repeat.onPress}
      />
      <OrderLines totals={detail.totals} isEstimate={!detail.sale} />
      <OrderHistory history={detail.history} />
    </Screen>
  );
}
