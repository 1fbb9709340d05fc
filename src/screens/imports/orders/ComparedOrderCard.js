import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Checkbox,
  Choice,
  Divider,
  Notice,
} from '../../../components/index.js';
import { EarlierOrders } from './EarlierOrders.js';
import { OrderChanges } from './OrderChanges.js';
import { OrderHeading, OrderNote } from './OrderHeading.js';
import { SheetRows } from './SheetRows.js';

/** A sheet's order for a day on which its client has one already, and what to do with it. */
export function ComparedOrderCard({ order, products, onAnswer, onAsk }) {
  const { t } = useTranslation();
  const { revision, choice, choices } = order;
  return (
    <Card>
      <OrderHeading order={order} />
      <EarlierOrders order={order} onAnswer={onAnswer} />
      <Divider />
      {revision && <OrderChanges order={order} products={products} />}
      <OrderNote order={order} />
      {revision?.replaced.some(earlier => earlier.isInVan) && (
        <Notice icon={Truck} message={t('imports.revised.inVan')} />
      )}
      <Choice
        hideLabel
        label={t('imports.revised.question', { name: order.clientName })}
        hint={choice && t(`imports.revised.hints.${choice}`)}
        options={choices.map(value => ({
          value,
          label: t(`imports.revised.choices.${value}`),
        }))}
        value={choice}
        onChange={chosen => onAnswer({ choice: chosen })}
      />
      {choice === 'replace' && revision.unlistedCount > 0 && (
        <Checkbox
          label={t('imports.revised.keepUnlisted', {
            count: revision.unlistedCount,
          })}
          value={revision.keepsUnlisted}
          onChange={keepsUnlisted => onAnswer({ keepsUnlisted })}
        />
      )}
      <Divider />
      <SheetRows order={order} firstCount={0} onAsk={onAsk} />
    </Card>
  );
}
