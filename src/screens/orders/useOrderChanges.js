import { useTranslation } from 'react-i18next';
import { showToast, useConfirm } from '../../components/index.js';
import { usePerform } from '../../hooks/usePerform.js';

/** What can be done to some orders, each {id, state}. `onDone` follows a change. */
export function useOrderChanges(orders, onDone) {
  const { t } = useTranslation();
  const perform = usePerform();
  const confirm = useConfirm();
  const inState = state => orders.filter(order => order.state === state);
  const assignedCount = inState('assigned').length;
  const leavesList =
    assignedCount > 0 && t('orders.ask.assigned', { count: assignedCount });

  async function change(name, changed, deliveryDate) {
    const ids = changed.map(order => order.id);
    await perform(`${name}Orders`, { ids, deliveryDate });
    showToast(
      t(`orders.changed.${name}`, { count: ids.length, date: deliveryDate }),
    );
    onDone?.();
  }

  async function cancel() {
    const count = orders.length;
    const isSure = await confirm({
      title: t('orders.ask.cancel', { count }),
      message: leavesList || t('orders.ask.cancelHint', { count }),
      confirmLabel: t('orders.actions.cancel', { count }),
      cancelLabel: t('orders.ask.keep'),
      danger: true,
    });
    if (isSure) {
      await change('cancel', orders);
    }
  }

  async function move(date) {
    const question = {
      title: t('orders.ask.move', { date }),
      message: leavesList,
      confirmLabel: t('orders.actions.move'),
      cancelLabel: t('orders.ask.keep'),
    };
    const isAnotherDay = orders.some(order => order.deliveryDate !== date);
    if (isAnotherDay && (!leavesList || (await confirm(question)))) {
      await change('move', orders, date);
    }
  }

  return {
    cancel,
    move,
    canConfirm: inState('new').length > 0,
    confirm: () => change('confirm', inState('new')),
    reopen: () => change('reopen', orders),
  };
}
